import { getRecordKey, recordKindSchema } from "../../../domain/records/classRecord"
import { seedAttachment, type AttachmentContent } from "../builders/media"
import { seedRecords, type RecordFields } from "../builders/records"
import { mainDemoClass } from "../demoSchool"
import {
	createBridgePhoto,
	createFractionPhoto,
	createMelodyRecording,
	createSeedlingPhoto,
	readRampVideo,
} from "./observationMedia"
import { getSchoolDayTime } from "./schoolDays"

interface DemoRecord extends RecordFields {
	id: string
	schoolDayIndex: number
	createFile?: () => Promise<AttachmentContent>
}

const ALL_STUDENT_IDS = mainDemoClass.students.map(({ id }) => id)

const RECORDS: DemoRecord[] = [
	{
		id: "paper-bridge",
		schoolDayIndex: 1,
		studentIds: ["chloe", "minjun", "taiwo"],
		shared: true,
		createFile: createBridgePhoto,
		text: "One sheet of paper, folded like a fan, held twelve coins. The class record!",
	},
	{
		id: "recorder-solo",
		schoolDayIndex: 1,
		studentIds: ["hana"],
		createFile: createMelodyRecording,
		text: "Hot Cross Buns on the recorder, first time without stopping.",
	},
	{
		id: "ramp-test",
		schoolDayIndex: 3,
		studentIds: ["amara", "farah", "leo", "minjun"],
		createFile: readRampVideo,
		text: "Ramp test with three books. They predicted 80 cm and measured 92.",
	},
	{
		id: "recess-dispute",
		schoolDayIndex: 4,
		studentIds: ["ben", "theo"],
		text: "Ben and Theo argued over the ball at recess. Both apologized, and they agreed to take turns in goal.",
	},
	{
		id: "recorder-practice",
		schoolDayIndex: 6,
		studentIds: ["minjun"],
		shared: true,
		createFile: createMelodyRecording,
		text: "Recorder practice. Listen to that steady beat.",
	},
	{
		id: "fraction-wall",
		schoolDayIndex: 9,
		studentIds: ["kehinde"],
		shared: true,
		createFile: createFractionPhoto,
		text: "A fraction wall, cut and ordered without help.",
	},
	{
		id: "book-drive",
		schoolDayIndex: 15,
		studentIds: ALL_STUDENT_IDS,
		shared: true,
		text: "The class collected 143 books for the children's hospital, and sorted them all by age.",
	},
	{
		id: "bean-plants",
		schoolDayIndex: 21,
		studentIds: ["elif", "isaac", "jiwoo", "minjun", "noah", "uma"],
		shared: true,
		createFile: createSeedlingPhoto,
		text: "Day 12 of the bean experiment. The one in the middle got the most light.",
	},
	{
		id: "library-helpers",
		schoolDayIndex: 27,
		studentIds: ["olivia", "wen", "zoe"],
		shared: true,
		text: "Gave up recess to put the class library back in order.",
	},
	{
		id: "board-squinting",
		schoolDayIndex: 33,
		studentIds: ["victor"],
		text: "Squints at the board from the back row. Moved to the front; mention an eye test at the consultation.",
	},
	{
		id: "assembly-speech",
		schoolDayIndex: 41,
		studentIds: ["priya"],
		shared: true,
		text: "Spoke in front of the whole school at assembly, clearly and without notes.",
	},
	{
		id: "reading-buddies",
		schoolDayIndex: 49,
		studentIds: ["daniel", "mateo", "seoyeon", "yusuf"],
		shared: true,
		text: "First visit to our reading buddies in first grade. Patient and kind throughout.",
	},
	{
		id: "class-promise",
		schoolDayIndex: 58,
		studentIds: ALL_STUDENT_IDS,
		shared: true,
		text: "We wrote our class promise together: listen, try, and look after each other.",
	},
]

export async function seedDemoRecords(nowMs: number): Promise<void> {
	const { id: classId, teacher } = mainDemoClass
	const records = RECORDS.map(
		async ({ schoolDayIndex, createFile, ...fields }, index): Promise<RecordFields> => {
			const record = { ...fields, ...getSchoolDayTime(nowMs, schoolDayIndex, 10 * index) }
			if (!createFile) return record
			const attachment = await seedAttachment(
				getRecordKey({ classId, recordId: record.id }),
				teacher.id,
				await createFile(),
			)
			return { ...record, attachment, kind: recordKindSchema.parse(attachment.kind) }
		},
	)
	await seedRecords(classId, await Promise.all(records))
}
