import { randomUUID } from "node:crypto"
import {
	buildRosterPreview,
	getPreviewRowStatus,
	includeSkippedRow,
	renumberConflictingRows,
} from "../../../domain/roster/import/previewRows"

const ROSTER = [{ number: 1, name: "Minjun" }]

function buildPreview(entries, skippedRows = []) {
	const students = entries.map(([number, name]) => ({ number, name }))
	return buildRosterPreview({ students, skippedRows }, ROSTER, randomUUID)
}

it.each([
	["a new student", [3, "Luz"], true, {}],
	["a student on the roster", [1, "MINJUN"], false, { warning: "Already on the roster" }],
	["a repeated line", [2, "Ben"], false, { warning: "Duplicate name" }],
	["a duplicate name with another number", [3, "Ben"], true, { warning: "Duplicate name" }],
	["a number on the roster", [1, "Luz"], true, { error: "Minjun already has this number" }],
	["the number of an earlier row", [2, "Luz"], true, { error: "Ben already has this number" }],
	["number 0", [0, "Luz"], true, { error: "Enter a number from 1 to 999" }],
	["an empty name", [3, " "], true, { error: "Enter the student's name" }],
])("marks the row of %s", (_kind, entry, isIncluded, expectedStatus) => {
	const { rows } = buildPreview([[2, "Ben"], entry])

	expect(rows[1].isIncluded).toBe(isIncluded)
	expect(getPreviewRowStatus(rows[1], rows, ROSTER)).toEqual(expectedStatus)
})

it("renumbers only the rows whose number is taken", () => {
	const { rows } = buildPreview([
		[1, "Ben"],
		[5, "Luz"],
		[5, "Tariq"],
	])

	expect(renumberConflictingRows(rows, ROSTER).map((row) => row.number)).toEqual(["6", "5", "7"])
})

it("turns a skipped heading into a student with the next number", () => {
	const preview = buildPreview([[2, "Ben"]], [{ rowNumber: 1, text: "Anna Room", reason: "heading" }])

	const { rows, skippedRows } = includeSkippedRow(preview, preview.skippedRows[0], ROSTER, "new")

	expect(rows[1]).toEqual({ id: "new", number: "3", name: "Anna Room", isIncluded: true })
	expect(skippedRows).toEqual([])
})
