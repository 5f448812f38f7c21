import { getFailureMessage } from "../../domain/failures"
import type { OutboxItem } from "../../domain/outbox/outboxItem"
import { formatCount } from "../../helpers/formatText"
import { useSession } from "../../hooks/useSession"
import { useSheets, type SheetAction } from "../../hooks/useSheets"
import { showFailureToast } from "../../lib/toast"

/** Returns a function that offers to discard unsent photos, and to retry them if any has failed. */
export function useUploadMenu(): (uploads: OutboxItem[]) => void {
	const { outbox } = useSession()
	const { showMenu } = useSheets()

	return (uploads) => {
		const failure = uploads.find((upload) => upload.failure)?.failure
		const retryAction: SheetAction = {
			label: "Retry",
			icon: "refresh",
			onPress: () => void Promise.all(uploads.map(({ id }) => outbox.retryItem(id))).catch(showFailureToast),
		}
		const discardAction: SheetAction = {
			label: "Don't upload",
			description: "Your originals stay on this device.",
			icon: "close",
			isDestructive: true,
			onPress: () =>
				void Promise.all(uploads.map(({ id }) => outbox.discardItem(id))).catch(showFailureToast),
		}
		showMenu({
			title: `${formatCount(uploads.length, "photo")} not uploaded yet`,
			message: failure ? getFailureMessage(failure) : undefined,
			actions: failure ? [retryAction, discardAction] : [discardAction],
		})
	}
}
