import { attempt } from "es-toolkit"
import fc from "fast-check"
import { EMPTY_SUBMISSION } from "../../../domain/correspondence/response"
import {
	applyRevision,
	hasConflictingAnswers,
	moveBookings,
	serializeSignedContent,
} from "../../../domain/correspondence/revisions"
import { findSignatureError } from "../../../domain/correspondence/signature"
import { assertSubmittable, findSubmissionErrors } from "../../../domain/correspondence/submissionValidation"
import { buildChoiceQuestion, buildCourse, buildTextQuestion } from "../../../domain/correspondence/templates"

const SURVEY = {
	id: "form",
	type: "survey",
	status: "open",
	title: "Trip",
	body: "By bus",
	attachments: [],
	questions: [
		buildChoiceQuestion("consent", "Join?", ["Yes", "No"]),
		{ ...buildChoiceQuestion("lunch", "Lunch?", ["Rice", "Fruit"]), kind: "multi", isRequired: false },
		buildTextQuestion("remarks", "Remarks?"),
	],
	slots: [],
	courses: [],
	opensAt: null,
	dueAt: 1000,
	signatureRequired: false,
}

function buildAnswers(...values) {
	return {
		...EMPTY_SUBMISSION,
		answers: values.map((value, index) => ({ questionId: SURVEY.questions[index]?.id, value })),
	}
}

describe("signature", () => {
	it.each([
		["no signature", null, "Please sign before you submit"],
		["a blank pad", { kind: "drawn", strokes: [] }, "Please sign before you submit"],
		["one dot", { kind: "drawn", strokes: ["50,50"] }, "A dot isn't enough. Please sign your name."],
		[
			"a resting finger",
			{ kind: "drawn", strokes: ["50,50 54,52 49,55"] },
			"A dot isn't enough. Please sign your name.",
		],
		[
			"two distant dots",
			{ kind: "drawn", strokes: ["50,50", "400,90"] },
			"A dot isn't enough. Please sign your name.",
		],
		[
			"5,002 points",
			{ kind: "drawn", strokes: Array(2501).fill("0,0 90,90") },
			"This signature is too long. Clear it and sign with fewer strokes.",
		],
		["typed punctuation", { kind: "typed", name: "..." }, "Type your full name to sign"],
	])("rejects %s", (_title, signature, expected) => {
		expect(findSignatureError(signature)).toBe(expected)
	})

	it.each([
		{ kind: "drawn", strokes: ["50,50 120,80", "130,40"] },
		{ kind: "typed", name: "이수진" },
	])("accepts %j", (signature) => {
		expect(findSignatureError(signature)).toBeNull()
	})
})

describe("answers", () => {
	it("accepts unanswered optional questions", () => {
		expect(findSubmissionErrors(SURVEY, buildAnswers("Yes", [], ""), false)).toEqual([])
	})

	it.each([
		["an unanswered required question", buildAnswers("", [], ""), "answers.0.value"],
		["an unknown option", buildAnswers("Maybe", [], ""), "answers.0.value"],
		["two options for a single choice", buildAnswers(["Yes", "No"], [], ""), "answers.0.value"],
		["a repeated option", buildAnswers("Yes", ["Rice", "Rice"], ""), "answers.1.value"],
		["5,001 characters", buildAnswers("Yes", [], "a".repeat(5001)), "answers.2.value"],
		["an extra answer", buildAnswers("Yes", [], "", "More"), "answers"],
		["a slot", { ...buildAnswers("Yes", [], ""), slotId: "slot-1" }, "slotId"],
	])("rejects %s", (_title, submission, expectedPath) => {
		expect(findSubmissionErrors(SURVEY, submission, false).map(({ path }) => path.join("."))).toEqual([
			expectedPath,
		])
	})
})

describe("signed content", () => {
	const answers = buildAnswers("Yes", [], "")
	const content = serializeSignedContent(SURVEY, "minjun", answers)

	it.each([
		["body", { ...SURVEY, body: "By train" }, "minjun", answers],
		["student", SURVEY, "ben", answers],
		["answer", SURVEY, "minjun", buildAnswers("No", [], "")],
	])("changes with the %s", (_title, form, studentId, submission) => {
		expect(serializeSignedContent(form, studentId, submission)).not.toBe(content)
	})

	it("stays the same after the due date moves", () => {
		expect(serializeSignedContent({ ...SURVEY, dueAt: 2000 }, "minjun", answers)).toBe(content)
	})
})

it.each([
	[
		true,
		"two parents choose differently",
		[
			["mother", "Yes", [], ""],
			["father", "No", [], ""],
		],
	],
	[
		true,
		"the second parent repeats the answer",
		[
			["mother", "Yes", [], ""],
			["father", "No", [], ""],
			["father", "No", [], ""],
		],
	],
	[
		false,
		"the second parent comes to agree",
		[
			["mother", "Yes", [], ""],
			["father", "No", [], ""],
			["father", "Yes", [], ""],
		],
	],
	[
		false,
		"one parent changes the answer",
		[
			["mother", "Yes", [], ""],
			["mother", "No", [], ""],
		],
	],
	[
		false,
		"only text and order differ",
		[
			["mother", "Yes", ["Rice", "Fruit"], "A"],
			["father", "Yes", ["Fruit", "Rice"], "B"],
		],
	],
])("hasConflictingAnswers is %s when %s", (expected, _title, submissions) => {
	const response = submissions.reduce(
		(previous, [authorId, ...values]) =>
			applyRevision(SURVEY, previous, { ...buildAnswers(...values), kind: "submission", authorId }, true),
		null,
	)

	expect(hasConflictingAnswers(response)).toBe(expected)
})

it("keeps taken equal to the seats held and within capacity after any sequence of applications", () => {
	const applications = fc.array(
		fc.record({ parentId: fc.constantFrom("a", "b", "c", "d"), courseIds: fc.subarray(["art", "chess"]) }),
		{ maxLength: 30 },
	)
	const property = fc.property(applications, (sequence) => {
		let form = {
			...SURVEY,
			type: "afterschool",
			questions: [],
			courses: [buildCourse("art", "Art", "", 1), buildCourse("chess", "Chess", "", 2)],
		}
		const responses = new Map()
		for (const { parentId, courseIds } of sequence) {
			const previous = responses.get(parentId) ?? null
			const submission = { ...EMPTY_SUBMISSION, courseIds, isDeclined: courseIds.length === 0 }
			const [error] = attempt(() =>
				assertSubmittable({
					form,
					previous,
					submission,
					submitter: { parentId, isConfirmed: true },
					nowMs: 0,
				}),
			)
			if (error) {
				expect(error.details.reason).toBe("course-full")
			} else {
				responses.set(parentId, { ...submission, kind: "submission", parentId })
				form = moveBookings(form, previous, submission)
			}
		}
		for (const { id, taken, capacity } of form.courses) {
			expect([...responses.values()].filter(({ courseIds }) => courseIds.includes(id))).toHaveLength(taken)
			expect(taken).toBeLessThanOrEqual(capacity)
		}
	})
	fc.assert(property, { seed: 1, numRuns: 100 })
})
