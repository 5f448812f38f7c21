import { partition } from "es-toolkit/array/partition"
import { useState, type ReactNode } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { getThumbnailId, type Attachment } from "../../domain/media/attachment"
import { theme } from "../../helpers/theme"
import { useSession } from "../../hooks/useSession"
import { showFailureToast } from "../../lib/toast"
import { openAttachment } from "../../services/media/mediaFiles"
import { Column, Icon, Row, Touchable } from "../ui"
import { AttachmentRow } from "./AttachmentRow"
import { MediaImage } from "./MediaImage"
import { PhotoLightbox } from "./PhotoLightbox"

function DocumentButton({ attachment }: { attachment: Attachment }): ReactNode {
	const { context } = useSession()
	const [isOpening, setIsOpening] = useState(false)

	async function handlePress(): Promise<void> {
		setIsOpening(true)
		await openAttachment(context, attachment).catch(showFailureToast)
		setIsOpening(false)
	}

	return (
		<Touchable accessibilityHint="Opens the file" disabled={isOpening} onPress={handlePress}>
			<AttachmentRow
				attachment={attachment}
				trailing={
					isOpening ? (
						<ActivityIndicator aria-hidden color={theme.colors.primary} />
					) : (
						<Icon name="download-outline" color="secondaryText" />
					)
				}
			/>
		</Touchable>
	)
}

/** An item's attachments: photos as thumbnails that open the viewer, other files as rows that open them. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }): ReactNode {
	const [openPhotoIndex, setOpenPhotoIndex] = useState<number | null>(null)
	const [photos, documents] = partition(attachments, (attachment) => attachment.kind === "photo")
	if (attachments.length === 0) return null
	return (
		<Column gap="sm">
			{photos.length > 0 && (
				<Row gap="sm" canWrap>
					{photos.map((photo, index) => (
						<Touchable
							key={photo.fileId}
							aria-label={`View photo ${index + 1} of ${photos.length}`}
							onPress={() => setOpenPhotoIndex(index)}
							style={styles.photoButton}
						>
							<MediaImage fileId={getThumbnailId(photo)} label="" style={styles.photo} />
						</Touchable>
					))}
				</Row>
			)}
			{documents.map((attachment) => (
				<DocumentButton key={attachment.fileId} attachment={attachment} />
			))}
			{openPhotoIndex !== null && (
				<PhotoLightbox
					photos={photos}
					initialIndex={openPhotoIndex}
					onClose={() => setOpenPhotoIndex(null)}
				/>
			)}
		</Column>
	)
}

const styles = StyleSheet.create({
	photoButton: { width: "31%" },
	photo: { aspectRatio: 1, borderRadius: theme.radius.sm },
})
