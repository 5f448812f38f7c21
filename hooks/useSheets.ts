import { invariant } from "es-toolkit/util/invariant"
import { createContext, use } from "react"
import type { IconName } from "../helpers/iconName"

export interface SheetAction {
	label: string
	icon: IconName
	description?: string
	isDestructive?: boolean
	/** Called after the sheet has closed, so it may open another sheet or a system picker. */
	onPress: () => void
}

export interface MenuOptions {
	title: string
	message?: string
	actions: SheetAction[]
}

export interface ConfirmationOptions {
	title: string
	/** Names what will be lost or who is affected. */
	message: string
	confirmLabel: string
	cancelLabel?: string
	isDestructive?: boolean
	onConfirm: () => void
}

export interface Sheets {
	showMenu: (options: MenuOptions) => void
	showConfirmation: (options: ConfirmationOptions) => void
}

export const SheetsContext = createContext<Sheets | null>(null)

export function useSheets(): Sheets {
	const sheets = use(SheetsContext)
	invariant(sheets, "useSheets was called outside <SheetProvider>")
	return sheets
}
