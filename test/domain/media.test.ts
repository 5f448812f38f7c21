import { assertWithinMediaLimits, toSafeFileName } from "../../domain/media/localFile"
import { computeFittedSize } from "../../domain/media/photoSize"

const MEGABYTE = 1024 * 1024

it.each([
	["photo", 20 * MEGABYTE, null],
	["document", 20 * MEGABYTE, null],
	["video", 300 * MEGABYTE, 300.4],
	["audio", MEGABYTE, 3600],
])("accepts a %s of %i bytes and %s seconds", (kind, sizeBytes, durationSec) => {
	expect(() => assertWithinMediaLimits({ kind, name: "File", sizeBytes, durationSec })).not.toThrow()
})

it.each([
	["photo", 20 * MEGABYTE + 1, null, "photo-too-large"],
	["document", 20 * MEGABYTE + 1, null, "document-too-large"],
	["document", 0, null, "file-empty"],
	["video", 300 * MEGABYTE + 1, 10, "video-too-large"],
	["video", MEGABYTE, 301, "video-too-long"],
	["audio", MEGABYTE, 3601, "audio-too-long"],
])("rejects a %s of %i bytes and %s seconds as %s, by name", (kind, sizeBytes, durationSec, reason) => {
	expect(() => assertWithinMediaLimits({ kind, name: "File", sizeBytes, durationSec })).toThrow(
		expect.objectContaining({ details: { reason, subject: "File" } }),
	)
})

it.each([
	["가정통신문.hwp", "가정통신문.hwp"],
	["../../notes.txt", "notes.txt"],
	["Trip: 50% off?.pdf", "Trip 50 off.pdf"],
	["..", "file"],
	[`${"가".repeat(200)}.pdf`, `${"가".repeat(60)}.pdf`],
])("stores the name %j as %j", (name, expected) => {
	expect(toSafeFileName(name)).toBe(expected)
})

it.each([
	[
		{ width: 3000, height: 4000 },
		{ width: 1200, height: 1600 },
	],
	[
		{ width: 800, height: 600 },
		{ width: 800, height: 600 },
	],
	[
		{ width: 9000, height: 1 },
		{ width: 1600, height: 1 },
	],
])("fits %j into 1,600 px as %j", (size, expected) => {
	expect(computeFittedSize(size, 1600)).toEqual(expected)
})
