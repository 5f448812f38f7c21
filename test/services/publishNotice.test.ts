import { randomUUID } from "node:crypto"
import { getClassCollection } from "../../functions/src/admin"
import { publishNotice, updateNotice } from "../../services/notices/noticeOperations"
import { createSignedInDevice } from "../support/device/testDevice"
import { createTestClass, readAll } from "../support/fixtures"

let device, scope

function buildInput(title) {
	return { ...scope, content: { title, body: "", attachments: [] } }
}

function readNotices() {
	return readAll(getClassCollection(scope.classId, "notices"))
}

beforeEach(async () => {
	const { classId, teacher } = await createTestClass()
	device = await createSignedInDevice(teacher)
	scope = { classId, noticeId: randomUUID() }
	await publishNotice(device, buildInput("Original"))
})

it("keeps the text of the last retry of a committed publication", async () => {
	await Promise.all(["Original", "Corrected"].map((title) => publishNotice(device, buildInput(title))))

	expect(await readNotices()).toMatchObject([{ title: "Corrected" }])
})

it("keeps an edit that is queued behind a repeated publication", async () => {
	await Promise.all([
		publishNotice(device, buildInput("Original")),
		updateNotice(device, { ...buildInput("Edited"), nextVersion: null }),
	])

	expect(await readNotices()).toMatchObject([{ title: "Edited" }])
})
