import { MAX_TRACK_SAMPLE_COUNT, TRACK_SAMPLE_RATE_HZ } from "../../domain/calls/recordingTrack"
import type { Attachment } from "../../domain/media/attachment"
import { logError } from "../../helpers/logError"
import { createId } from "../../lib/createId"
import type { DeviceFiles, FileWriter } from "../deviceFiles"

const TRACK_FILE = { name: "Call recording.pcm", mime: "application/octet-stream" }

type CaptureAudio = (onSamples: (samples: Int16Array) => void) => () => void

interface OpenTrack {
	fileId: string
	writer: FileWriter
	sampleCount: number
	isFull: boolean
	stopCapture: () => void
}

function appendSamples(track: OpenTrack, samples: Int16Array): void {
	const { buffer, byteOffset, byteLength, length } = samples.subarray(
		0,
		MAX_TRACK_SAMPLE_COUNT - track.sampleCount,
	)
	try {
		track.writer.append(new Uint8Array(buffer, byteOffset, byteLength))
		track.sampleCount += length
		track.isFull = track.sampleCount === MAX_TRACK_SAMPLE_COUNT
	} catch (error) {
		logError(error)
		track.isFull = true
	}
}

/** Appends each batch of samples to a staged file, so that memory use does not grow with the recording. */
export class TrackRecorder {
	private track: OpenTrack | null = null

	constructor(private readonly deviceFiles: DeviceFiles) {}

	startTrack(captureAudio: CaptureAudio, onFull: () => void): void {
		if (this.track) return
		const fileId = createId()
		const track: OpenTrack = {
			fileId,
			writer: this.deviceFiles.createWriter({ area: "uploads", id: fileId }, TRACK_FILE),
			sampleCount: 0,
			isFull: false,
			stopCapture: captureAudio((samples) => {
				if (this.track !== track || track.isFull) return
				appendSamples(track, samples)
				if (track.isFull) onFull()
			}),
		}
		this.track = track
	}

	/** Stops the capture at once. Resolves with the staged track, or with null when it has no samples. */
	async finishTrack(): Promise<Attachment | null> {
		const { track } = this
		if (!track) return null
		this.discardTrack()
		const { fileId, writer, sampleCount } = track
		const { sizeBytes } = await writer.commit()
		if (sampleCount === 0) {
			await this.deviceFiles.deleteFile({ area: "uploads", id: fileId })
			return null
		}
		return {
			...TRACK_FILE,
			fileId,
			thumbnailFileId: null,
			kind: "audio",
			sizeBytes,
			durationSec: sampleCount / TRACK_SAMPLE_RATE_HZ,
		}
	}

	discardTrack(): void {
		this.track?.stopCapture()
		this.track = null
	}
}
