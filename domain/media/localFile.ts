import { AppError } from "../failures"
import type { MediaKind } from "./attachment"

const MEGABYTE = 1024 * 1024

const MAX_SIZE_BYTES = {
	photo: 20 * MEGABYTE,
	document: 20 * MEGABYTE,
	video: 300 * MEGABYTE,
	audio: 300 * MEGABYTE,
}
export const MAX_DURATION_SEC = { video: 5 * 60, audio: 60 * 60 }

/** A file on this device. */
export interface LocalFile {
	uri: string
	name: string
	mime: string
	sizeBytes: number
}

export type FileDescription = Pick<LocalFile, "name" | "mime">

/** A file from a picker, the camera or the microphone. */
export interface PickedFile extends LocalFile {
	kind: MediaKind
	durationSec: number | null
}

export function assertWithinMediaLimits({ kind, name, sizeBytes, durationSec }: PickedFile): void {
	if (sizeBytes === 0) throw new AppError("file-empty", "sizeBytes is 0", name)
	if (sizeBytes > MAX_SIZE_BYTES[kind]) {
		throw new AppError(`${kind}-too-large`, `sizeBytes ${sizeBytes} exceeds ${MAX_SIZE_BYTES[kind]}`, name)
	}
	if ((kind === "video" || kind === "audio") && Math.floor(durationSec ?? 0) > MAX_DURATION_SEC[kind]) {
		throw new AppError(
			`${kind}-too-long`,
			`durationSec ${durationSec} exceeds ${MAX_DURATION_SEC[kind]}`,
			name,
		)
	}
}

// File systems allow 255 bytes in a name, and a code point takes up to 4 bytes in UTF-8.
const MAX_BASE_NAME_CODE_POINTS = 60

/** A single path segment that is valid on every platform and in a file URI, with the extension kept. */
export function toSafeFileName(name: string): string {
	const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? ""
	const baseName = name
		.slice(0, name.length - extension.length)
		.replace(/^[./\\]+|[\s/\\:*?"<>|#%^`[\]{}]+/g, " ")
	return `${[...baseName].slice(0, MAX_BASE_NAME_CODE_POINTS).join("").trim() || "file"}${extension}`
}
