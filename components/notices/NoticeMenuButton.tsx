import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { getFailureMessage } from "../../domain/failures"
import { MAX_PINNED_NOTICE_COUNT, type Notice } from "../../domain/notices/notice"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { useSubscription } from "../../hooks/useSubscription"
import { showErrorToast, showToast } from "../../lib/toast"
import { setNoticePinned } from "../../services/notices/noticeOperations"
import { pinnedNoticesSubscription } from "../../services/notices/noticeSubscriptions"
import { IconButton } from "../ui"

interface NoticeMenuButtonProps {
	notice: Notice
	/** Called after the teacher has confirmed the deletion. */
	onDelete: () => void
}

export function NoticeMenuButton({ notice, onDelete }: NoticeMenuButtonProps): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const { showMenu, showConfirmation } = useSheets()
	const scope = { classId, noticeId: notice.id }
	const pinnedCount = useSubscription(pinnedNoticesSubscription, { classId }).data?.length ?? 0
	const pinning = useOperation(setNoticePinned, {
		onSuccess: (_output, { isPinned }) => showToast(isPinned ? "Pinned to the top" : "Notice unpinned"),
	})

	function handlePinToggle(): void {
		if (notice.isPinned || pinnedCount < MAX_PINNED_NOTICE_COUNT)
			pinning.run({ ...scope, isPinned: !notice.isPinned })
		else showErrorToast(getFailureMessage({ reason: "too-many-pinned-notices" }))
	}

	function handleDelete(): void {
		showConfirmation({
			title: "Delete this notice?",
			message: "The notice, its attachments and the record of who read it are deleted for everyone.",
			confirmLabel: "Delete notice",
			isDestructive: true,
			onConfirm: onDelete,
		})
	}

	function handlePress(): void {
		showMenu({
			title: "Notice options",
			actions: [
				{ label: "Edit", icon: "pencil", onPress: () => navigation.navigate("NoticeEdit", scope) },
				{ label: notice.isPinned ? "Unpin" : "Pin to top", icon: "pin", onPress: handlePinToggle },
				{ label: "Delete", icon: "trash", isDestructive: true, onPress: handleDelete },
			],
		})
	}

	return <IconButton icon="ellipsis-horizontal" label="Notice options" onPress={handlePress} />
}
