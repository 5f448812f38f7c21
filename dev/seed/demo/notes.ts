import { invariant, range } from "es-toolkit"
import { getNoteKey } from "../../../domain/notes/progressNote"
import { seedAttachment } from "../builders/media"
import { seedNotes, type NoteFields } from "../builders/notes"
import { mainDemoClass, secondDemoClass } from "../demoSchool"
import { MINJUN_NOTES, NOTE_TEXTS } from "./noteContent"
import { createFractionPhoto } from "./observationMedia"
import { getSchoolDayTime } from "./schoolDays"

const TERM_SCHOOL_DAY_COUNT = 60
const NOTES_PER_DAY = 4
/** These students have no note in the latest 16 school days, so that the coverage table shows them. */
const UNCOVERED_STUDENT_IDS = ["daniel", "leo", "quinn", "ximena"]

function getCyclicItem<Item>(items: Item[], index: number): Item {
	const item = items[index % items.length]
	invariant(item !== undefined, "items is empty")
	return item
}

// The strides are coprime with the list lengths, which spreads students, subjects and texts evenly.
function buildTermNotes(nowMs: number): NoteFields[] {
	const studentIds = mainDemoClass.students.map(({ id }) => id).filter((id) => id !== "minjun")
	return range(TERM_SCHOOL_DAY_COUNT * NOTES_PER_DAY).flatMap((index) => {
		const schoolDayIndex = Math.floor(index / NOTES_PER_DAY)
		const studentId = getCyclicItem(studentIds, index * 11)
		if (schoolDayIndex <= 16 && UNCOVERED_STUDENT_IDS.includes(studentId)) return []
		const { area, praise, concerns } = getCyclicItem(NOTE_TEXTS, index)
		const isPraise = index % 7 >= 2
		const text = getCyclicItem(isPraise ? praise : concerns, Math.floor(index / NOTE_TEXTS.length))
		const time = getSchoolDayTime(nowMs, schoolDayIndex, 20 + (index % NOTES_PER_DAY) * 85)
		return { id: `note-${index}`, studentId, area, text, shared: isPraise && index % 4 !== 3, ...time }
	})
}

export async function seedDemoNotes(nowMs: number): Promise<void> {
	const { id: classId, teacher } = mainDemoClass
	const photoNoteId = "note-minjun-1"
	const photo = await seedAttachment(
		getNoteKey({ classId, noteId: photoNoteId }),
		teacher.id,
		await createFractionPhoto(),
	)
	const minjunNotes = MINJUN_NOTES.map(({ schoolDayIndex, ...fields }, index) => {
		const id = `note-minjun-${index}`
		return {
			...fields,
			...getSchoolDayTime(nowMs, schoolDayIndex),
			id,
			studentId: "minjun",
			photo: id === photoNoteId ? photo : null,
		}
	})
	await seedNotes(classId, [...minjunNotes, ...buildTermNotes(nowMs)])
	await seedNotes(secondDemoClass.id, [
		{
			id: "note-yuna-0",
			studentId: "yuna",
			area: "Reading",
			shared: true,
			text: "Sounded out “ship” and “chat” on her own, and beamed.",
			...getSchoolDayTime(nowMs, 1),
		},
		{
			id: "note-yuna-1",
			studentId: "yuna",
			area: "Math",
			shared: true,
			text: "Counts to 100 in tens, forwards and backwards.",
			...getSchoolDayTime(nowMs, 9),
		},
	])
}
