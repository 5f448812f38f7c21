import type { ReactNode } from "react"
import { formatCount } from "../../helpers/formatText"
import { logError } from "../../helpers/logError"
import { useSession } from "../../hooks/useSession"
import { useSheets, type ConfirmationOptions } from "../../hooks/useSheets"
import { useAppDispatch } from "../../hooks/useStore"
import { showFailureToast } from "../../lib/toast"
import { endSession } from "../../services/auth/session"
import { Icon, ListRow } from "../ui"
import { readUnsentWorkSummary, type UnsentWorkSummary } from "./readUnsentWorkSummary"

const CONFIRMATION = {
	title: "Sign out?",
	message: "Your classes stay in your account. Everything saved on this device for offline use is removed.",
	confirmLabel: "Sign out",
}

function buildWarning({ itemCount, text }: UnsentWorkSummary): Omit<ConfirmationOptions, "onConfirm"> {
	return {
		title: `${formatCount(itemCount, "item hasn't", "items haven't")} been sent`,
		message: `Signing out deletes ${text} from this device. To keep your work, stay signed in until it has been sent.`,
		confirmLabel: "Delete and sign out",
		cancelLabel: "Stay signed in",
		isDestructive: true,
	}
}

export function SignOutRow(): ReactNode {
	const { context } = useSession()
	const dispatch = useAppDispatch()
	const { showConfirmation } = useSheets()

	async function confirmSignOut(): Promise<void> {
		// Unreadable storage must not prevent a sign-out.
		const unsentWork = await readUnsentWorkSummary(context).catch(logError)
		showConfirmation({
			...(unsentWork?.itemCount ? buildWarning(unsentWork) : CONFIRMATION),
			onConfirm: () => void dispatch(endSession()).catch(showFailureToast),
		})
	}

	return (
		<ListRow
			title="Sign out"
			leading={<Icon name="log-out-outline" size={22} />}
			hasChevron={false}
			onPress={() => void confirmSignOut().catch(showFailureToast)}
		/>
	)
}
