import { uniqBy } from "es-toolkit"
import { getMembershipRef } from "../../../functions/src/admin"
import { syncClassThreads } from "../../../functions/src/chat/syncThreads"
import { demoAccounts } from "../../accounts/demoAccounts"
import { seedMessages, seedReadCursor, seedThread } from "../builders/chat"
import { seedClass, seedParentLink, seedStudents } from "../builders/classes"
import { seedCorrespondence } from "../builders/correspondence"
import { seedNotes } from "../builders/notes"
import { seedNotice, seedNoticeReads } from "../builders/notices"
import { seedPointAwards } from "../builders/points"
import { seedTermComment } from "../builders/reports"
import { DEMO_TIME_ZONE, getDemoInstant, mainDemoClass } from "../demoSchool"

const PAST_CLASS_ID = "class-2-1"

/** From today to the class's last day. */
const LAST_DAY_OFFSET = -200

const NOTE_BY_STUDENT_ID = {
	amara: "Finished her first chapter book and recommended it to the class.",
	ben: "Now sounds out long words before he asks for help.",
	hana: "Read the class story to our kindergarten buddies, with voices.",
	minjun: "Chose a harder book by himself and stayed with it all week.",
	olivia: "Predicts what comes next and points to the clue in the text.",
	wen: "Kept a reading log for every day of the spring term.",
}

const NOTICES = [
	{
		id: "thank-you",
		dayOffset: 0,
		title: "Thank you for a wonderful year",
		body: "The children took their art folders home today. Have a restful break, and keep reading together.",
	},
	{
		id: "library-returns",
		dayOffset: -9,
		title: "Library books come back this week",
		body: "Please check under beds and in bags. Every book is due before our picnic.",
	},
]

const { teacher, parent } = demoAccounts
const studentIds = Object.keys(NOTE_BY_STUDENT_ID)
const links = mainDemoClass.links.filter((link) => studentIds.includes(link.studentId))
const parentIds = links.map((link) => link.parent.id)

type GetInstant = (dayOffset: number, clockTime: string) => number

async function seedRoster(nowMs: number): Promise<void> {
	await seedClass(teacher, {
		id: PAST_CLASS_ID,
		name: "2-1",
		grade: 2,
		year: new Date(nowMs).getFullYear() - 1,
		timeZone: DEMO_TIME_ZONE,
		archived: true,
	})
	const students = mainDemoClass.students.filter(({ id }) => studentIds.includes(id))
	await seedStudents(
		PAST_CLASS_ID,
		students.map((student, index) => ({ ...student, number: index + 1 })),
	)
	await Promise.all(
		links.map(async (link) => {
			await seedParentLink(PAST_CLASS_ID, link.parent, link.studentId, link)
			await getMembershipRef(PAST_CLASS_ID, link.parent.id).update({ isClassArchived: true })
		}),
	)
}

async function seedChat(getInstant: GetInstant): Promise<void> {
	await syncClassThreads(PAST_CLASS_ID)
	const thread = await seedThread(PAST_CLASS_ID, {
		teacherId: teacher.id,
		parentId: parent.id,
		studentId: "minjun",
	})
	for (const { id } of [teacher, parent]) await seedReadCursor(thread, id, getInstant(0, "17:00"))
	await seedMessages(thread, [
		{
			senderId: parent.id,
			text: "Thank you for this year. Minjun loved it.",
			sentAt: getInstant(0, "16:10"),
		},
		{
			senderId: teacher.id,
			text: "He was a joy to teach. See you in third grade!",
			sentAt: getInstant(0, "16:35"),
		},
	])
}

async function seedReports(getInstant: GetInstant): Promise<void> {
	await seedNotes(
		PAST_CLASS_ID,
		Object.entries(NOTE_BY_STUDENT_ID).map(([studentId, text]) => ({
			id: `reading-${studentId}`,
			studentId,
			text,
			shared: true,
			createdAt: getInstant(-14, "11:20"),
		})),
	)
	await seedPointAwards(PAST_CLASS_ID, [
		{ awardId: "tidy-up", studentIds, amount: 2, shared: true, awardedAt: getInstant(-1, "14:00") },
	])
	await seedTermComment(PAST_CLASS_ID, {
		studentId: "minjun",
		text: "Minjun ends second grade as a keen reader and a kind friend.",
		shared: true,
		editedAt: getInstant(-2, "16:00"),
	})
}

/** Ms. Park's archived class of last year. */
export async function seedDemoPastClass(nowMs: number): Promise<void> {
	const getInstant: GetInstant = (dayOffset, clockTime) =>
		getDemoInstant(nowMs, LAST_DAY_OFFSET + dayOffset, clockTime)
	await seedRoster(nowMs)
	await Promise.all([
		...NOTICES.map(async ({ dayOffset, ...notice }) => {
			await seedNotice(PAST_CLASS_ID, { ...notice, publishedAt: getInstant(dayOffset, "15:10") })
			await seedNoticeReads(PAST_CLASS_ID, notice.id, parentIds)
		}),
		seedCorrespondence(
			PAST_CLASS_ID,
			{
				id: "picnic",
				title: "End-of-year picnic",
				status: "closed",
				signatureRequired: true,
				dueAt: getInstant(-7, "18:00"),
			},
			uniqBy(links, (link) => link.studentId).map((link) => ({
				studentId: link.studentId,
				author: link.parent,
				relation: link.relation,
				values: ["Yes"],
				submittedAt: getInstant(-8, "19:30"),
			})),
		),
		seedChat(getInstant),
		seedReports(getInstant),
	])
}
