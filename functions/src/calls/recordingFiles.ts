import { hash } from "node:crypto"
import { WaveFile } from "wavefile"
import { getCallDocumentPath, type CallScope } from "../../../domain/calls/callLog"
import {
	MAX_TRACK_SAMPLE_COUNT,
	TRACK_SAMPLE_RATE_HZ,
	type RecordingTrack,
} from "../../../domain/calls/recordingTrack"
import { getThreadMediaItem } from "../../../domain/chat/thread"
import { getItemPath, mediaFileSchema } from "../../../domain/media/mediaFile"
import { findDocument } from "../documents"
import { readFileContent, writeMediaFile } from "../media/fileContent"
import { mediaFiles } from "../media/mediaFiles"

/** Each mix has its own ID, because a device caches a file by ID. */
export function getMixFileId(scope: CallScope, recordingId: string, trackCount: number): string {
	return hash("sha256", `${getCallDocumentPath(scope)}/${recordingId}/${trackCount}`)
}

/** Resolves with no samples unless the file is its uploader's, in this thread and within the length limit. */
export async function readTrackSamples(
	scope: CallScope,
	{ fileId, userId }: RecordingTrack,
): Promise<Int16Array> {
	const file = await findDocument(mediaFileSchema, mediaFiles.doc(fileId))
	const isValid =
		file?.isComplete &&
		file.ownerId === userId &&
		getItemPath(file) === getItemPath(getThreadMediaItem(scope)) &&
		file.sizeBytes <= MAX_TRACK_SAMPLE_COUNT * Int16Array.BYTES_PER_ELEMENT
	if (!isValid) return new Int16Array()
	const { buffer, byteOffset, length } = await readFileContent(file)
	return new Int16Array(buffer, byteOffset, Math.floor(length / Int16Array.BYTES_PER_ELEMENT))
}

export function writeMixFile(
	scope: CallScope,
	file: { id: string; ownerId: string },
	samples: Int16Array,
): Promise<void> {
	const wave = new WaveFile()
	wave.fromScratch(1, TRACK_SAMPLE_RATE_HZ, "16", samples)
	return writeMediaFile(
		{ ...file, item: getThreadMediaItem(scope), name: "Call recording.wav", mime: "audio/wav" },
		Buffer.from(wave.toBuffer()),
	)
}
