import type { Observation, ObservationKey } from "../../domain/observations/observation"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSession } from "../../hooks/useSession"
import { useSheets, type SheetAction } from "../../hooks/useSheets"
import { showFailureToast, showToast } from "../../lib/toast"
import { deleteObservation, restoreObservation } from "../../services/observations/observationOperations"
import { deleteQueuedObservation } from "../../services/observations/observationWrites"
import type { TimelineEntry } from "./useObservationTimeline"

const LABELS = { progressNotes: "Note", classRecords: "Record" }

interface MenuHandlers {
	onSharingChange: (shared: boolean) => void
	onEdit: () => void
	extraActions?: SheetAction[]
}

/** Returns a function that opens the menu of a note or record. An unsent one can only be deleted. */
export function useObservationMenu(
	itemCollection: ObservationKey["itemCollection"],
): (entry: TimelineEntry<Observation>, handlers: MenuHandlers) => void {
	const { classId } = useCurrentClass()
	const { outbox } = useSession()
	const { showMenu, showConfirmation } = useSheets()
	const label = LABELS[itemCollection]
	const restoration = useOperation(restoreObservation, {
		isConcurrent: true,
		onSuccess: () => showToast(`${label} restored`),
	})
	const deletion = useOperation<ObservationKey & { observation: Observation }, void>(deleteObservation, {
		isConcurrent: true,
		onSuccess(_output, input) {
			// The outbox shows a newly sent item until a listener delivers it, which now cannot happen.
			outbox.discardItem(input.itemId).catch(showFailureToast)
			showToast(`${label} deleted`, { label: "Undo", onPress: () => restoration.run(input) })
		},
	})

	function handleDelete({ observation, pendingWrite }: TimelineEntry<Observation>): void {
		const key = { classId, itemCollection, itemId: observation.id }
		if (!pendingWrite) return deletion.run({ ...key, observation })
		showConfirmation({
			title: `Delete this ${label.toLowerCase()}?`,
			message: "It hasn't been sent yet, so deleting it can't be undone.",
			confirmLabel: `Delete ${label.toLowerCase()}`,
			isDestructive: true,
			onConfirm: () => void deleteQueuedObservation(outbox, key).catch(showFailureToast),
		})
	}

	return (entry, { onSharingChange, onEdit, extraActions = [] }) => {
		const title = `${label} options`
		const deleteAction: SheetAction = {
			label: "Delete",
			icon: "trash",
			isDestructive: true,
			onPress: () => handleDelete(entry),
		}
		if (entry.pendingWrite) {
			return showMenu({
				title,
				message: "You can edit it or change who sees it once it has been sent.",
				actions: [deleteAction],
			})
		}
		const sharingAction: SheetAction = entry.observation.shared
			? { label: "Stop sharing", icon: "lock-closed", onPress: () => onSharingChange(false) }
			: { label: "Share with parents", icon: "eye", onPress: () => onSharingChange(true) }
		const editAction: SheetAction = { label: "Edit", icon: "pencil", onPress: onEdit }
		showMenu({ title, actions: [sharingAction, editAction, ...extraActions, deleteAction] })
	}
}
