import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { Notice } from "../../domain/notices/notice"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { Card, Column, layoutStyles, Row, Text } from "../ui"
import { NoticeDate } from "./NoticeDate"
import { NoticePreview } from "./NoticePreview"
import { PinnedTag } from "./PinnedTag"
import { ReadProgress } from "./ReadProgress"
import { useIsNoticeUnread } from "./useIsNoticeUnread"

interface NoticeCardProps {
	notice: Notice
	onPress: () => void
}

export function NoticeCard({ notice, onPress }: NoticeCardProps): ReactNode {
	const { isTeacher } = useCurrentClass()
	const isUnread = useIsNoticeUnread(notice)
	return (
		<Card onPress={onPress}>
			<Column gap="sm">
				{notice.isPinned && (
					<Row gap="sm" justify="space-between">
						<PinnedTag />
						<NoticeDate notice={notice} isShort />
					</Row>
				)}
				<Row gap="sm" align="flex-start">
					{isUnread && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
					<Text variant="heading" numberOfLines={3} style={layoutStyles.fill}>
						{notice.title}
					</Text>
					{!notice.isPinned && (
						<View style={styles.date}>
							<NoticeDate notice={notice} isShort />
						</View>
					)}
				</Row>
				<NoticePreview content={notice} />
			</Column>
			{isTeacher && <ReadProgress notice={notice} />}
		</Card>
	)
}

// The margins center the dot and the date on the title's first line.
const styles = StyleSheet.create({
	unreadDot: {
		width: 10,
		height: 10,
		marginTop: 7,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.primary,
	},
	date: { maxWidth: "42%", marginTop: theme.spacing.xs },
})
