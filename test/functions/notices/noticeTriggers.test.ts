import { randomUUID } from "node:crypto"
import { seedStudent } from "../../../dev/seed/builders/classes"
import { seedNotice, seedNoticeReads } from "../../../dev/seed/builders/notices"
import { getClassCollection } from "../../../functions/src/admin"
import { handleNoticeReadWritten, handleNoticeWritten } from "../../../functions/src/notices"
import {
	createLinkedParent,
	createTeacher,
	createTestClass,
	readAll,
	readNotifications,
	readNotificationTitles,
} from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"
import { readClassFiles, seedNoticeFile } from "./noticeFixtures"

/** Applies `write` and awaits the handler in this process. The emulator delivers the same event again. */
async function runNoticeTrigger(classId, noticeId, write) {
	const noticeRef = getClassCollection(classId, "notices").doc(noticeId)
	const before = await noticeRef.get()
	await write(noticeRef)
	await handleNoticeWritten.run({
		data: { before, after: await noticeRef.get() },
		params: { classId, noticeId },
	})
}

async function runReadTrigger(classId, userId, version) {
	const readRef = getClassCollection(classId, "noticeReads").doc(`trip_${userId}`)
	await readRef.set({ noticeId: "trip", userId, version, readAt: new Date() })
	await handleNoticeReadWritten.run({ data: { after: await readRef.get() }, params: { classId } })
}

async function createClassWithNotice() {
	const fixture = await createTestClass()
	await runNoticeTrigger(fixture.classId, "trip", () =>
		seedNotice(fixture.classId, { id: "trip", title: "Museum trip" }),
	)
	return fixture
}

describe("handleNoticeWritten", () => {
	it("notifies a parent once of a new notice, and not the teacher", async () => {
		const { classId, teacher, parent } = await createClassWithNotice()

		expect(await readNotifications(parent)).toMatchObject([
			{ title: "New notice · Class 3-2", body: "Museum trip", path: `/classes/${classId}/notices/trip` },
		])
		expect(await readNotificationTitles(teacher)).not.toContain("New notice · Class 3-2")
	})

	it.each([
		[{ title: "Zoo trip", version: 2 }, ["New notice · Class 3-2", "Notice updated · Class 3-2"]],
		[{ title: "Zoo trip" }, ["New notice · Class 3-2"]],
	])("after the edit %j, has sent %j", async (changes, expectedTitles) => {
		const { classId, parent } = await createClassWithNotice()

		await runNoticeTrigger(classId, "trip", (noticeRef) => noticeRef.update(changes))

		expect(await readNotificationTitles(parent)).toEqual(expectedTitles)
	})

	it("deletes a detached file, unless it belongs to another item", async () => {
		const { classId } = await createTestClass()
		const kept = await seedNoticeFile(classId, "trip", "Kept.pdf")
		const detached = await seedNoticeFile(classId, "trip", "Detached.pdf")
		const foreign = await seedNoticeFile(classId, "other", "Foreign.pdf")
		await seedNotice(classId, { id: "trip", attachments: [kept, detached, foreign] })

		await runNoticeTrigger(classId, "trip", (noticeRef) => noticeRef.update({ attachments: [kept] }))

		expect((await readClassFiles(classId)).map((file) => file.name).sort()).toEqual([
			"Foreign.pdf",
			"Kept.pdf",
		])
	})

	it("deletes the reads, summary and files of a deleted notice only", async () => {
		const { classId, parent } = await createTestClass()
		for (const id of ["trip", "other"]) {
			await seedNotice(classId, { id, attachments: [await seedNoticeFile(classId, id, `${id}.pdf`)] })
			await seedNoticeReads(classId, id, [parent.id])
		}

		await runNoticeTrigger(classId, "trip", (noticeRef) => noticeRef.delete())

		expect(await readAll(getClassCollection(classId, "noticeReads"))).toMatchObject([{ noticeId: "other" }])
		expect(await readAll(getClassCollection(classId, "noticeReadSummaries"))).toMatchObject([{ id: "other" }])
		expect(await readClassFiles(classId)).toMatchObject([{ name: "other.pdf" }])
	})
})

describe("handleNoticeReadWritten", () => {
	it("ignores a late event for a read that was purged", async () => {
		const { classId } = await createClassWithNotice()
		const ref = getClassCollection(classId, "noticeReads").doc("trip_purged")
		const after = {
			id: ref.id,
			ref,
			exists: true,
			data: () => ({ noticeId: "trip", userId: "purged", version: 1, readAt: 1 }),
		}

		await handleNoticeReadWritten.run({ data: { after }, params: { classId } })

		expect(await readAll(getClassCollection(classId, "noticeReadSummaries"))).toEqual([])
	})

	it("counts only the reads of the current version", async () => {
		const { classId } = await createClassWithNotice()
		await runReadTrigger(classId, "early", 1)
		await getClassCollection(classId, "notices").doc("trip").update({ version: 2 })

		await runReadTrigger(classId, "current", 2)
		await runReadTrigger(classId, "late", 1)

		expect(await readAll(getClassCollection(classId, "noticeReadSummaries"))).toEqual([
			{ id: "trip", version: 2, readerIds: ["current"] },
		])
	})
})

describe("sendNoticeReminder", () => {
	it("reminds only the family that has not read, once when retried", async () => {
		const { classId, teacher, parent } = await createClassWithNotice()
		const classmate = await seedStudent(classId, { name: "Ben", number: 2 })
		const reader = await createLinkedParent(classId, classmate.id)
		await seedNoticeReads(classId, "trip", [reader.id])
		const input = { classId, noticeId: "trip", reminderId: randomUUID() }

		await invokeCallable(teacher, "sendNoticeReminder", input)
		const result = await invokeCallable(teacher, "sendNoticeReminder", input)

		expect(result).toEqual({ recipientCount: 1 })
		expect(await readNotificationTitles(parent)).toEqual([
			"New notice · Class 3-2",
			"Please read · Class 3-2",
		])
		expect(await readNotificationTitles(reader)).not.toContain("Please read · Class 3-2")
	})

	it("rejects a parent of the class and another teacher", async () => {
		const { classId, parent } = await createClassWithNotice()
		const input = { classId, noticeId: "trip", reminderId: randomUUID() }

		await expectFailure(invokeCallable(parent, "sendNoticeReminder", input), "permission-denied")
		await expectFailure(
			invokeCallable(await createTeacher(), "sendNoticeReminder", input),
			"permission-denied",
		)
	})
})
