import { clamp } from "es-toolkit/math/clamp"
import { z } from "zod"
import { attachmentSchema, type Attachment } from "../media/attachment"
import { MAX_DURATION_SEC } from "../media/localFile"
import { idSchema } from "../schemas"
import { callScopeSchema } from "./callLog"

/** A track is one voice as headerless mono 16-bit little-endian PCM, at the telephone sample rate. */
export const TRACK_SAMPLE_RATE_HZ = 8000
export const MAX_TRACK_SAMPLE_COUNT = MAX_DURATION_SEC.audio * TRACK_SAMPLE_RATE_HZ

/** `userId` is the participant who recorded the track; it holds the other's voice. */
export const recordingTrackSchema = z.object({ recordingId: idSchema, userId: idSchema, fileId: idSchema })
export type RecordingTrack = z.infer<typeof recordingTrackSchema>

export const trackUploadSchema = callScopeSchema.extend({ recordingId: idSchema, track: attachmentSchema })
export type TrackUpload = z.infer<typeof trackUploadSchema>

export function buildTrackAttachment(fileId: string, sizeBytes: number): Attachment {
	return {
		fileId,
		thumbnailFileId: null,
		kind: "audio",
		name: "Call recording.pcm",
		mime: "application/octet-stream",
		sizeBytes,
		durationSec: sizeBytes / Int16Array.BYTES_PER_ELEMENT / TRACK_SAMPLE_RATE_HZ,
	}
}

export function getRecordingTrackId(recordingId: string, userId: string): string {
	return `${recordingId}_${userId}`
}

/** Sums tracks that start together. The result has the longest one's length, up to `maxSampleCount`. */
export function mixTracks(tracks: Int16Array[], maxSampleCount: number): Int16Array {
	const longestCount = Math.max(0, ...tracks.map((track) => track.length))
	const mix = new Int16Array(Math.min(longestCount, maxSampleCount))
	for (const track of tracks) {
		track.subarray(0, mix.length).forEach((sample, index) => {
			mix[index] = clamp((mix[index] ?? 0) + sample, -0x8000, 0x7fff)
		})
	}
	return mix
}
