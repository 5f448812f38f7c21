import { computeCoverage } from "../../domain/notes/coverage"
import { findNextStudent } from "../../domain/notes/nextStudent"
import { appendPhrase, buildListEntrySchema } from "../../domain/notes/noteList"
import { noteContentSchema } from "../../domain/notes/progressNote"
import { summarizeAreas } from "../../domain/observations/observationSummary"

const TODAY = "2027-01-22"
const STUDENTS = ["amara", "ben", "chloe"].map((id, index) => ({
	id,
	name: id,
	number: index + 1,
	archived: false,
}))

function buildSummary(studentId, notes) {
	return { studentId, areas: summarizeAreas(notes), recordCount: 0 }
}

describe("summarizeAreas", () => {
	it("counts each subject's notes and keeps its latest date, most notes first", () => {
		const notes = [
			{ area: "Art", date: "2027-01-04" },
			{ area: "Math", date: "2027-01-20" },
			{ area: "Math", date: "2027-01-05" },
		]

		expect(summarizeAreas(notes)).toEqual([
			{ area: "Math", noteCount: 2, latestDate: "2027-01-20" },
			{ area: "Art", noteCount: 1, latestDate: "2027-01-04" },
		])
	})

	it("adds notes to the counts of a stored summary", () => {
		const countedAreas = [{ area: "Math", noteCount: 2, latestDate: "2027-01-20" }]

		expect(summarizeAreas([{ area: "Math", date: "2027-01-05" }], countedAreas)).toEqual([
			{ area: "Math", noteCount: 3, latestDate: "2027-01-20" },
		])
	})

	it.each(["__proto__", "constructor", "P.E."])("treats the subject %s as text", (area) => {
		expect(summarizeAreas([{ area, date: TODAY }])).toEqual([{ area, noteCount: 1, latestDate: TODAY }])
	})
})

describe("computeCoverage", () => {
	it.each([
		["2027-01-22", ["Math"]],
		["2027-01-02", ["Math"]],
		["2027-01-01", []],
	])("on January 22, maps a note dated %s to the covered subjects %j", (date, coveredAreas) => {
		const summaries = [buildSummary("amara", [{ area: "Math", date }])]

		expect(computeCoverage([STUDENTS[0]], summaries, [], TODAY)).toMatchObject([
			{ latestDate: date, coveredAreas },
		])
	})

	it("lists uncovered students first, in roster order", () => {
		const summaries = [buildSummary("amara", [{ area: "Math", date: TODAY }])]

		expect(computeCoverage(STUDENTS, summaries, [], TODAY).map(({ id }) => id)).toEqual([
			"ben",
			"chloe",
			"amara",
		])
	})

	it("counts a pending note", () => {
		const pendingNotes = [{ studentId: "amara", area: "Art", date: TODAY }]

		expect(computeCoverage([STUDENTS[0]], [], pendingNotes, TODAY)).toMatchObject([{ coveredAreas: ["Art"] }])
	})
})

it.each([
	[["amara"], "ben"],
	[["ben", "amara"], "chloe"],
	[["chloe"], undefined],
	[[], undefined],
])("finds the next student after %j to be %s", (selectedIds, expectedId) => {
	expect(findNextStudent(STUDENTS, selectedIds)?.id).toBe(expectedId)
})

it.each([
	["", "Well done."],
	["Read aloud.", "Read aloud. Well done."],
	["Read aloud.\n", "Read aloud.\nWell done."],
])("appends a phrase to %j", (text, expectedText) => {
	expect(appendPhrase(text, "Well done.")).toBe(expectedText)
})

it.each([
	["whitespace", " \n ", "Write the note"],
	["5,001 characters", "a".repeat(5001), "Use 5,000 characters or fewer"],
])("rejects a note of %s", (_description, text, message) => {
	const result = noteContentSchema.safeParse({ area: "Math", text, date: TODAY, photo: null })

	expect(result.error.issues).toMatchObject([{ path: ["text"], message }])
})

it("accepts a note of 5,000 characters", () => {
	const content = { area: "Math", text: "가".repeat(5000), date: TODAY, photo: null }

	expect(noteContentSchema.parse(content)).toEqual(content)
})

describe("buildListEntrySchema", () => {
	it("turns pasted text into one trimmed line", () => {
		expect(buildListEntrySchema("phrases", []).parse(" Works\u00a0well\r\nin a pair. ")).toBe(
			"Works well in a pair.",
		)
	})

	it.each([
		[" ", ["Math"], "Enter a subject"],
		["math ", ["Math"], "This subject is already on the list"],
		["수학".normalize("NFD"), ["수학"], "This subject is already on the list"],
		["a".repeat(31), [], "Use 30 characters or fewer"],
		["Art", Array(20).fill("Math"), "A class can have up to 20 subjects"],
	])("rejects the subject %j", (entry, otherEntries, message) => {
		expect(buildListEntrySchema("areas", otherEntries).safeParse(entry).error.issues).toMatchObject([
			{ message },
		])
	})
})
