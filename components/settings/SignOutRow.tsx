import type { ReactNode } from "react"
import { formatCount } from "../../helpers/formatText"
import { useSheets, type ConfirmationOptions } from "../../hooks/useSheets"
import { useAppDispatch } from "../../hooks/useStore"
import { useUnsentCount } from "../../hooks/useUnsentCount"
import { showFailureToast } from "../../lib/toast"
import { endSession } from "../../services/auth/session"
import { Icon, ListRow } from "../ui"

function buildConfirmation(unsentCount: number): Omit<ConfirmationOptions, "onConfirm"> {
	if (unsentCount === 0) {
		return {
			title: "Sign out?",
			message:
				"Your classes stay in your account. Offline copies and anything you haven't finished writing are removed from this device.",
			confirmLabel: "Sign out",
		}
	}
	return {
		title: `${formatCount(unsentCount, "item hasn't", "items haven't")} been sent`,
		message:
			"Signing out deletes unsent messages, photos, points, notes and records. To keep them, stay signed in until they've been sent.",
		confirmLabel: "Delete and sign out",
		cancelLabel: "Stay signed in",
		isDestructive: true,
	}
}

export function SignOutRow(): ReactNode {
	const dispatch = useAppDispatch()
	const unsentCount = useUnsentCount()
	const { showConfirmation } = useSheets()

	function handlePress(): void {
		showConfirmation({
			...buildConfirmation(unsentCount),
			onConfirm: () => void dispatch(endSession()).catch(showFailureToast),
		})
	}

	return (
		<ListRow
			title="Sign out"
			leading={<Icon name="log-out-outline" size={22} />}
			hasChevron={false}
			onPress={handlePress}
		/>
	)
}
