import { chunk, sumBy } from "es-toolkit"
import { TRACK_SAMPLE_RATE_HZ } from "../../../domain/calls/recordingTrack"

const WINDOW_SAMPLE_COUNT = TRACK_SAMPLE_RATE_HZ / 10

/** The amplitude of one frequency in each 100 ms of a recording, from a single-bin Fourier transform. */
export function measureToneAmplitudes(samples, frequencyHz) {
	const radiansPerSample = (2 * Math.PI * frequencyHz) / TRACK_SAMPLE_RATE_HZ
	return chunk([...samples], WINDOW_SAMPLE_COUNT)
		.filter((window) => window.length === WINDOW_SAMPLE_COUNT)
		.map((window) => {
			const real = sumBy(window, (sample, index) => sample * Math.cos(radiansPerSample * index))
			const imaginary = sumBy(window, (sample, index) => sample * Math.sin(radiansPerSample * index))
			return (2 * Math.hypot(real, imaginary)) / WINDOW_SAMPLE_COUNT
		})
}
