import { range } from "es-toolkit"
import { readFile } from "node:fs/promises"
import { WaveFile } from "wavefile"
import type { AttachmentContent } from "../builders/media"
import { createSamplePhoto } from "../sampleFiles"

const SAMPLE_RATE_HZ = 16_000
const BEAT_SEC = 0.6

function drawPhoto(shapes: string): Promise<AttachmentContent> {
	return createSamplePhoto(
		"Photo.jpg",
		`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">${shapes}</svg>`,
	)
}

export function createFractionPhoto(): Promise<AttachmentContent> {
	const strips = ["#FF8A80", "#FFB347", "#4ECDC4", "#8E7CE0"].flatMap((color, rowIndex) => {
		const width = 280 / (rowIndex + 1)
		return range(rowIndex + 1).map(
			(index) =>
				`<rect x="${60 + index * width}" y="${58 + rowIndex * 48}" width="${width - 4}" height="38" rx="3" fill="${color}"/>`,
		)
	})
	return drawPhoto(`<rect width="400" height="300" fill="#D9B382"/>
		<g transform="rotate(-4 200 150)"><rect x="36" y="32" width="324" height="234" fill="#FFFDF7"/>${strips.join("")}</g>`)
}

export function createBridgePhoto(): Promise<AttachmentContent> {
	const books = ["#4ECDC4", "#FF8A80", "#8E7CE0"].flatMap((color, index) =>
		[30, 270].map(
			(left) =>
				`<rect x="${left + (index % 2) * 6}" y="${196 - index * 28}" width="96" height="27" rx="4" fill="${color}"/>`,
		),
	)
	const coins = range(12).map(
		(index) =>
			`<rect x="${166 + (index % 2) * 36}" y="${119 - Math.floor(index / 2) * 8}" width="32" height="7" rx="3" fill="#F2B632" stroke="#B9830F"/>`,
	)
	return drawPhoto(`<rect width="400" height="300" fill="#CFE2F7"/><rect y="223" width="400" height="77" fill="#D9B382"/>
		${books.join("")}<rect x="84" y="127" width="234" height="13" fill="#FFFFFF"/>${coins.join("")}`)
}

export function createSeedlingPhoto(): Promise<AttachmentContent> {
	const pots = [50, 105, 78].map(
		(height, index) => `<g transform="translate(${90 + index * 110} 186)">
			<path d="M0 0V${-height}" stroke="#3E9B57" stroke-width="6"/>
			<path d="M0 ${-height}q-40 2-38-26q34-4 38 26q4-36 40-30q0 30-40 30" fill="#58BD72"/>
			<path d="M-34 0h68l-10 62h-48z" fill="#D9784F"/></g>`,
	)
	return drawPhoto(`<rect width="400" height="300" fill="#D5EEFB"/><circle cx="350" cy="40" r="26" fill="#FFE08A"/>
		<rect y="246" width="400" height="54" fill="#F4EBDD"/>${pots.join("")}`)
}

/** "Hot Cross Buns" as sine tones. */
export async function createMelodyRecording(): Promise<AttachmentContent> {
	const opening = [
		[988, 1],
		[880, 1],
		[784, 2],
	] as const
	const middle = [988, 880].flatMap((frequencyHz) => range(4).map(() => [frequencyHz, 0.5] as const))
	const samples = [...opening, ...opening, ...middle, ...opening].flatMap(([frequencyHz, beatCount]) => {
		const sampleCount = Math.round(beatCount * BEAT_SEC * SAMPLE_RATE_HZ)
		return range(sampleCount).map((index) => {
			const amplitude = 6000 * Math.sin((Math.PI * index) / sampleCount) ** 0.5
			return Math.round(amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ))
		})
	})
	const wav = new WaveFile()
	wav.fromScratch(1, SAMPLE_RATE_HZ, "16", samples)
	const durationSec = samples.length / SAMPLE_RATE_HZ
	return {
		kind: "audio",
		name: "Audio.wav",
		mime: "audio/wav",
		content: Buffer.from(wav.toBuffer()),
		durationSec,
	}
}

/** An animation drawn for the demo. It is stored encoded because Node has no H.264 encoder. */
export async function readRampVideo(): Promise<AttachmentContent> {
	const content = await readFile("dev/seed/media/ramp-test.mp4")
	return { kind: "video", name: "Video.mp4", mime: "video/mp4", content, durationSec: 6 }
}
