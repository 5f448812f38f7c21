import { WaveFile } from "wavefile"
import type { FileDescription, LocalFile } from "../../domain/media/localFile"
import type { DeviceAudio } from "../audio"
import { browserDeviceFiles } from "./deviceFiles"

const AAC_MIME = "audio/mp4;codecs=mp4a.40.2"
const AAC_FILE = { name: "Recording.m4a", mime: "audio/mp4" }
/** A browser without an AAC encoder records WebM or Ogg, which the iOS player cannot open. */
const UNCONVERTED_FILE = { name: "Recording", mime: "application/octet-stream" }
const PROGRESS_INTERVAL_MS = 250
const TIMESLICE_MS = 1000
/** 60 minutes of 16-bit mono samples take 115 MB. */
const WAV_SAMPLE_RATE_HZ = 16_000
const MAX_SAMPLE_VALUE = 32_767

function getRecordedFileDescription(): FileDescription {
	return MediaRecorder.isTypeSupported(AAC_MIME) ? AAC_FILE : UNCONVERTED_FILE
}

async function convertToWav({ uri }: LocalFile): Promise<LocalFile> {
	const recording = await fetch(uri)
	const decoder = new OfflineAudioContext({ length: 1, sampleRate: WAV_SAMPLE_RATE_HZ })
	const samples = (await decoder.decodeAudioData(await recording.arrayBuffer())).getChannelData(0)
	const wav = new WaveFile()
	wav.fromScratch(
		1,
		WAV_SAMPLE_RATE_HZ,
		"16",
		samples.map((sample) => Math.round(sample * MAX_SAMPLE_VALUE)),
	)
	const blob = new Blob([new Uint8Array(wav.toBuffer())], { type: "audio/wav" })
	return { uri: URL.createObjectURL(blob), name: "Recording.wav", mime: blob.type, sizeBytes: blob.size }
}

export const browserAudio: DeviceAudio = {
	async startRecording(fileId, onProgress) {
		const description = getRecordedFileDescription()
		const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } })
		const recorder = new MediaRecorder(stream, description === AAC_FILE ? { mimeType: AAC_MIME } : {})
		const writer = browserDeviceFiles.createWriter({ area: "originals", id: fileId }, description)
		let lastAppend = Promise.resolve()
		recorder.addEventListener("dataavailable", ({ data }) => {
			lastAppend = lastAppend.then(async () => writer.append(new Uint8Array(await data.arrayBuffer())))
		})
		// The event follows the last data: after stop(), or when the microphone is unplugged.
		const stopEvent = new Promise((resolve) => recorder.addEventListener("stop", resolve))
		recorder.start(TIMESLICE_MS)
		const startMs = performance.now()
		const timer = setInterval(() => onProgress((performance.now() - startMs) / 1000), PROGRESS_INTERVAL_MS)
		recorder.addEventListener("stop", () => clearInterval(timer))
		return {
			async stop() {
				recorder.stop()
				for (const track of stream.getTracks()) track.stop()
				await stopEvent
				await lastAppend
				await writer.commit()
			},
		}
	},

	async readRecording(fileId) {
		const file = await browserDeviceFiles.recoverFile(
			{ area: "originals", id: fileId },
			getRecordedFileDescription(),
		)
		return file && file.mime !== AAC_FILE.mime ? convertToWav(file) : file
	},

	async startPlayback(uri, { onProgress, onEnd }) {
		const element = new Audio(uri)
		element.ontimeupdate = () => onProgress(element.currentTime)
		element.onended = onEnd
		await element.play()
		return {
			pause: async () => element.pause(),
			resume: () => element.play(),
			async seekTo(positionSec) {
				element.currentTime = positionSec
			},
			async stop() {
				element.ontimeupdate = null
				element.pause()
			},
		}
	},
}
