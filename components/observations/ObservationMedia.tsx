import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { Attachment } from "../../domain/media/attachment"
import { theme } from "../../helpers/theme"
import { AudioPlayer } from "../media/AudioPlayer"
import { PhotoThumbnail } from "../media/PhotoThumbnail"
import { VideoPlayer } from "../media/VideoPlayer"

/** The photo, video or audio recording of a note or record. */
export function ObservationMedia({ attachment }: { attachment: Attachment }): ReactNode {
	const { kind, fileId, durationSec } = attachment
	if (kind === "video") return <VideoPlayer fileId={fileId} durationSec={durationSec} />
	if (kind === "audio") return <AudioPlayer fileId={fileId} durationSec={durationSec ?? 0} />
	return (
		<PhotoThumbnail key={fileId} photo={attachment} style={styles.photoButton} imageStyle={styles.photo} />
	)
}

const styles = StyleSheet.create({
	// A thumbnail is 360 px wide and would blur at a larger size.
	photoButton: { width: 200, maxWidth: "100%" },
	photo: { aspectRatio: 4 / 3, borderRadius: theme.radius.md },
})
