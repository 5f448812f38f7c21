import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { Notice } from "../../domain/notices/notice"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { AttachmentRow } from "../media/AttachmentRow"
import { Card, Column, Row, Tag, Text } from "../ui"
import { NoticeDate } from "./NoticeDate"
import { ReadProgress } from "./ReadProgress"
import { useIsNoticeUnread } from "./useIsNoticeUnread"

interface NoticeCardProps {
	notice: Notice
	onPress: () => void
}

export function NoticeCard({ notice, onPress }: NoticeCardProps): ReactNode {
	const { isTeacher } = useCurrentClass()
	const isUnread = useIsNoticeUnread(notice)
	const [firstAttachment, ...otherAttachments] = notice.attachments
	return (
		<Card onPress={onPress}>
			<Column gap="xs">
				<Row justify="space-between">
					<NoticeDate notice={notice} />
					{isUnread && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
				</Row>
				<Text variant="heading" numberOfLines={2}>
					{notice.title}
				</Text>
				{notice.body !== "" && (
					<Text variant="detail" color="secondaryText" numberOfLines={2}>
						{notice.body.replace(/\s+/g, " ")}
					</Text>
				)}
			</Column>
			{firstAttachment && (
				<AttachmentRow
					attachment={firstAttachment}
					trailing={otherAttachments.length > 0 && <Tag label={`+${otherAttachments.length} more`} />}
				/>
			)}
			{isTeacher && <ReadProgress notice={notice} />}
		</Card>
	)
}

const styles = StyleSheet.create({
	unreadDot: {
		width: 12,
		height: 12,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.primary,
	},
})
