import { range } from "es-toolkit/math/range"
import { addDays, DAYS_PER_WEEK, getWeekStart, toCalendarDate, toInstant } from "../time"
import type { CorrespondenceContent, Course, Question } from "./correspondence"
import { DEFAULT_SLOT_PLAN, generateSlots } from "./slots"

const SCHOOL_DAYS_PER_WEEK = 5
const DEFAULT_CAPACITY = 12

export interface CorrespondenceTemplate {
	id: string
	name: string
	description: string
	content: Pick<CorrespondenceContent, "type"> & Partial<CorrespondenceContent>
	/** Fills the weekday afternoons of the week after the due date with slots. */
	hasSlotWeek?: boolean
}

export function buildChoiceQuestion(id: string, prompt: string, options: string[]): Question {
	return { id, kind: "single", prompt, options, isRequired: true }
}

export function buildTextQuestion(id: string, prompt: string): Question {
	return { id, kind: "text", prompt, options: [], isRequired: false }
}

export function buildCourse(id: string, name: string, schedule: string, capacity = DEFAULT_CAPACITY): Course {
	return { id, name, schedule, capacity, taken: 0 }
}

/** Each can be published without an edit. */
export const READY_TEMPLATES: CorrespondenceTemplate[] = [
	{
		id: "trip-consent",
		name: "Trip consent",
		description: "Signed permission for a class trip",
		content: {
			type: "survey",
			title: "Class trip consent",
			body: "Our class is going on a trip, supervised by school staff from start to finish. Please tell us whether your child may join, and sign below.",
			signatureRequired: true,
			questions: [
				buildChoiceQuestion("consent", "May your child join the trip?", ["Yes, I give permission", "No"]),
				buildTextQuestion("remarks", "Anything we should know?"),
			],
		},
	},
	{
		id: "photo-consent",
		name: "Photo consent",
		description: "Where photos may appear",
		content: {
			type: "survey",
			title: "Photo consent",
			body: "We take photos of class activities during the year. Please tell us where photos of your child may appear. You can change your mind at any time by telling me.",
			signatureRequired: true,
			questions: [
				buildChoiceQuestion("album", "In the class album, for this class's families?", ["Yes", "No"]),
				buildChoiceQuestion("public", "In the school's newsletter and on its website?", ["Yes", "No"]),
			],
		},
	},
	{
		id: "consultation-week",
		name: "Consultation week",
		description: "Five afternoons of 15-minute times",
		hasSlotWeek: true,
		content: {
			type: "consultation",
			title: "Parent consultations",
			body: "I'd like to meet each family to talk about how your child is doing. Please pick a time that suits you.",
			questions: [buildTextQuestion("topics", "What would you like to talk about?")],
		},
	},
	{
		id: "afterschool-clubs",
		name: "After-school clubs",
		description: "Three clubs with limited seats",
		content: {
			type: "afterschool",
			title: "After-school clubs",
			body: "Choose the clubs your child would like to join. Seats go in the order that applications arrive.",
			signatureRequired: true,
			courses: [
				buildCourse("art", "Art studio", "Mondays, 3–4 PM"),
				buildCourse("soccer", "Soccer", "Wednesdays, 3–4 PM"),
				buildCourse("coding", "Coding", "Thursdays, 3–4 PM"),
			],
			questions: [
				buildChoiceQuestion("pickup", "How will your child get home?", [
					"An adult picks them up",
					"On their own",
				]),
			],
		},
	},
]

export const BLANK_TEMPLATES: CorrespondenceTemplate[] = [
	{
		id: "survey",
		name: "Survey",
		description: "Ask questions or collect a signature",
		content: { type: "survey", questions: [buildChoiceQuestion("first", "", ["", ""])] },
	},
	{
		id: "consultation",
		name: "Consultation",
		description: "Each family books one time",
		content: { type: "consultation" },
	},
	{
		id: "afterschool",
		name: "After-school",
		description: "Classes with limited seats",
		content: { type: "afterschool", courses: [buildCourse("first", "", "")] },
	},
]

export function findTemplate(templateId: string): CorrespondenceTemplate | undefined {
	return [...READY_TEMPLATES, ...BLANK_TEMPLATES].find((template) => template.id === templateId)
}

/** 6 PM, a week from today. */
export function getDefaultDueAt(nowMs: number, timeZone: string): number {
	return toInstant(`${addDays(toCalendarDate(nowMs, timeZone), DAYS_PER_WEEK)}T18:00`, timeZone)
}

export function buildTemplateContent(
	template: CorrespondenceTemplate,
	nowMs: number,
	timeZone: string,
): CorrespondenceContent {
	const dueAt = getDefaultDueAt(nowMs, timeZone)
	const monday = addDays(getWeekStart(toCalendarDate(dueAt, timeZone)), DAYS_PER_WEEK)
	const dates = range(SCHOOL_DAYS_PER_WEEK).map((dayIndex) => addDays(monday, dayIndex))
	return {
		title: "",
		body: "",
		attachments: [],
		questions: [],
		slots: template.hasSlotWeek ? generateSlots({ ...DEFAULT_SLOT_PLAN, dates }, timeZone) : [],
		courses: [],
		opensAt: null,
		dueAt,
		signatureRequired: false,
		...template.content,
	}
}
