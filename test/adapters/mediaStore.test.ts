import { randomBytes, randomUUID } from "node:crypto"
import { FakeMediaStore } from "../../dev/fakes/fakeMediaStore"
import { CHUNK_SIZE_BYTES } from "../../domain/media/mediaFile"
import { mediaFiles } from "../../functions/src/media/mediaFiles"
import { THUMBNAIL_DESCRIPTION } from "../../services/media/mediaFiles"
import { createSignedInDevice } from "../support/device/testDevice"
import { createTestClass } from "../support/fixtures"

async function createUploadFixture(sizeBytes) {
	const { classId, teacher } = await createTestClass()
	const device = await createSignedInDevice(teacher)
	const content = randomBytes(sizeBytes)
	const localFile = device.deviceFiles.addTemporaryFile(
		{ name: "Plan.pdf", mime: "application/pdf" },
		content,
	)
	const file = {
		...localFile,
		id: randomUUID(),
		item: { classId, itemCollection: "notices", itemId: randomUUID() },
	}
	return { device, content, file }
}

/** Makes reads fail from chunk 3 on, until the returned spy is restored. */
function interruptAfterThreeChunks({ deviceFiles }) {
	const readBytes = deviceFiles.readBytes.bind(deviceFiles)
	return jest
		.spyOn(deviceFiles, "readBytes")
		.mockImplementation((uri, offset, length) =>
			offset >= 3 * CHUNK_SIZE_BYTES
				? Promise.reject(new Error("interrupted"))
				: readBytes(uri, offset, length),
		)
}

describe.each([
	["FirestoreMediaStore", (device) => device.mediaStore],
	["FakeMediaStore", (device) => new FakeMediaStore(device.deviceFiles)],
])("%s", (_name, createStore) => {
	it.each([1, CHUNK_SIZE_BYTES, 2 * CHUNK_SIZE_BYTES + 1])(
		"returns the %i bytes that were uploaded",
		async (sizeBytes) => {
			const { device, content, file } = await createUploadFixture(sizeBytes)
			const store = createStore(device)

			await store.upload(file, jest.fn())

			expect(device.deviceFiles.getContent(await store.getUrl(file.id)).equals(content)).toBe(true)
		},
	)

	it.each([CHUNK_SIZE_BYTES - 1, CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES + 1])(
		"returns all %i bytes when given a description",
		async (sizeBytes) => {
			const { device, content, file } = await createUploadFixture(sizeBytes)
			const store = createStore(device)
			await store.upload(file, jest.fn())

			const uri = await store.getUrl(file.id, THUMBNAIL_DESCRIPTION)

			expect(device.deviceFiles.getContent(uri).equals(content)).toBe(true)
		},
	)

	it("reports completion for a repeated upload", async () => {
		const { device, file } = await createUploadFixture(10)
		const store = createStore(device)
		await store.upload(file, jest.fn())
		const handleProgress = jest.fn()

		await store.upload(file, handleProgress)

		expect(handleProgress.mock.calls).toEqual([[1]])
	})

	it("has no URL for a removed file, also when it was downloaded", async () => {
		const { device, file } = await createUploadFixture(10)
		const store = createStore(device)
		await store.upload(file, jest.fn())
		await store.getUrl(file.id)

		await store.remove(file.id)

		await expect(store.getUrl(file.id)).rejects.toThrow()
	})
})

it("downloads a described one-chunk file in one request", async () => {
	const { device, file } = await createUploadFixture(10)
	await device.mediaStore.upload(file, jest.fn())
	const fetchSpy = jest.spyOn(globalThis, "fetch")

	await device.mediaStore.getUrl(file.id, THUMBNAIL_DESCRIPTION)

	expect(fetchSpy).toHaveBeenCalledTimes(1)
	fetchSpy.mockRestore()
})

it("reads a file that is not in the fake store from the seeded store", async () => {
	const { device, content, file } = await createUploadFixture(10)
	await device.mediaStore.upload(file, jest.fn())

	const uri = await new FakeMediaStore(device.deviceFiles, device.mediaStore).getUrl(file.id)

	expect(device.deviceFiles.getContent(uri).equals(content)).toBe(true)
})

describe("an interrupted Firestore upload", () => {
	it("resumes at the first incomplete window", async () => {
		const { device, content, file } = await createUploadFixture(4 * CHUNK_SIZE_BYTES)
		const interruption = interruptAfterThreeChunks(device)
		await expect(device.mediaStore.upload(file, jest.fn())).rejects.toThrow("interrupted")
		interruption.mockRestore()
		const handleProgress = jest.fn()

		await device.mediaStore.upload(file, handleProgress)

		expect(handleProgress.mock.calls).toEqual([[0.5], [1]])
		expect(device.deviceFiles.getContent(await device.mediaStore.getUrl(file.id)).equals(content)).toBe(true)
	})

	it("sends no chunk again when all are stored", async () => {
		const { device, file } = await createUploadFixture(10)
		await device.mediaStore.upload(file, jest.fn())
		await mediaFiles.doc(file.id).update({ isComplete: false })
		const readSpy = jest.spyOn(device.deviceFiles, "readBytes")

		await device.mediaStore.upload(file, jest.fn())

		expect(readSpy).not.toHaveBeenCalled()
		expect((await mediaFiles.doc(file.id).get()).get("isComplete")).toBe(true)
	})

	it("has no URL", async () => {
		const { device, file } = await createUploadFixture(4 * CHUNK_SIZE_BYTES)
		interruptAfterThreeChunks(device)
		await expect(device.mediaStore.upload(file, jest.fn())).rejects.toThrow("interrupted")

		await expect(device.mediaStore.getUrl(file.id)).rejects.toMatchObject({
			details: { reason: "not-found" },
		})
	})
})
