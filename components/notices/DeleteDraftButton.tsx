import type { ReactNode } from "react"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { deleteNoticeDraft } from "../../services/notices/noticeOperations"
import { Button } from "../ui"

interface DeleteDraftButtonProps {
	noticeId: string
	onDeleted: () => void
}

export function DeleteDraftButton({ noticeId, onDeleted }: DeleteDraftButtonProps): ReactNode {
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const deletion = useOperation(deleteNoticeDraft, { onSuccess: onDeleted })

	function handlePress(): void {
		showConfirmation({
			title: "Delete this draft?",
			message: "Its text and attachments are deleted, and it won't be sent.",
			confirmLabel: "Delete",
			isDestructive: true,
			onConfirm: () => deletion.run({ classId, noticeId }),
		})
	}

	return (
		<Button
			label="Delete draft"
			icon="trash-outline"
			variant="text"
			isLoading={deletion.isPending}
			onPress={handlePress}
		/>
	)
}
