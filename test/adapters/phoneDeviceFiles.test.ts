import { phoneDeviceFiles } from "../../adapters/phone/deviceFiles"

const DESCRIPTION = { name: "Track.pcm", mime: "application/octet-stream" }

function startUpload(id) {
	const writer = phoneDeviceFiles.createWriter({ area: "uploads", id }, DESCRIPTION)
	writer.append(Uint8Array.of(1, 2))
	return writer
}

it("recovers the bytes of a writer that never committed", async () => {
	startUpload("open").append(Uint8Array.of(3))

	const { uri } = await phoneDeviceFiles.recoverFile({ area: "uploads", id: "open" }, DESCRIPTION)

	expect([...(await phoneDeviceFiles.readBytes(uri, 0, 3))]).toEqual([1, 2, 3])
})

it("clears an area except for the kept IDs, committed or not", async () => {
	const ids = ["kept-committed", "other-committed", "kept-open", "other-open"]
	const [keptWriter, otherWriter] = ids.map(startUpload)
	await Promise.all([keptWriter.commit(), otherWriter.commit()])

	await phoneDeviceFiles.clearArea("uploads", (id) => id === "kept-committed" || id === "kept-open")

	const files = await Promise.all(
		ids.map((id) => phoneDeviceFiles.recoverFile({ area: "uploads", id }, DESCRIPTION)),
	)
	expect(files).toMatchObject([{ sizeBytes: 2 }, null, { sizeBytes: 2 }, null])
})
