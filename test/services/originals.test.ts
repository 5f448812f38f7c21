import { endSession } from "../../services/auth/session"
import { deleteOriginals, readOriginals, saveOriginals } from "../../services/media/originals"
import { stageOriginals } from "../../services/media/stageOriginals"
import { createDevice, restartDevice, startServices } from "../support/device/testDevice"
import { waitUntil } from "../support/waitUntil"

jest.mock("../../helpers/logError")

const TARGET = { kind: "draft", name: "notice/c1/new" }

let device, deliverAttachment

beforeEach(() => {
	device = createDevice({ id: "u1", role: "teacher" })
	device.mediaProcessor.resizePhoto = jest.fn(async () => addCompressedFile())
	deliverAttachment = jest.fn(async () => true)
})

function addCompressedFile() {
	return device.deviceFiles.addTemporaryFile({ mime: "image/jpeg" }, "compressed")
}

function savePhotos(...names) {
	const files = names.map((name) => device.mediaPicker.selectFile({ name, content: "with GPS data" }))
	return saveOriginals(device, TARGET, files)
}

async function runStaging() {
	return stageOriginals(device, await readOriginals(device), deliverAttachment)
}

/** Resolves during the first compression, which continues when `finishCompression` is called. */
async function startStaging() {
	let staging
	const resolveResize = await new Promise((onStarted) => {
		device.mediaProcessor.resizePhoto.mockImplementationOnce(() => new Promise(onStarted))
		staging = runStaging()
	})
	return {
		finishCompression() {
			resolveResize(addCompressedFile())
			return staging
		},
	}
}

function listDeliveredNames() {
	return deliverAttachment.mock.calls.map(([attachment]) => attachment.name)
}

function readContents(area) {
	return device.deviceFiles.listUris(area).map((uri) => String(device.deviceFiles.getContent(uri)))
}

function listLocalData() {
	return [...device.storage.entries.keys(), ...readContents("originals"), ...readContents("uploads")]
}

it("keeps an uncompressed photo out of the uploads area", async () => {
	await savePhotos("A.jpg")

	await startStaging()

	expect([readContents("originals"), readContents("uploads")]).toEqual([["with GPS data"], []])
})

it("leaves only the compressed photo and its thumbnail", async () => {
	await savePhotos("A.jpg")

	await runStaging()

	await waitUntil(() => expect(listLocalData()).toEqual(["compressed", "compressed"]))
})

it("delivers each file once and in order from concurrent runs", async () => {
	await savePhotos("C.jpg", "A.jpg", "B.jpg")

	await Promise.all([runStaging(), runStaging()])

	expect(listDeliveredNames()).toEqual(["C.jpg", "A.jpg", "B.jpg"])
})

it("drops a photo whose compression ended the app three times, and continues", async () => {
	await savePhotos("Crash.jpg", "A.jpg")
	for (let crashCount = 0; crashCount < 3; crashCount++) {
		await startStaging()
		await restartDevice(device)
	}

	expect(await runStaging()).toEqual([{ reason: "file-interrupted", subject: "Crash.jpg" }])
	expect(listDeliveredNames()).toEqual(["A.jpg"])
})

it("compresses the picker's file when the original cannot be stored", async () => {
	jest.spyOn(device.deviceFiles, "moveFile").mockRejectedValueOnce(new Error("QuotaExceededError"))
	await savePhotos("A.jpg")

	await runStaging()

	expect(device.mediaProcessor.resizePhoto.mock.lastCall[0].uri).toMatch("memory://temporary/")
	expect(listDeliveredNames()).toEqual(["A.jpg"])
})

it("saves no file of a batch that fills the storage", async () => {
	jest.spyOn(device.storage, "setItem").mockImplementation(async (key, json) => {
		if (json.includes("B.jpg")) throw new Error("database or disk is full")
		device.storage.entries.set(key, json)
	})

	await expect(savePhotos("A.jpg", "B.jpg")).rejects.toMatchObject({ details: { reason: "storage-full" } })

	await waitUntil(() => expect(listLocalData()).toEqual([]))
})

it.each([
	["a discarded draft", () => deleteOriginals(device, TARGET)],
	["a sign-out", () => startServices(device).store.dispatch(endSession())],
])("leaves and reports nothing after %s during compression", async (_title, deleteWork) => {
	await savePhotos("A.jpg", "B.jpg")
	const { finishCompression } = await startStaging()

	await deleteWork()

	expect(await finishCompression()).toEqual([])
	expect([...listDeliveredNames(), ...listLocalData()]).toEqual([])
})
