import fc from "fast-check"
import { z } from "zod"
import { AppError } from "../../domain/failures"
import { selectOutboxItems } from "../../store/outboxSlice"
import { createDevice, startServices } from "../support/device/testDevice"
import { waitUntil } from "../support/waitUntil"

function createLocalDevice() {
	return createDevice({ id: "u1", role: "teacher" })
}

/** A write whose `send` appends the payload's text to `sentTexts`, after `beforeSend` resolves. */
function createRecordingWrite(beforeSend = async (_text) => {}, overrides = {}) {
	const sentTexts = []
	async function sendText(_context, { text }) {
		await beforeSend(text)
		sentTexts.push(text)
	}
	return {
		kind: "text",
		partition: "text",
		schema: z.object({ classId: z.string(), text: z.string() }),
		send: sendText,
		sentTexts,
		...overrides,
	}
}

async function enqueueTexts(outbox, write, texts) {
	for (const text of texts) await outbox.enqueueWrite(write, text, { classId: "c1", text })
}

function getStatuses(store) {
	return selectOutboxItems(store.getState()).map((item) => item.status)
}

it("sends items queued offline after a restart, in order", async () => {
	const device = createLocalDevice()
	const write = createRecordingWrite()
	device.connectivity.setIsOnline(false)
	const { outbox, stopServices } = startServices(device, [write])
	await enqueueTexts(outbox, write, ["c", "a", "b"])
	stopServices()

	startServices(device, [write])
	device.connectivity.setIsOnline(true)

	await waitUntil(() => expect(write.sentTexts).toEqual(["c", "a", "b"]))
})

it("keeps a rejected item and sends the next", async () => {
	const write = createRecordingWrite(async (text) => {
		if (text === "a") throw new AppError("permission-denied", "rejected")
	})
	const { outbox, store } = startServices(createLocalDevice(), [write])

	await enqueueTexts(outbox, write, ["a", "b"])

	await waitUntil(() => expect(getStatuses(store)).toEqual(["failed", "sent"]))
})

it("sends a rejected item on retry", async () => {
	const write = createRecordingWrite(
		jest.fn().mockRejectedValueOnce(new AppError("permission-denied", "rejected")),
	)
	const { outbox, store } = startServices(createLocalDevice(), [write])
	await enqueueTexts(outbox, write, ["a"])
	await waitUntil(() => expect(getStatuses(store)).toEqual(["failed"]))

	await outbox.retryItem("a")

	await waitUntil(() => expect(write.sentTexts).toEqual(["a"]))
})

it("does not send a discarded item", async () => {
	const device = createLocalDevice()
	const write = createRecordingWrite()
	device.connectivity.setIsOnline(false)
	const { outbox } = startServices(device, [write])
	await enqueueTexts(outbox, write, ["a", "b"])

	await outbox.discardItem("a")
	device.connectivity.setIsOnline(true)

	await waitUntil(() => expect(write.sentTexts).toEqual(["b"]))
})

describe("with a second tab on the same storage", () => {
	/** Both tabs hold item "a". The second one's upload of it waits for `secondUpload` to be settled. */
	async function openTwoTabs() {
		const device = createLocalDevice()
		const firstWrite = createRecordingWrite(undefined, { upload: () => new Promise(() => {}) })
		const firstTab = startServices(device, [firstWrite])
		await enqueueTexts(firstTab.outbox, firstWrite, ["a"])
		const secondUpload = {}
		const upload = () => new Promise((resolve, reject) => Object.assign(secondUpload, { resolve, reject }))
		const secondWrite = createRecordingWrite(undefined, { upload })
		const secondTab = startServices(device, [secondWrite])
		await waitUntil(() => expect(getStatuses(secondTab.store)).toEqual(["queued"]))
		return { firstTab, secondTab, secondUpload, sentTexts: secondWrite.sentTexts }
	}

	it("does not send an item that the other tab discarded", async () => {
		const { firstTab, secondTab, secondUpload, sentTexts } = await openTwoTabs()

		await firstTab.outbox.discardItem("a")
		secondUpload.resolve()

		await waitUntil(() => expect(getStatuses(secondTab.store)).not.toEqual(["queued"]))
		expect(sentTexts).toEqual([])
	})

	it("does not fail an item whose file the other tab released", async () => {
		const { firstTab, secondTab, secondUpload } = await openTwoTabs()

		await firstTab.outbox.discardItem("a")
		secondUpload.reject(new AppError("file-missing", "staged file is missing"))

		await waitUntil(() => expect(getStatuses(secondTab.store)).not.toEqual(["queued"]))
		expect(getStatuses(secondTab.store)).toEqual([])
	})
})

it("shows nothing as queued when storage is full", async () => {
	const device = createLocalDevice()
	const write = createRecordingWrite()
	const { outbox, store } = startServices(device, [write])
	device.storage.isFull = true

	await expect(enqueueTexts(outbox, write, ["a"])).rejects.toMatchObject({
		details: { reason: "storage-full" },
	})

	expect(getStatuses(store)).toEqual([])
})

it("sends one partition while another is uploading", async () => {
	const videoWrite = createRecordingWrite(undefined, {
		kind: "video",
		partition: "video",
		upload: () => new Promise(() => {}),
	})
	const textWrite = createRecordingWrite()
	const { outbox } = startServices(createLocalDevice(), [videoWrite, textWrite])

	await enqueueTexts(outbox, videoWrite, ["a"])
	await enqueueTexts(outbox, textWrite, ["b"])

	await waitUntil(() => expect(textWrite.sentTexts).toEqual(["b"]))
})

it("starts no more items than the partition's concurrency", async () => {
	const upload = jest.fn(() => new Promise(() => {}))
	const write = createRecordingWrite(undefined, { concurrency: 3, upload })
	const { outbox } = startServices(createLocalDevice(), [write])

	await enqueueTexts(outbox, write, ["a", "b", "c", "d", "e"])

	expect(upload).toHaveBeenCalledTimes(3)
})

it("keeps every item, in order, through any sequence of failures, disconnects and restarts", async () => {
	const steps = fc.array(fc.constantFrom("enqueue", "enqueue", "toggleServer", "toggleNetwork", "restart"), {
		maxLength: 30,
	})
	const property = fc.asyncProperty(steps, async (sequence) => {
		const device = createLocalDevice()
		const state = { isServerUp: true, isOnline: true }
		const write = createRecordingWrite(async () => {
			if (!state.isServerUp) throw new AppError("unavailable", "the server is down")
		})
		let services = startServices(device, [write])
		const expectedTexts = []
		const actions = {
			enqueue() {
				expectedTexts.push(`item-${expectedTexts.length}`)
				return enqueueTexts(services.outbox, write, expectedTexts.slice(-1))
			},
			toggleServer: () => (state.isServerUp = !state.isServerUp),
			toggleNetwork: () => device.connectivity.setIsOnline((state.isOnline = !state.isOnline)),
			restart() {
				services.stopServices()
				services = startServices(device, [write])
			},
		}
		for (const step of sequence) {
			await actions[step]()
			await new Promise(setImmediate)
		}

		state.isServerUp = true
		services.stopServices()
		device.connectivity.setIsOnline(true)
		actions.restart()

		await waitUntil(() => expect(write.sentTexts).toEqual(expectedTexts))
	})
	await fc.assert(property, { seed: 20270107, numRuns: 40 })
})
