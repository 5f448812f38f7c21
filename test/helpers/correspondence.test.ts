import { EMPTY_SUBMISSION } from "../../domain/correspondence/response"
import { buildCourse, buildTextQuestion } from "../../domain/correspondence/templates"
import { DAY_MS, HOUR_MS } from "../../domain/time"
import { getDueStatus } from "../../helpers/correspondence/formatCorrespondence"
import { buildBlankFormPdf } from "../../helpers/correspondence/printBlankForm"
import { buildCourseListsPdf, buildSchedulePdf } from "../../helpers/correspondence/printBookings"
import { buildAllResponsesPdf, buildReceiptPdf } from "../../helpers/correspondence/printReceipts"
import { buildResultsTable, buildStudentResults } from "../../helpers/correspondence/studentResults"

// Thursday, noon in Seoul.
const NOW_MS = Date.UTC(2027, 0, 7, 3)
const MARKUP = "<img src=x>"
const SCHOOL_CLASS = { name: "3-2", school: "Riverside", teacherName: "Ms. Park", timeZone: "Asia/Seoul" }
const FORM = {
	type: "consultation",
	status: "open",
	title: MARKUP,
	body: MARKUP,
	attachments: [],
	questions: [buildTextQuestion("topics", "Topics?")],
	slots: [
		{ id: "booked", startAt: NOW_MS + DAY_MS, durationMin: 15, isBooked: true },
		{ id: "free", startAt: NOW_MS + DAY_MS + HOUR_MS, durationMin: 15, isBooked: false },
	],
	courses: [buildCourse("art", "Art", "Mondays"), buildCourse("chess", "Chess", "")],
	opensAt: null,
	dueAt: NOW_MS + 6 * HOUR_MS,
}
const CONTEXT = { form: FORM, schoolClass: SCHOOL_CLASS }
const CONTENT = {
	...EMPTY_SUBMISSION,
	kind: "submission",
	studentId: "minjun",
	slotId: "booked",
	courseIds: ["art"],
	answers: [{ questionId: "topics", value: MARKUP }],
}
const REVISION = {
	...CONTENT,
	authorName: MARKUP,
	relation: "mother",
	createdAt: NOW_MS,
	signature: { kind: "typed", name: MARKUP },
}
const RESPONSE = { ...CONTENT, parentId: "sora", isConfirmed: false, parentChoices: [], submittedAt: NOW_MS }
const RESULTS = buildStudentResults(
	[
		{ id: "minjun", number: 1, name: "민준", label: "민준" },
		{ id: "ben", number: 2, name: "Ben", label: "Ben" },
	],
	[{ studentId: "minjun", parentId: "sora", parentName: "Sora Kim", relation: "mother" }],
	[RESPONSE, { ...RESPONSE, studentId: "archived" }],
)

function extractText({ html }) {
	return html.replace(/<[^>]+>/g, " ").replace(/\s+/g, " ")
}

it("builds one table row for each active student", () => {
	expect(buildResultsTable(FORM, RESULTS, "Asia/Seoul")).toEqual([
		["No.", "Student", "Status", "Time", "Topics?", "Answered by", "Answered at", "To check"],
		[
			1,
			"민준",
			"Submitted",
			"Fri, Jan 8, 12:00 PM",
			MARKUP,
			"Sora Kim, mother",
			"2027-01-07 12:00",
			"Parent not confirmed",
		],
		[2, "Ben", "Not submitted", "", "", "", "", ""],
	])
})

it.each([
	["Due today", {}],
	["Due tomorrow", { dueAt: NOW_MS + 13 * HOUR_MS }],
	["Due Wed", { dueAt: NOW_MS + 6 * DAY_MS }],
	["Due Jan 14", { dueAt: NOW_MS + 7 * DAY_MS }],
	["Opens today", { opensAt: NOW_MS + HOUR_MS }],
	["Closed today", { dueAt: NOW_MS }],
	["Closed early", { status: "closed" }],
])("labels a form %s", (expected, overrides) => {
	expect(getDueStatus({ ...FORM, ...overrides }, "Asia/Seoul", NOW_MS).label).toBe(expected)
})

it("prints booked and free slots in the schedule", () => {
	expect(extractText(buildSchedulePdf(CONTEXT, RESULTS))).toMatch(
		/12:00 PM–12:15 PM 민준 Sora Kim, mother .* 1:00 PM–1:15 PM Free Not submitted Ben/,
	)
})

it("prints each student in the list of their course only", () => {
	const [, artPage, chessPage] = extractText(buildCourseListsPdf(CONTEXT, RESULTS)).split("Riverside")

	expect(artPage).toMatch(/Art Mondays · 1 of 12 seats taken .* 민준/)
	expect(chessPage).not.toContain("민준")
})

it("prints only the free slots on a blank form", () => {
	expect(extractText(buildBlankFormPdf(CONTEXT, NOW_MS))).toContain(
		"Fri, Jan 8 1:00 PM None of these times work",
	)
})

it.each([
	["blank form", buildBlankFormPdf(CONTEXT, NOW_MS)],
	["schedule", buildSchedulePdf(CONTEXT, RESULTS)],
	["course lists", buildCourseListsPdf(CONTEXT, RESULTS)],
	["receipt", buildReceiptPdf(CONTEXT, MARKUP, REVISION, true)],
	["responses", buildAllResponsesPdf(CONTEXT, RESULTS, [REVISION])],
])("escapes users' text in the printed %s", (_title, { html }) => {
	expect(html).toContain("&lt;img src=x&gt;")
	expect(html).not.toContain(MARKUP)
})
