import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { Album } from "../../domain/albums/album"
import { formatShortDate } from "../../helpers/formatDate"
import { formatCount } from "../../helpers/formatText"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useToday } from "../../hooks/useToday"
import { useSubscription } from "../../hooks/useSubscription"
import { albumSummarySubscription } from "../../services/albums/albumSubscriptions"
import { MediaImage } from "../media/MediaImage"
import { Card, Column, Icon, Row, Text } from "../ui"

interface AlbumCardProps {
	album: Album
	onPress: () => void
}

export function AlbumCard({ album, onPress }: AlbumCardProps): ReactNode {
	const { classId } = useCurrentClass()
	const today = useToday()
	const summary = useSubscription(albumSummarySubscription, { classId, albumId: album.id }).data
	return (
		<Card onPress={onPress} style={styles.card}>
			{summary ? (
				<MediaImage fileId={summary.coverFileId} label="" style={styles.cover} />
			) : (
				<Column align="center" justify="center" style={styles.cover}>
					<Icon name="images-outline" size={32} color="inputBorder" />
				</Column>
			)}
			<Column gap="xs" justify="space-between" style={styles.caption}>
				<Text variant="strong" numberOfLines={2}>
					{album.title}
				</Text>
				<Row justify="space-between" canWrap style={styles.details}>
					<Text variant="caption" color="secondaryText">
						{formatShortDate(album.date, today)}
					</Text>
					{summary !== undefined && (
						<Text variant="caption" color="secondaryText">
							{formatCount(summary?.photoCount ?? 0, "photo")}
						</Text>
					)}
				</Row>
			</Column>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, gap: theme.spacing.sm, padding: theme.spacing.sm },
	cover: { aspectRatio: 1, borderRadius: theme.radius.md, backgroundColor: theme.colors.neutralTint },
	caption: { flexGrow: 1, paddingHorizontal: 6, paddingBottom: 6 },
	details: { columnGap: theme.spacing.sm },
})
