import { useState, type ReactNode } from "react"
import type { Notice } from "../../domain/notices/notice"
import { formatDateTime } from "../../helpers/formatDate"
import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNow } from "../../hooks/useNow"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { createId } from "../../lib/createId"
import { showToast } from "../../lib/toast"
import { sendNoticeReminder } from "../../services/notices/noticeOperations"
import { Column, OnlineButton, Text } from "../ui"

interface NoticeReminderButtonProps {
	notice: Notice
	recipientCount: number
	remindedAt: number | null
}

export function NoticeReminderButton({
	notice,
	recipientCount,
	remindedAt,
}: NoticeReminderButtonProps): ReactNode {
	const { classId, timeZone } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const nowMs = useNow()
	// Renewed only after a success, so that a retry reminds nobody twice.
	const [reminderId, setReminderId] = useState(createId)
	const reminder = useOperation(sendNoticeReminder, {
		onSuccess(result) {
			setReminderId(createId())
			showToast(`Reminder sent to ${formatCount(result.recipientCount, "parent")}`)
		},
	})
	const label = `Remind ${formatCount(recipientCount, "parent")}`

	function handlePress(): void {
		showConfirmation({
			title: `${label}?`,
			message: "They get a notification that opens this notice. Families who have read it get nothing.",
			confirmLabel: "Send reminder",
			onConfirm: () => reminder.run({ classId, noticeId: notice.id, reminderId }),
		})
	}

	return (
		<Column gap="sm">
			<OnlineButton
				label={label}
				icon="notifications"
				variant="secondary"
				isCompact
				offlineAction="send a reminder"
				isLoading={reminder.isPending}
				onPress={handlePress}
			/>
			{remindedAt !== null && (
				<Text
					variant="caption"
					color="secondaryText"
					isCentered
				>{`Last reminder: ${formatDateTime(remindedAt, timeZone, nowMs)}`}</Text>
			)}
		</Column>
	)
}
