import { WaveFile } from "wavefile"
import type { LocalFile } from "../../domain/media/localFile"
import type { DeviceAudio } from "../audio"

const AAC_MIME = "audio/mp4;codecs=mp4a.40.2"
const PROGRESS_INTERVAL_MS = 250
/** 60 minutes of 16-bit mono samples take 115 MB. */
const WAV_SAMPLE_RATE_HZ = 16_000
const MAX_SAMPLE_VALUE = 32_767

function toLocalFile(blob: Blob, name: string): LocalFile {
	return { uri: URL.createObjectURL(blob), name, mime: blob.type, sizeBytes: blob.size }
}

async function convertToWav(recording: Blob): Promise<Blob> {
	const decoder = new OfflineAudioContext({ length: 1, sampleRate: WAV_SAMPLE_RATE_HZ })
	const samples = (await decoder.decodeAudioData(await recording.arrayBuffer())).getChannelData(0)
	const wav = new WaveFile()
	wav.fromScratch(
		1,
		WAV_SAMPLE_RATE_HZ,
		"16",
		samples.map((sample) => Math.round(sample * MAX_SAMPLE_VALUE)),
	)
	return new Blob([new Uint8Array(wav.toBuffer())], { type: "audio/wav" })
}

export const browserAudio: DeviceAudio = {
	async startRecording(onProgress) {
		// A browser without an AAC encoder records WebM or Ogg, which the iOS player cannot open.
		const canEncodeAac = MediaRecorder.isTypeSupported(AAC_MIME)
		const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } })
		const recorder = new MediaRecorder(stream, canEncodeAac ? { mimeType: AAC_MIME } : {})
		// Without a time slice the event fires once: on stop(), or when the microphone is unplugged.
		const recordedData = new Promise<Blob>((resolve) => {
			recorder.addEventListener("dataavailable", ({ data }) => resolve(data))
		})
		recorder.start()
		const startMs = performance.now()
		const timer = setInterval(() => onProgress((performance.now() - startMs) / 1000), PROGRESS_INTERVAL_MS)
		recorder.addEventListener("stop", () => clearInterval(timer))
		return {
			async stop() {
				recorder.stop()
				for (const track of stream.getTracks()) track.stop()
				const data = await recordedData
				return canEncodeAac
					? toLocalFile(new Blob([data], { type: "audio/mp4" }), "Recording.m4a")
					: toLocalFile(await convertToWav(data), "Recording.wav")
			},
		}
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
