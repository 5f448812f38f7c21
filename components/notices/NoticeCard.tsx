import type { ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import type { Notice } from "../../domain/notices/notice"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useScaledWidth } from "../../hooks/useScaledWidth"
import { Card, Column, layoutStyles, Row, Text } from "../ui"
import { NoticeDate } from "./NoticeDate"
import { NoticePreview } from "./NoticePreview"
import { PinnedTag } from "./PinnedTag"
import { ReadProgress } from "./ReadProgress"
import { useIsNoticeUnread } from "./useIsNoticeUnread"

/** In points at the default text size. Below it, a date beside the title would truncate the title. */
const INLINE_DATE_MIN_WIDTH = 300
const UNREAD_DOT_SIZE = 10

interface NoticeCardProps {
	notice: Notice
	onPress: () => void
}

export function NoticeCard({ notice, onPress }: NoticeCardProps): ReactNode {
	const { isTeacher } = useCurrentClass()
	const isUnread = useIsNoticeUnread(notice)
	const { fontScale } = useWindowDimensions()
	const isDateInline = useScaledWidth() >= INLINE_DATE_MIN_WIDTH && !notice.isPinned
	const titleLineHeight =
		theme.typography.heading.lineHeight * Math.min(fontScale, theme.maxFontScale.content)
	return (
		<Card onPress={onPress}>
			<Column gap="sm">
				{!isDateInline && (
					<Row gap="sm" justify="space-between" canWrap>
						{notice.isPinned && <PinnedTag />}
						<NoticeDate notice={notice} isShort />
					</Row>
				)}
				<Row gap="sm" align="flex-start">
					{isUnread && (
						<View
							role="img"
							aria-label="Unread"
							style={[styles.unreadDot, { marginTop: (titleLineHeight - UNREAD_DOT_SIZE) / 2 }]}
						/>
					)}
					<Text variant="heading" numberOfLines={3} style={layoutStyles.fill}>
						{notice.title}
					</Text>
					{isDateInline && (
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

const styles = StyleSheet.create({
	unreadDot: {
		width: UNREAD_DOT_SIZE,
		height: UNREAD_DOT_SIZE,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.primary,
	},
	// The margin centers the date on the title's first line.
	date: { maxWidth: "42%", marginTop: theme.spacing.xs },
})
