import { z } from "zod"
import { AppError } from "../../failures"
import { classScopeSchema } from "../../schemas"

const MAX_ROSTER_FILE_BYTES = 1024 * 1024
export const MAX_UNPACKED_ROSTER_BYTES = 20 * MAX_ROSTER_FILE_BYTES
export const MAX_ROSTER_CELL_COUNT = 2_000_000

export const skippedRowSchema = z.object({
	/** Starts at 1, as in a spreadsheet. */
	rowNumber: z.int(),
	/** A heading, or the row's name or number. Other columns may be private and are never returned. */
	text: z.string(),
	reason: z.enum(["heading", "no-name", "name-too-long"]),
})
export type SkippedRow = z.infer<typeof skippedRowSchema>

export const parsedRosterSchema = z.object({
	students: z.array(z.object({ number: z.int(), name: z.string() })),
	skippedRows: z.array(skippedRowSchema),
})
export type ParsedRoster = z.infer<typeof parsedRosterSchema>

export const parseRosterFileSchema = classScopeSchema.extend({
	fileName: z.string().max(255),
	contentBase64: z.string(),
})

/** A non-empty row of the source, with normalized cells. */
export interface SourceRow {
	rowNumber: number
	cells: string[]
}

/** A possible student, before validation. */
export interface RosterEntry {
	rowNumber: number
	name: string
	number: number | null
}

export function assertRosterFileSize(sizeBytes: number): void {
	if (sizeBytes === 0) throw new AppError("file-empty", "sizeBytes is 0")
	if (sizeBytes > MAX_ROSTER_FILE_BYTES)
		throw new AppError("roster-file-too-large", `sizeBytes ${sizeBytes} exceeds ${MAX_ROSTER_FILE_BYTES}`)
}
