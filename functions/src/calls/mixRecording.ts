import {
	callLogSchema,
	getCallDocumentPath,
	type CallLog,
	type CallScope,
	type Recording,
} from "../../../domain/calls/callLog"
import { mixTracks, recordingTrackSchema, TRACK_SAMPLE_RATE_HZ } from "../../../domain/calls/recordingTrack"
import { getThreadMediaItem } from "../../../domain/chat/thread"
import { parseDocuments } from "../../../domain/documents"
import { firestore } from "../admin"
import { findDocument } from "../documents"
import { deleteDetachedFiles } from "../media/mediaFiles"
import { modifyCall } from "./callStore"
import { getMixFileId, readTrackSamples, writeMixFile } from "./recordingFiles"

type Mix = Pick<Recording, "id" | "fileId" | "durationSec" | "trackCount">

function findRecording(call: CallLog | null, recordingId: string): Recording | undefined {
	return call?.recordings.find((recording) => recording.id === recordingId)
}

/** A device that learns of the stop late records past the time when the other screen showed the indicator. */
function getMaxSampleCount({ startedAt, endedAt }: Recording): number {
	return endedAt === null ? Infinity : Math.ceil(((endedAt - startedAt) / 1000) * TRACK_SAMPLE_RATE_HZ)
}

function attachMix(call: CallLog, mix: Mix): CallLog {
	const recordings = call.recordings.map((recording) =>
		recording.id === mix.id && recording.trackCount < mix.trackCount ? { ...recording, ...mix } : recording,
	)
	return { ...call, recordings }
}

/** Mixes the tracks that have arrived into the recording's file. Idempotent. */
export async function mixRecording(scope: CallScope, recordingId: string): Promise<void> {
	const callRef = firestore.doc(getCallDocumentPath(scope))
	const tracks = parseDocuments(
		recordingTrackSchema,
		await callRef.collection("recordingTracks").where("recordingId", "==", recordingId).get(),
	)
	let call = await findDocument(callLogSchema, callRef)
	const recording = findRecording(call, recordingId)
	if (!call || !recording) return

	if (tracks.length > recording.trackCount) {
		const voices = await Promise.all(tracks.map((track) => readTrackSamples(scope, track)))
		const samples = mixTracks(voices, getMaxSampleCount(recording))
		const fileId = getMixFileId(scope, recordingId, tracks.length)
		await writeMixFile(scope, { id: fileId, ownerId: call.callerId }, samples)
		const mix = {
			id: recordingId,
			fileId,
			durationSec: samples.length / TRACK_SAMPLE_RATE_HZ,
			trackCount: tracks.length,
		}
		call = await modifyCall(scope, (storedCall) => attachMix(storedCall, mix))
	}
	if (findRecording(call, recordingId)?.trackCount === 2) {
		const supersededIds = [getMixFileId(scope, recordingId, 1), ...tracks.map((track) => track.fileId)]
		await deleteDetachedFiles(getThreadMediaItem(scope), supersededIds)
	}
}
