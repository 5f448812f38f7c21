import { sumBy } from "es-toolkit/math/sumBy"
import { z } from "zod"
import { MAX_NAME_LENGTH } from "../schemas"
import { correspondenceFailureMessages } from "./failureMessages"

/** Strokes use these coordinates, whatever the size of the pad on screen. */
export const SIGNATURE_WIDTH = 600
export const SIGNATURE_HEIGHT = 280
export const SIGNATURE_STROKE_WIDTH = 5
const MAX_SIGNATURE_POINT_COUNT = 5000

/** A finger that rests on the pad drifts by less than this. */
const MIN_STROKE_EXTENT = 24

export interface Point {
	x: number
	y: number
}

/** An SVG point list, "12,30 14,32". Firestore cannot store an array of arrays. */
const strokeSchema = z.string().regex(/^\d{1,3},\d{1,3}( \d{1,3},\d{1,3})*$/)

export const signatureSchema = z.discriminatedUnion("kind", [
	z.object({ kind: z.literal("drawn"), strokes: z.array(strokeSchema) }),
	z.object({ kind: z.literal("typed"), name: z.string().trim() }),
])
export type Signature = z.infer<typeof signatureSchema>

export function serializeStroke(points: Point[]): string {
	return points.map(({ x, y }) => `${x},${y}`).join(" ")
}

function parseStroke(stroke: string): Point[] {
	return stroke.split(" ").map((pair) => {
		const [x = 0, y = 0] = pair.split(",").map(Number)
		return { x, y }
	})
}

function countPoints(strokes: string[]): number {
	return sumBy(strokes, (stroke) => stroke.split(" ").length)
}

/** SVG path data. The zero-length line makes a one-point stroke visible as a dot. */
export function buildSignaturePath(strokes: string[]): string {
	return strokes.map((stroke) => `M${stroke} l0,0`).join(" ")
}

function isDot(stroke: string): boolean {
	const [start, ...points] = parseStroke(stroke)
	return !start || points.every(({ x, y }) => Math.hypot(x - start.x, y - start.y) < MIN_STROKE_EXTENT)
}

/** Why `signature` does not count as one, in the user's words; null when it does. */
export function findSignatureError(signature: Signature | null): string | null {
	if (signature?.kind === "typed") {
		if (signature.name.length > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer`
		return signature.name.length > 1 && /\p{L}/u.test(signature.name) ? null : "Type your full name to sign"
	}
	if (!signature || signature.strokes.length === 0) return correspondenceFailureMessages["signature-required"]
	if (countPoints(signature.strokes) > MAX_SIGNATURE_POINT_COUNT)
		return "This signature is too long. Clear it and sign with fewer strokes."
	return signature.strokes.every(isDot) ? "A dot isn't enough. Please sign your name." : null
}
