import { useState, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { Attachment } from "../../domain/media/attachment"
import { theme } from "../../helpers/theme"
import { AudioPlayer } from "../media/AudioPlayer"
import { MediaImage } from "../media/MediaImage"
import { PhotoLightbox } from "../media/PhotoLightbox"
import { VideoPlayer } from "../media/VideoPlayer"
import { Touchable } from "../ui"

function PhotoPreview({ photo }: { photo: Attachment }): ReactNode {
	const [isOpen, setIsOpen] = useState(false)
	return (
		<>
			<Touchable aria-label="View photo" onPress={() => setIsOpen(true)} style={styles.photoButton}>
				<MediaImage fileId={photo.thumbnailFileId ?? photo.fileId} label="" style={styles.photo} />
			</Touchable>
			{isOpen && <PhotoLightbox photos={[photo]} initialIndex={0} onClose={() => setIsOpen(false)} />}
		</>
	)
}

/** The photo, video or audio recording of a note or record. */
export function ObservationMedia({ attachment }: { attachment: Attachment }): ReactNode {
	const { kind, fileId, durationSec } = attachment
	if (kind === "video") return <VideoPlayer fileId={fileId} durationSec={durationSec} />
	if (kind === "audio") return <AudioPlayer fileId={fileId} durationSec={durationSec ?? 0} />
	return <PhotoPreview key={fileId} photo={attachment} />
}

const styles = StyleSheet.create({
	// A thumbnail is 360 px wide and would blur at a larger size.
	photoButton: { width: 200, maxWidth: "100%" },
	photo: { aspectRatio: 4 / 3, borderRadius: theme.radius.md },
})
