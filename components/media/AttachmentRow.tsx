import prettyBytes from "pretty-bytes"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { Attachment } from "../../domain/media/attachment"
import { theme } from "../../helpers/theme"
import { Column, IconBadge, Row, Text } from "../ui"
import { MediaImage } from "./MediaImage"

const PREVIEW_SIZE = 36

interface AttachmentRowProps {
	attachment: Attachment
	/** Replaces the file size under the name. */
	status?: ReactNode
	trailing?: ReactNode
}

export function AttachmentRow({ attachment, status, trailing }: AttachmentRowProps): ReactNode {
	return (
		<Row gap="md" style={styles.row}>
			{attachment.thumbnailFileId ? (
				<MediaImage fileId={attachment.thumbnailFileId} label="" style={styles.thumbnail} />
			) : (
				<IconBadge
					icon="document"
					tone={attachment.mime === "application/pdf" ? "danger" : "blue"}
					size={PREVIEW_SIZE}
				/>
			)}
			<Column isFlexible style={styles.text}>
				<Text variant="label" numberOfLines={1} ellipsizeMode="middle">
					{attachment.name}
				</Text>
				{status || (
					<Text variant="caption" color="secondaryText">
						{prettyBytes(attachment.sizeBytes)}
					</Text>
				)}
			</Column>
			{trailing}
		</Row>
	)
}

const styles = StyleSheet.create({
	row: {
		minHeight: 56,
		paddingHorizontal: theme.spacing.md,
		borderRadius: theme.radius.sm,
		backgroundColor: theme.colors.inset,
	},
	thumbnail: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: theme.spacing.sm },
	text: { gap: 2, paddingVertical: theme.spacing.sm },
})
