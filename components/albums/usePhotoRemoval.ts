import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { showToast } from "../../lib/toast"
import { removePhotos } from "../../services/albums/albumOperations"

interface PhotoRemoval {
	isPending: boolean
	confirmRemoval: (photoIds: string[]) => void
}

export function usePhotoRemoval(onRemoved?: () => void): PhotoRemoval {
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const removal = useOperation(removePhotos, {
		onSuccess(_output, { photoIds }) {
			showToast(`${formatCount(photoIds.length, "photo")} removed`)
			onRemoved?.()
		},
	})

	function confirmRemoval(photoIds: string[]): void {
		showConfirmation({
			title: `Remove ${formatCount(photoIds.length, "photo")}?`,
			message: "This can't be undone. Copies that parents have already saved stay on their devices.",
			confirmLabel: "Remove for everyone",
			isDestructive: true,
			onConfirm: () => removal.run({ classId, photoIds }),
		})
	}

	return { isPending: removal.isPending, confirmRemoval }
}
