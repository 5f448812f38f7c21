import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { ArticleSummary } from "../../domain/education/article"
import { formatArticleCaption } from "../../helpers/formatArticle"
import { formatCount } from "../../helpers/formatText"
import { theme } from "../../helpers/theme"
import { MediaImage } from "../media/MediaImage"
import { Card, Column, Icon, Row, Text } from "../ui"

const THUMBNAIL_SIZE = 76

interface ArticleCardProps {
	article: ArticleSummary
	/** Shows the cover at full width. */
	isFeatured?: boolean
	footer?: ReactNode
	onPress: () => void
}

export function ArticleCard({ article, isFeatured = false, footer, onPress }: ArticleCardProps): ReactNode {
	const { title, category, coverFileId, readingMinutes, attachmentCount } = article
	const coverStyle = isFeatured ? styles.cover : styles.thumbnail
	return (
		<Card onPress={onPress} style={[styles.card, !isFeatured && styles.compactCard]}>
			{coverFileId ? (
				<MediaImage fileId={coverFileId} label="" style={coverStyle} />
			) : (
				<View style={[coverStyle, styles.defaultCover]}>
					<Icon name={category === "materials" ? "shapes" : "newspaper"} size={36} color="violet" />
				</View>
			)}
			<Column isFlexible={!isFeatured} style={[styles.text, isFeatured && styles.featuredText]}>
				<Text variant="caption" color="secondaryText">
					{formatArticleCaption(category, readingMinutes)}
				</Text>
				<Text variant={isFeatured ? "heading" : "strong"} numberOfLines={3}>
					{title}
				</Text>
				{attachmentCount > 0 && (
					<Row gap="xs">
						<Icon name="download-outline" size={14} color="secondaryText" />
						<Text variant="caption" color="secondaryText">
							{formatCount(attachmentCount, "attachment")}
						</Text>
					</Row>
				)}
				{footer}
			</Column>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { padding: theme.spacing.md },
	compactCard: { flexDirection: "row", alignItems: "center" },
	cover: { aspectRatio: 2.4, borderRadius: theme.radius.md },
	thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: theme.radius.md },
	defaultCover: { alignItems: "center", justifyContent: "center", backgroundColor: theme.colors.violetTint },
	text: { gap: 2 },
	featuredText: { paddingHorizontal: theme.spacing.sm, paddingBottom: theme.spacing.xs },
})
