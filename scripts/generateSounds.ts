import { range, sumBy } from "es-toolkit"
import { writeFileSync } from "node:fs"
import { WaveFile } from "wavefile"

const SAMPLE_RATE_HZ = 16_000
const PEAK_AMPLITUDE = 14_000
const ATTACK_SEC = 0.005

type BellStrike = [startSec: number, frequencyHz: number]

const SOUNDS: Record<string, { durationSec: number; decayPerSec: number; strikes: BellStrike[] }> = {
	notices: {
		durationSec: 1.2,
		decayPerSec: 6,
		strikes: [
			[0, 784],
			[0.16, 988],
			[0.32, 1175],
		],
	},
	chat: {
		durationSec: 0.4,
		decayPerSec: 20,
		strikes: [
			[0, 1047],
			[0.08, 1568],
		],
	},
	calls: {
		durationSec: 1.5,
		decayPerSec: 12,
		strikes: [
			[0, 880],
			[0.12, 1109],
			[0.24, 880],
			[0.36, 1109],
			[0.7, 880],
			[0.82, 1109],
			[0.94, 1319],
		],
	},
}

function computeBellSample(elapsedSec: number, frequencyHz: number, decayPerSec: number): number {
	if (elapsedSec < 0) return 0
	const phase = 2 * Math.PI * frequencyHz * elapsedSec
	const envelope = Math.min(1, elapsedSec / ATTACK_SEC) * Math.exp(-decayPerSec * elapsedSec)
	return envelope * (Math.sin(phase) + 0.25 * envelope * Math.sin(3 * phase))
}

// Synthesizes assets/sounds/. Run it with "npx tsx scripts/generateSounds.ts".
for (const [channel, { durationSec, decayPerSec, strikes }] of Object.entries(SOUNDS)) {
	const samples = range(durationSec * SAMPLE_RATE_HZ).map((index) =>
		Math.round(
			PEAK_AMPLITUDE *
				sumBy(strikes, ([startSec, frequencyHz]) =>
					computeBellSample(index / SAMPLE_RATE_HZ - startSec, frequencyHz, decayPerSec),
				),
		),
	)
	const file = new WaveFile()
	file.fromScratch(1, SAMPLE_RATE_HZ, "16", samples)
	writeFileSync(`assets/sounds/${channel}.wav`, file.toBuffer())
}
