import { buildAwardRequest } from "../../dev/seed/builders/points"
import { seedAttachment } from "../../dev/seed/builders/media"
import { toFailure } from "../../domain/failures"
import { HOUR_MS } from "../../domain/time"
import { messagesSubscription } from "../../services/chat/chatSubscriptions"
import { sendMessageWrite } from "../../services/chat/outboxWrites"
import { stageAttachment } from "../../services/media/attachments"
import { awardPointsWrite } from "../../services/points/outboxWrites"
import { selectOutboxItems } from "../../store/outboxSlice"
import { createSignedInDevice, startServices } from "../support/device/testDevice"
import { expectFailure } from "../support/invokeCallable"
import { createTestThread, readMessageTexts } from "../support/threadFixtures"
import { waitUntil } from "../support/waitUntil"

jest.mock("../../helpers/logError")

let fixture, device, services

/** The teacher's phone starts each test offline. */
beforeEach(async () => {
	fixture = await createTestThread()
	device = await createSignedInDevice(fixture.teacher)
	device.connectivity.setIsOnline(false)
	services = startServices(device)
})

afterEach(() => {
	Object.assign(globalThis, globalThis.nodeNetworking)
	jest.useRealTimers()
})

function enqueueMessage(text, fields) {
	const message = { ...fixture.scope, messageId: text, text, photo: null, ...fields }
	return services.outbox.enqueueWrite(sendMessageWrite, text, message)
}

function waitForOutbox(expectedItems) {
	return waitUntil(() => expect(selectOutboxItems(services.store.getState())).toMatchObject(expectedItems))
}

function restartOnline() {
	services.stopServices()
	device.connectivity.setIsOnline(true)
	services = startServices(device)
}

function dropRequests(urlPart) {
	globalThis.fetch = (url, options) =>
		url.includes(urlPart)
			? Promise.reject(new TypeError("Network request failed"))
			: globalThis.nodeNetworking.fetch(url, options)
}

describe("storage", () => {
	it.each([
		["truncated JSON", (json) => json.slice(0, 40)],
		["an unknown kind", (json) => json.replace("sendMessage", "sendSticker")],
		["an invalid payload", (json) => json.replace("threadId", "thread")],
	])("skips an outbox entry with %s and sends the next", async (_title, corruptEntry) => {
		await enqueueMessage("First")
		await enqueueMessage("Second")
		const key = `user/${device.userId}/outbox/First`
		await device.storage.setItem(key, corruptEntry(await device.storage.getItem(key)))

		restartOnline()

		await waitForOutbox([{ id: "Second", status: "sent" }])
	})

	it("replaces a corrupt cache entry with the server's result", async () => {
		const parameters = { ...fixture.scope, limitCount: 30 }
		const key = `cache/${device.userId}/messages/${JSON.stringify(parameters)}`
		await device.storage.setItem(key, '[{"truncated')
		device.connectivity.setIsOnline(true)

		services.openSubscription(messagesSubscription, parameters)

		await waitUntil(async () => expect(await device.storage.getItem(key)).toBe("[]"))
	})

	it("shows the server's result while storage is full", async () => {
		device.storage.isFull = true
		device.connectivity.setIsOnline(true)

		const getEntry = services.openSubscription(messagesSubscription, { ...fixture.scope, limitCount: 30 })

		await waitUntil(() => expect(getEntry()).toMatchObject({ data: [], isLive: true, failure: null }))
	})

	it("restores the outbox after a failed read", async () => {
		await enqueueMessage("First")
		jest.spyOn(device.storage, "getAllKeys").mockRejectedValueOnce(new Error("database is locked"))
		restartOnline()

		await waitUntil(() => enqueueMessage("Second"))

		await waitUntil(async () => expect(await readMessageTexts(fixture.scope)).toEqual(["First", "Second"]))
	})

	it("shows a rejection and sends the next item while storage is full", async () => {
		await enqueueMessage("First", { threadId: "missing" })
		await enqueueMessage("Second")
		device.storage.isFull = true

		device.connectivity.setIsOnline(true)

		await waitForOutbox([{ status: "failed" }, { status: "sent" }])
	})

	it("sends the next item when an acknowledged one cannot be removed", async () => {
		await enqueueMessage("First")
		await enqueueMessage("Second")
		jest.spyOn(device.storage, "removeItem").mockRejectedValue(new Error("database or disk is full"))

		device.connectivity.setIsOnline(true)

		await waitForOutbox([{ status: "sent" }, { status: "sent" }])
	})

	it("names full storage as the cause of a failed download", async () => {
		const item = { classId: fixture.classId, itemCollection: "notices", itemId: "notice" }
		const content = {
			kind: "document",
			name: "Plan.pdf",
			mime: "application/pdf",
			content: Buffer.from("Bus"),
		}
		const { fileId } = await seedAttachment(item, device.userId, content)
		jest.spyOn(device.deviceFiles, "storeFile").mockImplementation(() => {
			throw new Error("ENOSPC")
		})

		await expectFailure(device.mediaStore.getUrl(fileId), "storage-full")
	})
})

describe("attachments", () => {
	it.each([
		["file-missing", (key) => device.deviceFiles.deleteFile(key)],
		["file-empty", (key) => device.deviceFiles.storeFile(key, {}, Buffer.alloc(0))],
	])("fails a queued photo with %s and sends the next message", async (reason, damageFile) => {
		const photo = await stageAttachment(device, device.mediaPicker.selectFile())
		await enqueueMessage("First", { text: "", photo })
		await enqueueMessage("Second")
		await damageFile({ area: "uploads", id: photo.fileId })

		device.connectivity.setIsOnline(true)

		await waitForOutbox([{ status: "failed", failure: { reason, subject: "Photo.jpg" } }, { status: "sent" }])
	})

	it("names a picked document that no longer exists", async () => {
		const file = device.mediaPicker.selectFile({ kind: "document", name: "Plan.pdf" })
		device.deviceFiles.files.delete(file.uri)

		const failure = await stageAttachment(device, file).catch(toFailure)

		expect(failure).toEqual({ reason: "file-missing", subject: "Plan.pdf" })
	})
})

describe("an unreachable server", () => {
	const UNREACHABLE_ITEM = { status: "queued", failure: { reason: "unavailable" } }

	async function failTwoMessages() {
		await enqueueMessage("First")
		await enqueueMessage("Second")
		dropRequests("documents:commit")
		device.connectivity.setIsOnline(true)
		await waitForOutbox([UNREACHABLE_ITEM, {}])
	}

	it("is reported on an item that waits behind the failed one", async () => {
		await failTwoMessages()

		await waitForOutbox([UNREACHABLE_ITEM, UNREACHABLE_ITEM])
	})

	it("is no longer reported while the user's retry is pending", async () => {
		await failTwoMessages()
		globalThis.fetch = () => new Promise(() => {})

		await services.outbox.retryItem("Second")

		await waitForOutbox([{ failure: null }, { failure: null }])
	})

	it("is the reported cause when an expired token cannot be refreshed", async () => {
		const award = buildAwardRequest(fixture.classId, { studentIds: [fixture.student.id] })
		dropRequests("securetoken")
		jest.useFakeTimers({ now: Date.now() + 2 * HOUR_MS, advanceTimers: true })

		expect(await awardPointsWrite.send(device, award).catch(toFailure)).toEqual({ reason: "unavailable" })
	})
})
