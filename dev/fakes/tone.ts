import { TRACK_SAMPLE_RATE_HZ } from "../../domain/calls/recordingTrack"

const AMPLITUDE = 8000

/** A sine wave as 16-bit samples. */
export function createTone(
	frequencyHz: number,
	durationSec: number,
	sampleRateHz = TRACK_SAMPLE_RATE_HZ,
): Int16Array {
	return Int16Array.from(
		{ length: durationSec * sampleRateHz },
		(_, index) => AMPLITUDE * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
	)
}
