import { doc, getDoc } from "firebase/firestore/lite"
import { getCallDocumentPath } from "../../domain/calls/callLog"
import { callUpdateSchema, type CallUpdate } from "../../domain/calls/callRequests"
import { getRecordingTrackId, trackUploadSchema, type TrackUpload } from "../../domain/calls/recordingTrack"
import { getThreadMediaItem } from "../../domain/chat/thread"
import { applyRequestTimeout } from "../../helpers/timeout"
import type { ServiceContext } from "../context"
import { releaseAttachment, uploadAttachment } from "../media/attachments"
import { createIfAbsent } from "../outbox/createIfAbsent"
import type { OutboxWrite } from "../outbox/outboxWrite"
import { updateCall } from "./callOperations"

/** The end of a call is queued, so that the server learns of it also when the connection is what was lost. */
export const endCallWrite: OutboxWrite<CallUpdate> = {
	kind: "endCall",
	noun: null,
	partition: "calls",
	schema: callUpdateSchema,
	send: updateCall,
}

function getTrackPath({ userId }: ServiceContext, upload: TrackUpload): string {
	return `${getCallDocumentPath(upload)}/recordingTracks/${getRecordingTrackId(upload.recordingId, userId)}`
}

export const uploadTrackWrite: OutboxWrite<TrackUpload> = {
	kind: "uploadRecordingTrack",
	noun: "call recording",
	partition: "callRecordings",
	schema: trackUploadSchema,
	async upload(context, upload, onProgress) {
		const trackRef = doc(context.restFirestore, getTrackPath(context, upload))
		// The server deletes a track's file once it is mixed, so a replay must not upload it again.
		if ((await applyRequestTimeout(getDoc(trackRef))).exists()) return
		await uploadAttachment(context, upload.track, getThreadMediaItem(upload), onProgress)
	},
	send: (context, upload) =>
		createIfAbsent(context, getTrackPath(context, upload), {
			recordingId: upload.recordingId,
			userId: context.userId,
			fileId: upload.track.fileId,
		}),
	release: (context, { track }) => releaseAttachment(context, track),
}

export const callOutboxWrites: OutboxWrite[] = [endCallWrite, uploadTrackWrite]
