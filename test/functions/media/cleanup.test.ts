import { randomUUID } from "node:crypto"
import { seedAttachment } from "../../../dev/seed/builders/media"
import { seedNotice } from "../../../dev/seed/builders/notices"
import { DAY_MS } from "../../../domain/time"
import { deleteAbandonedUploads } from "../../../functions/src/media/abandonedUploads"
import { deleteDetachedFiles, mediaFiles } from "../../../functions/src/media/mediaFiles"
import { createTestClass, readAll } from "../../support/fixtures"
import { expectFailure, invokeCallable } from "../../support/invokeCallable"

async function createUploadFixture({ ageDays = 0, isAttached = false } = {}) {
	const fixture = await createTestClass()
	const item = { classId: fixture.classId, itemCollection: "notices", itemId: randomUUID() }
	const attachment = await seedAttachment(item, fixture.teacher.id, {
		kind: "document",
		name: "Plan.txt",
		mime: "text/plain",
		content: Buffer.from("plan"),
	})
	if (isAttached) await seedNotice(fixture.classId, { id: item.itemId, attachments: [attachment] })
	await mediaFiles.doc(attachment.fileId).update({ createdAt: new Date(Date.now() - ageDays * DAY_MS) })
	return { ...fixture, item, fileId: attachment.fileId }
}

async function countChunks(fileId) {
	return (await readAll(mediaFiles.doc(fileId).collection("chunks"))).length
}

describe("deleteAbandonedUploads", () => {
	it.each([
		[0, { ageDays: 8, isAttached: false }],
		[1, { ageDays: 8, isAttached: true }],
		[1, { ageDays: 6, isAttached: false }],
	])("leaves %i chunks of an upload with %j", async (expectedCount, upload) => {
		const { fileId } = await createUploadFixture(upload)

		await deleteAbandonedUploads(Date.now())

		expect(await countChunks(fileId)).toBe(expectedCount)
	})
})

describe("removeMediaFile", () => {
	it("deletes the uploader's unattached file", async () => {
		const { teacher, fileId } = await createUploadFixture()

		await invokeCallable(teacher, "removeMediaFile", { fileId })

		expect(await countChunks(fileId)).toBe(0)
	})

	it("rejects a parent of the class", async () => {
		const { parent, fileId } = await createUploadFixture()

		await expectFailure(invokeCallable(parent, "removeMediaFile", { fileId }), "permission-denied")
	})

	it("rejects a file that its item uses", async () => {
		const { teacher, fileId } = await createUploadFixture({ isAttached: true })

		await expectFailure(invokeCallable(teacher, "removeMediaFile", { fileId }), "permission-denied")
	})
})

it("keeps a detached file that names another item", async () => {
	const { item, fileId } = await createUploadFixture()

	await deleteDetachedFiles({ ...item, itemId: randomUUID() }, [fileId])

	expect(await countChunks(fileId)).toBe(1)
})
