import { z } from "zod"
import { getNextStudentNumber, isSameStudentName, studentFormSchema, type StudentDetails } from "../student"
import { skippedRowSchema, type ParsedRoster, type SkippedRow } from "./parsedRoster"

/** One editable line of the import preview. `id` becomes the student's ID, so a retry adds nobody twice. */
export const previewRowSchema = z.object({
	id: z.string(),
	number: z.string(),
	name: z.string(),
	isIncluded: z.boolean(),
})
export type PreviewRow = z.infer<typeof previewRowSchema>

export const rosterPreviewSchema = z.object({
	rows: z.array(previewRowSchema),
	skippedRows: z.array(skippedRowSchema),
})
export type RosterPreview = z.infer<typeof rosterPreviewSchema>

export interface PreviewRowStatus {
	/** Prevents adding the students. */
	error?: string
	warning?: string
}

/** Leaves out repeated lines and students who are already on the roster. */
export function buildRosterPreview(
	{ students, skippedRows }: ParsedRoster,
	roster: StudentDetails[],
	createId: () => string,
): RosterPreview {
	const rows = students.map((student, index) => {
		const hasSameName = (other: StudentDetails): boolean => isSameStudentName(other.name, student.name)
		const isRepeated = students
			.slice(0, index)
			.some((other) => other.number === student.number && hasSameName(other))
		return {
			id: createId(),
			number: String(student.number),
			name: student.name,
			isIncluded: !isRepeated && !roster.some(hasSameName),
		}
	})
	return { rows, skippedRows }
}

function listUsedNumbers(rows: PreviewRow[], roster: StudentDetails[]): number[] {
	return [...roster, ...rows.filter((row) => row.isIncluded)].map(({ number }) => Number(number) || 0)
}

/** Moves a skipped row to the end of the editable rows. */
export function includeSkippedRow(
	{ rows, skippedRows }: RosterPreview,
	skippedRow: SkippedRow,
	roster: StudentDetails[],
	id: string,
): RosterPreview {
	const nextNumber = String(getNextStudentNumber(listUsedNumbers(rows, roster)))
	const { reason, text } = skippedRow
	const details =
		reason === "no-name" ? { name: "", number: text || nextNumber } : { name: text, number: nextNumber }
	return {
		rows: [...rows, { id, ...details, isIncluded: true }],
		skippedRows: skippedRows.filter((other) => other !== skippedRow),
	}
}

/** The student on the roster, or the earlier included row, that has the number of an included `row`. */
export function findNumberConflict(
	row: PreviewRow,
	rows: PreviewRow[],
	roster: StudentDetails[],
): { name: string } | undefined {
	if (!row.isIncluded) return undefined
	const earlierRows = rows.slice(0, rows.indexOf(row)).filter((other) => other.isIncluded)
	return [...roster, ...earlierRows].find((other) => Number(other.number) === Number(row.number))
}

export function getPreviewRowStatus(
	row: PreviewRow,
	rows: PreviewRow[],
	roster: StudentDetails[],
): PreviewRowStatus {
	const validationError = row.isIncluded ? studentFormSchema.safeParse(row).error : undefined
	if (validationError) return { error: validationError.issues[0]?.message }
	const conflict = findNumberConflict(row, rows, roster)
	if (conflict) return { error: `${conflict.name} already has this number` }
	if (roster.some((student) => isSameStudentName(student.name, row.name)))
		return { warning: "Already on the roster" }
	if (rows.some((other) => other !== row && isSameStudentName(other.name, row.name)))
		return { warning: "Duplicate name" }
	return {}
}

/** Gives each row whose number is taken the next unused number. */
export function renumberConflictingRows(rows: PreviewRow[], roster: StudentDetails[]): PreviewRow[] {
	const usedNumbers = listUsedNumbers(rows, roster)
	return rows.map((row) => {
		if (!findNumberConflict(row, rows, roster)) return row
		const number = getNextStudentNumber(usedNumbers)
		usedNumbers.push(number)
		return { ...row, number: String(number) }
	})
}
