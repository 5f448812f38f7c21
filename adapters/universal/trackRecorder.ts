import { buildTrackAttachment, MAX_TRACK_SAMPLE_COUNT } from "../../domain/calls/recordingTrack"
import type { Attachment } from "../../domain/media/attachment"
import { logError } from "../../helpers/logError"
import { createId } from "../../lib/createId"
import type { DeviceFiles, FileWriter } from "../deviceFiles"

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

	/** Returns the new, empty track, or null when one is open already. */
	startTrack(captureAudio: CaptureAudio, onFull: () => void): Attachment | null {
		if (this.track) return null
		const fileId = createId()
		const emptyTrack = buildTrackAttachment(fileId, 0)
		const track: OpenTrack = {
			fileId,
			writer: this.deviceFiles.createWriter({ area: "uploads", id: fileId }, emptyTrack),
			sampleCount: 0,
			isFull: false,
			stopCapture: captureAudio((samples) => {
				if (this.track !== track || track.isFull) return
				appendSamples(track, samples)
				if (track.isFull) onFull()
			}),
		}
		this.track = track
		return emptyTrack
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
		return buildTrackAttachment(fileId, sizeBytes)
	}

	discardTrack(): void {
		this.track?.stopCapture()
		this.track = null
	}
}
