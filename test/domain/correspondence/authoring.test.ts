import fc from "fast-check"
import { getRemindAt } from "../../../domain/correspondence/correspondence"
import { draftContentSchema } from "../../../domain/correspondence/correspondenceInput"
import { findPublicationErrors } from "../../../domain/correspondence/publication"
import { DEFAULT_SLOT_PLAN, generateSlots, hasOverlappingSlots } from "../../../domain/correspondence/slots"
import {
	buildChoiceQuestion,
	buildCourse,
	buildTemplateContent,
	buildTextQuestion,
	findTemplate,
	READY_TEMPLATES,
} from "../../../domain/correspondence/templates"
import { DAY_MS, HOUR_MS, toLocalDateTime } from "../../../domain/time"

const NOW_MS = Date.UTC(2027, 0, 7, 3)
const TIME_ZONE = "Asia/Seoul"

function buildContent(overrides) {
	return { ...buildTemplateContent(findTemplate("trip-consent"), NOW_MS, TIME_ZONE), ...overrides }
}

function buildItems(count, buildItem) {
	return Array.from({ length: count }, (_item, index) => buildItem(`id-${index}`, "Text", ""))
}

describe("slot generator", () => {
	function generateStartTimes(plan, timeZone = TIME_ZONE) {
		const slots = generateSlots({ ...DEFAULT_SLOT_PLAN, dates: ["2027-01-19"], ...plan }, timeZone)
		return slots.map((slot) => toLocalDateTime(slot.startAt, timeZone).slice(11))
	}

	it.each([
		["fills the hours", { endTime: "16:00", durationMin: 20 }, ["15:00", "15:20", "15:40"]],
		["omits a slot that would end late", { endTime: "16:00", durationMin: 25 }, ["15:00", "15:25"]],
		["leaves a break after each slot", { endTime: "16:00", breakMin: 5 }, ["15:00", "15:20", "15:40"]],
		[
			"resumes at the end of the long break",
			{ startTime: "11:10", endTime: "14:00", durationMin: 30, hasLongBreak: true },
			["11:10", "13:00", "13:30"],
		],
	])("%s", (_title, plan, expected) => {
		expect(generateStartTimes(plan)).toEqual(expected)
	})

	it("keeps the wall-clock time across a daylight-saving change", () => {
		const plan = { dates: ["2027-03-12", "2027-03-15"], durationMin: 120 }

		expect(generateStartTimes(plan, "America/New_York")).toEqual(["15:00", "15:00"])
	})

	it("never generates overlapping slots", () => {
		const plans = fc.record({
			durationMin: fc.integer({ min: 5, max: 120 }),
			breakMin: fc.integer({ min: 0, max: 60 }),
			hasLongBreak: fc.boolean(),
		})
		const property = fc.property(plans, (plan) => {
			const slots = generateSlots(
				{ ...DEFAULT_SLOT_PLAN, ...plan, dates: ["2027-01-19"], startTime: "09:00" },
				TIME_ZONE,
			)
			expect(hasOverlappingSlots(slots)).toBe(false)
		})
		fc.assert(property, { seed: 1, numRuns: 50 })
	})
})

describe("publication", () => {
	it.each(READY_TEMPLATES)("accepts the unedited template $id", (template) => {
		const content = draftContentSchema.parse(buildTemplateContent(template, NOW_MS, TIME_ZONE))

		expect(findPublicationErrors(content, NOW_MS)).toEqual([])
	})

	it.each([
		["Enter the question", { questions: [buildTextQuestion("q", "")] }],
		["Add at least 2 options", { questions: [buildChoiceQuestion("q", "Join?", ["Yes"])] }],
		["Enter this option", { questions: [buildChoiceQuestion("q", "Join?", ["Yes", ""])] }],
		["This option is listed twice", { questions: [buildChoiceQuestion("q", "Join?", ["Yes", "Yes"])] }],
		["Add a question, or ask for a signature", { questions: [], signatureRequired: false }],
		["Choose a due date in the future", { dueAt: NOW_MS }],
		["Open before the due date", { opensAt: NOW_MS + 30 * DAY_MS }],
		["Add at least one time in the future", { type: "consultation" }],
		["Add at least one class", { type: "afterschool" }],
		["Offer at least 1 seat", { type: "afterschool", courses: [buildCourse("c", "Art", "", 0)] }],
	])("reports: %s", (expected, overrides) => {
		expect(findPublicationErrors(buildContent(overrides), NOW_MS)).toMatchObject([{ message: expected }])
	})

	it.each([
		["Add up to 50 questions", { questions: buildItems(51, buildTextQuestion) }],
		["Add up to 30 options", { questions: [buildChoiceQuestion("q", "Which?", Array(31).fill("Option"))] }],
		["Add up to 50 classes", { courses: buildItems(51, buildCourse) }],
		[
			"Add up to 200 times",
			{ slots: buildItems(201, (id) => ({ id, startAt: 0, durationMin: 5, isBooked: false })) },
		],
		["Use 5,000 characters or fewer", { body: "a".repeat(5001) }],
	])("names the limit: %s", (expected, overrides) => {
		expect(draftContentSchema.safeParse(buildContent(overrides)).error.issues).toMatchObject([
			{ message: expected },
		])
	})
})

it.each([
	["a day before dueAt", { opensAt: null, dueAt: NOW_MS + 3 * DAY_MS }, NOW_MS + 2 * DAY_MS],
	["never when dueAt is within a day", { opensAt: null, dueAt: NOW_MS + HOUR_MS }, null],
	[
		"not before opensAt",
		{ opensAt: NOW_MS + 60 * HOUR_MS, dueAt: NOW_MS + 72 * HOUR_MS },
		NOW_MS + 60 * HOUR_MS,
	],
])("schedules the automatic reminder %s", (_title, schedule, expected) => {
	expect(getRemindAt(schedule, NOW_MS)).toBe(expected)
})
