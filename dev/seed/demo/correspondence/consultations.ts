import { range } from "es-toolkit"
import { getRemindAt, type Slot } from "../../../../domain/correspondence/correspondence"
import { DEFAULT_SLOT_PLAN, generateSlots } from "../../../../domain/correspondence/slots"
import { addDays, getWeekStart, toCalendarDate } from "../../../../domain/time"
import { seedCorrespondence } from "../../builders/correspondence"
import {
	DEMO_TIME_ZONE,
	getDemoInstant,
	mainDemoClass,
	secondDemoClass,
	type DemoClass,
} from "../../demoSchool"
import { buildClassSubmissions, buildDemoContent } from "./demoForms"

const TOPICS: Record<string, string> = {
	amara: "More challenging math at home",
	minjun: "Reading at home",
	theo: "Making friends at recess",
}
/** Coprime with each form's slot count, so that bookings are scattered and never collide. */
const SLOT_STRIDE = 7

interface DemoConsultation {
	id: string
	title: string
	demoClass: DemoClass
	dueDayOffset: number
	dayCount: number
	missingStudentIds: string[]
}

const CONSULTATIONS: DemoConsultation[] = [
	{
		id: "midyear-consultations",
		title: "Mid-year consultations",
		demoClass: mainDemoClass,
		dueDayOffset: 4,
		dayCount: 5,
		missingStudentIds: ["ben", "daniel", "farah", "kehinde", "noah", "sofia", "taiwo", "uma", "wen", "zoe"],
	},
	{
		id: "welcome-consultations",
		title: "Start-of-year consultations",
		demoClass: mainDemoClass,
		dueDayOffset: -95,
		dayCount: 5,
		missingStudentIds: ["farah", "sofia"],
	},
	{
		id: "first-grade-consultations",
		title: "First-grade consultations",
		demoClass: secondDemoClass,
		dueDayOffset: 3,
		dayCount: 2,
		missingStudentIds: ["emil", "kofi", "yuna"],
	},
]

/** Afternoon slots from the Monday after `dueAt`. */
function generateWeekSlots(dueAt: number, dayCount: number): Slot[] {
	const monday = addDays(getWeekStart(toCalendarDate(dueAt, DEMO_TIME_ZONE)), 7)
	const dates = range(dayCount).map((dayIndex) => addDays(monday, dayIndex))
	return generateSlots({ ...DEFAULT_SLOT_PLAN, dates, endTime: "16:30" }, DEMO_TIME_ZONE)
}

export async function seedDemoConsultations(nowMs: number): Promise<void> {
	const content = buildDemoContent("consultation-week", nowMs)
	for (const { id, title, demoClass, dueDayOffset, dayCount, missingStudentIds } of CONSULTATIONS) {
		const dueAt = getDemoInstant(nowMs, dueDayOffset, "18:00")
		const slots = generateWeekSlots(dueAt, dayCount)
		const remindAt = getRemindAt({ opensAt: null, dueAt }, nowMs)
		await seedCorrespondence(
			demoClass.id,
			{ ...content, id, title, dueAt, remindAt, slots, status: dueAt > nowMs ? "open" : "closed" },
			buildClassSubmissions({
				demoClass,
				firstSubmittedAt: getDemoInstant(nowMs, dueDayOffset - 6, "17:20"),
				missingStudentIds,
				getFields: (index, studentId) => ({
					slotId: slots[(index * SLOT_STRIDE) % slots.length]?.id ?? null,
					values: [TOPICS[studentId] ?? ""],
				}),
			}),
		)
	}
	const draftDueAt = getDemoInstant(nowMs, 120, "18:00")
	await seedCorrespondence(mainDemoClass.id, {
		...content,
		id: "final-consultations",
		status: "draft",
		title: "End-of-year consultations",
		dueAt: draftDueAt,
		slots: generateWeekSlots(draftDueAt, 2),
	})
}
