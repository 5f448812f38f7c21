import { mergePinnedNotices } from "../../domain/notices/notice"
import {
	countUnreadNotices,
	findReminderRecipientIds,
	splitStudentsByRead,
} from "../../domain/notices/noticeRead"

const STUDENTS = ["minjun", "taiwo", "kehinde", "leo"].map((id) => ({ id }))
const LINKS = [
	{ parentId: "mother", studentId: "minjun", status: "confirmed" },
	{ parentId: "father", studentId: "minjun", status: "confirmed" },
	{ parentId: "unconfirmed", studentId: "minjun", status: "unconfirmed" },
	{ parentId: "twinsParent", studentId: "taiwo", status: "confirmed" },
	{ parentId: "twinsParent", studentId: "kehinde", status: "confirmed" },
]

it.each([
	[[], []],
	[["mother", "father"], ["minjun"]],
	[["twinsParent"], ["taiwo", "kehinde"]],
	[["mother", "unlinked"], ["minjun"]],
])("maps the readers %j to the students %j", (readerIds, expectedIds) => {
	const { readStudents } = splitStudentsByRead(STUDENTS, LINKS, readerIds)

	expect(readStudents.map((student) => student.id)).toEqual(expectedIds)
})

it.each([
	[[], ["mother", "father", "unconfirmed", "twinsParent"]],
	[["mother"], ["twinsParent"]],
	[
		["unconfirmed", "twinsParent"],
		["mother", "father"],
	],
	[["father", "twinsParent"], []],
])("with the readers %j, reminds %j", (readerIds, expectedIds) => {
	expect(findReminderRecipientIds(STUDENTS, LINKS, readerIds)).toEqual(expectedIds)
})

it("counts a notice as unread when it has no read or a read of an earlier version", () => {
	const notices = [
		{ id: "read", version: 1 },
		{ id: "edited", version: 2 },
		{ id: "new", version: 1 },
	]
	const reads = [
		{ noticeId: "read", version: 1 },
		{ noticeId: "edited", version: 1 },
	]

	expect(countUnreadNotices(notices, reads)).toBe(2)
})

it("lists each pinned notice once, before the others", () => {
	const newest = { id: "newest", isPinned: false, publishedAt: 3 }
	const pinned = { id: "pinned", isPinned: true, publishedAt: 2 }
	const oldPinned = { id: "oldPinned", isPinned: true, publishedAt: 1 }

	expect(mergePinnedNotices([newest, pinned], [oldPinned, pinned])).toEqual([pinned, oldPinned, newest])
})
