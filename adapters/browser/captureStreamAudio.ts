import { TRACK_SAMPLE_RATE_HZ } from "../../domain/calls/recordingTrack"
import { logError } from "../../helpers/logError"

const PROCESSOR_NAME = "pcm-capture"

// Runs on the audio thread, which loads its code from a URL. A render quantum is 128 frames, and an input
// without channels is recorded as silence, so that the track stays in time with the other side's.
const PROCESSOR_SOURCE = `
registerProcessor("${PROCESSOR_NAME}", class extends AudioWorkletProcessor {
	batch = new Int16Array(1024)
	offset = 0

	process([[channel = new Float32Array(128)]]) {
		this.batch.set(channel.map((sample) => Math.max(-1, Math.min(1, sample)) * 0x7fff), this.offset)
		this.offset = (this.offset + channel.length) % this.batch.length
		if (this.offset === 0) this.port.postMessage(this.batch)
		return true
	}
})`

/** Delivers a stream's audio as mono 16-bit samples at TRACK_SAMPLE_RATE_HZ. Returns the stop function. */
export function captureStreamAudio(
	stream: MediaStream,
	onSamples: (samples: Int16Array) => void,
): () => void {
	const context = new AudioContext({ sampleRate: TRACK_SAMPLE_RATE_HZ })
	const source = context.createMediaStreamSource(stream)
	const moduleUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: "text/javascript" }))

	function connectProcessor(): void {
		const processor = new AudioWorkletNode(context, PROCESSOR_NAME, {
			channelCount: 1,
			channelCountMode: "explicit",
		})
		processor.port.onmessage = (event: MessageEvent<Int16Array>) => onSamples(event.data)
		// The processor outputs silence; the connection makes the graph run it.
		source.connect(processor).connect(context.destination)
	}
	context.audioWorklet.addModule(moduleUrl).then(connectProcessor).catch(logError)

	return () => {
		URL.revokeObjectURL(moduleUrl)
		context.close().catch(logError)
	}
}
