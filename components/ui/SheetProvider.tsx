import { useMemo, useRef, useState, type ReactNode } from "react"
import { Keyboard } from "react-native"
import { SheetsContext, type ConfirmationOptions, type MenuOptions, type Sheets } from "../../hooks/useSheets"
import { BottomSheet } from "./BottomSheet"
import { Button } from "./Button"
import { SheetActionList } from "./SheetActionList"
import { Text } from "./Text"

/** Hosts the menus and confirmations that `useSheets` opens. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
	// The options outlast `isVisible`, so that the content stays in place while the sheet fades out.
	const [options, setOptions] = useState<MenuOptions | ConfirmationOptions>({ title: "", actions: [] })
	const [isVisible, setIsVisible] = useState(false)
	const [mountCount, setMountCount] = useState(0)
	const isPresentedRef = useRef(false)
	const chosenActionRef = useRef<(() => void) | undefined>(undefined)

	const sheets = useMemo((): Sheets => {
		function showSheet(nextOptions: MenuOptions | ConfirmationOptions): void {
			Keyboard.dismiss()
			// iOS rejects the presentation while another modal is open, and a mounted Modal never retries it.
			if (!isPresentedRef.current) setMountCount((count) => count + 1)
			setOptions(nextOptions)
			setIsVisible(true)
		}
		return { showMenu: showSheet, showConfirmation: showSheet }
	}, [])

	function closeSheet(chosenAction?: () => void): void {
		chosenActionRef.current ??= chosenAction
		setIsVisible(false)
	}

	function handleShown(): void {
		isPresentedRef.current = true
	}

	function handleHidden(): void {
		isPresentedRef.current = false
		const chosenAction = chosenActionRef.current
		chosenActionRef.current = undefined
		chosenAction?.()
	}

	const confirmationButtons = "onConfirm" in options && (
		<>
			<Button
				label={options.confirmLabel}
				variant={options.isDestructive ? "danger" : "primary"}
				onPress={() => closeSheet(options.onConfirm)}
			/>
			<Button label={options.cancelLabel ?? "Cancel"} variant="neutral" onPress={closeSheet} />
		</>
	)

	return (
		<SheetsContext value={sheets}>
			{children}
			<BottomSheet
				key={`sheet-${mountCount}`}
				isVisible={isVisible}
				title={options.title}
				footer={confirmationButtons}
				onClose={() => closeSheet()}
				onShown={handleShown}
				onHidden={handleHidden}
			>
				{options.message ? <Text color="secondaryText">{options.message}</Text> : null}
				{"actions" in options && (
					<SheetActionList actions={options.actions} onSelect={(action) => closeSheet(action.onPress)} />
				)}
			</BottomSheet>
		</SheetsContext>
	)
}
