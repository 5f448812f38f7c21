import type { ReactNode } from "react"
import type { CallLog, Recording } from "../../domain/calls/callLog"
import { usePendingWrites } from "../../hooks/usePendingWrites"
import { uploadTrackWrite } from "../../services/calls/outboxWrites"
import { AudioPlayer } from "../media/AudioPlayer"
import { OutboxStatus } from "../OutboxStatus"
import { Column, Text } from "../ui"

function getIncompleteMessage({ endedAt, trackCount }: Recording): string {
	if (endedAt === null) return "Recording now."
	return trackCount === 0
		? "The recording hasn't been uploaded yet."
		: "Only one voice has been uploaded so far."
}

/** A call's recordings, each with the state of this device's upload. */
export function CallRecordingList({ call }: { call: CallLog }): ReactNode {
	const uploads = usePendingWrites(uploadTrackWrite, call.classId, [])
	return call.recordings.map((recording) => {
		const upload = uploads.find((item) => item.payload.recordingId === recording.id)
		return (
			<Column key={recording.id} gap="sm">
				{recording.fileId !== null && (
					<AudioPlayer fileId={recording.fileId} durationSec={recording.durationSec} />
				)}
				{recording.trackCount < 2 && (
					<Text variant="detail" color="secondaryText">
						{getIncompleteMessage(recording)}
					</Text>
				)}
				{upload && <OutboxStatus item={upload} noun="recording" />}
			</Column>
		)
	})
}
