import { seedClass } from "../../../dev/seed/builders/classes"
import { seedNotice, seedNoticeDraft } from "../../../dev/seed/builders/notices"
import { DAY_MS, MINUTE_MS } from "../../../domain/time"
import { getClassCollection } from "../../../functions/src/admin"
import { readFileContent } from "../../../functions/src/media/fileContent"
import { publishDueNotices } from "../../../functions/src/notices/publishNoticeDraft"
import {
	createTeacher,
	createTestClass,
	markClassArchived,
	readAll,
	readNotificationTitles,
} from "../../support/fixtures"
import { waitUntil } from "../../support/waitUntil"
import { readClassFiles, seedNoticeFile } from "./noticeFixtures"

function seedDueDraft(classId, fields = {}) {
	return seedNoticeDraft(classId, {
		id: "trip",
		title: "Museum trip",
		scheduledAt: Date.now() - MINUTE_MS,
		...fields,
	})
}

function readNotices(classId) {
	return readAll(getClassCollection(classId, "notices"))
}

function readDrafts(classId) {
	return readAll(getClassCollection(classId, "noticeDrafts"))
}

describe("publishDueNotices", () => {
	it("publishes and notifies once when run twice", async () => {
		const { classId, parent } = await createTestClass()
		await seedDueDraft(classId)

		await publishDueNotices(Date.now())
		const notices = await readNotices(classId)
		await publishDueNotices(Date.now())

		expect(notices).toMatchObject([{ id: "trip", title: "Museum trip", version: 1 }])
		expect(await readNotices(classId)).toEqual(notices)
		expect(await readDrafts(classId)).toEqual([])
		await waitUntil(async () =>
			expect(await readNotificationTitles(parent)).toEqual(["New notice · Class 3-2"]),
		)
	})

	it("leaves unscheduled drafts and those scheduled for later", async () => {
		const { classId } = await createTestClass()
		await seedNoticeDraft(classId)
		await seedNoticeDraft(classId, { scheduledAt: Date.now() + DAY_MS })

		await publishDueNotices(Date.now())

		expect(await readNotices(classId)).toEqual([])
	})

	it("gives another class of the teacher a copy with its own files", async () => {
		const { classId, teacher } = await createTestClass()
		const otherClassId = await seedClass(teacher, { name: "4-1" })
		await seedDueDraft(classId, {
			attachments: [await seedNoticeFile(classId, "trip", "Plan.pdf")],
			otherClassIds: [otherClassId],
		})

		await publishDueNotices(Date.now())

		const [copiedFile] = await readClassFiles(otherClassId)
		expect(await readNotices(otherClassId)).toMatchObject([
			{ title: "Museum trip", attachments: [{ fileId: copiedFile.id }] },
		])
		expect(String(await readFileContent(copiedFile))).toBe("content of Plan.pdf")
	})

	it("skips another teacher's class and an archived class", async () => {
		const { classId, teacher } = await createTestClass()
		const otherClassIds = [
			await seedClass(await createTeacher()),
			await seedClass(teacher, { archived: true }),
		]
		await seedDueDraft(classId, { otherClassIds })

		await publishDueNotices(Date.now())

		expect(await readNotices(classId)).toHaveLength(1)
		expect(await Promise.all(otherClassIds.map(readNotices))).toEqual([[], []])
	})

	it("unschedules a draft of an archived class", async () => {
		const { classId } = await createTestClass()
		await markClassArchived(classId)
		await seedDueDraft(classId)

		await publishDueNotices(Date.now())

		expect(await readNotices(classId)).toEqual([])
		expect(await readDrafts(classId)).toMatchObject([{ scheduledAt: null }])
	})

	it("copies no file of another item, and notifies the teacher that the notice was not published", async () => {
		const { classId, teacher } = await createTestClass()
		const otherClassId = await seedClass(teacher)
		const foreignFile = await seedNoticeFile(await seedClass(await createTeacher()), "private", "Private.pdf")
		await seedDueDraft(classId, { attachments: [foreignFile], otherClassIds: [otherClassId] })

		await publishDueNotices(Date.now())

		expect(await readClassFiles(otherClassId)).toEqual([])
		expect(await readNotificationTitles(teacher)).toContain("Notice not published · Class 3-2")
	})
})

describe("draft cleanup", () => {
	it("deletes the files of a deleted draft", async () => {
		const { classId } = await createTestClass()
		await seedNoticeDraft(classId, {
			id: "trip",
			attachments: [await seedNoticeFile(classId, "trip", "Plan.pdf")],
		})

		await getClassCollection(classId, "noticeDrafts").doc("trip").delete()

		await waitUntil(async () => expect(await readClassFiles(classId)).toEqual([]))
	})

	it("deletes a published draft and keeps the files that its notice uses", async () => {
		const { classId } = await createTestClass()
		const kept = await seedNoticeFile(classId, "trip", "Kept.pdf")
		await seedNoticeDraft(classId, {
			id: "trip",
			attachments: [kept, await seedNoticeFile(classId, "trip", "Detached.pdf")],
		})

		await seedNotice(classId, { id: "trip", attachments: [kept] })

		await waitUntil(async () => expect(await readClassFiles(classId)).toMatchObject([{ name: "Kept.pdf" }]))
		expect(await readDrafts(classId)).toEqual([])
	})
})
