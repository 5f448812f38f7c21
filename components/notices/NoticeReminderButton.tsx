import type { ReactNode } from "react"
import type { Notice } from "../../domain/notices/notice"
import { formatDateTime } from "../../helpers/formatDate"
import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNow } from "../../hooks/useNow"
import { useReminder } from "../../hooks/useReminder"
import { useSheets } from "../../hooks/useSheets"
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
	const reminder = useReminder(sendNoticeReminder, { classId, noticeId: notice.id }, (result) =>
		showToast(`Reminder sent to ${formatCount(result.recipientCount, "parent")}`),
	)
	const label = `Remind ${formatCount(recipientCount, "parent")}`

	function handlePress(): void {
		showConfirmation({
			title: `${label}?`,
			message: "They get a notification that opens this notice. Families who have read it get nothing.",
			confirmLabel: "Send reminder",
			onConfirm: reminder.sendReminder,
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
