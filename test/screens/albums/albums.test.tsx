import { screen } from "@testing-library/react-native"
import { AppError } from "../../../domain/failures"
import { getClassCollection } from "../../../functions/src/admin"
import { readSavedPhotos, seedTestAlbum } from "../../support/albumFixtures"
import { createLinkedParent, createTestClass, readAll } from "../../support/fixtures"
import {
	fillField,
	pressButton,
	pressControl,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"
import { waitUntil } from "../../support/waitUntil"

async function openAlbum(role, photoCount) {
	const fixture = await createTestClass()
	const album = await seedTestAlbum(fixture.classId, photoCount)
	const device = await renderAppAs(fixture[role], album.albumPath)
	await screen.findByText(photoCount === 0 ? "No photos yet" : "Select")
	return { ...fixture, ...album, device }
}

function addPhotos(device, files) {
	for (const file of files) device.mediaPicker.selectFile(file)
	return pressButton("Add photos")
}

async function readPhotoNames(classId) {
	const photos = await readAll(getClassCollection(classId, "photos").orderBy("sortKey", "desc"))
	return photos.map((photo) => photo.attachment.name)
}

describe("teacher", () => {
	it("names a photo over the size limit and uploads the rest in picked order", async () => {
		const { classId, device } = await openAlbum("teacher", 0)

		await addPhotos(device, [
			{ name: "B.jpg" },
			{ name: "Huge.jpg", sizeBytes: 20 * 1024 * 1024 + 1 },
			{ name: "A.jpg" },
		])

		await screen.findByText(/· 2 photos$/)
		expect(screen.getByText("Huge.jpg: Photos can be up to 20 MB.")).toBeOnTheScreen()
		expect(await readPhotoNames(classId)).toEqual(["B.jpg", "A.jpg"])
	})

	it("retries only the photo that failed", async () => {
		const { device } = await openAlbum("teacher", 0)
		const upload = jest
			.spyOn(device.mediaStore, "upload")
			.mockRejectedValueOnce(new AppError("permission-denied", "upload rejected"))
		await addPhotos(device, [{ name: "A.jpg" }, { name: "B.jpg" }])
		await screen.findByText("1 photo didn't upload")
		await screen.findByText(/· 1 photo$/)
		upload.mockClear()

		await pressButton("Retry A.jpg")
		await pressButton("Retry")

		await screen.findByText(/· 2 photos$/)
		expect(new Set(upload.mock.calls.map(([file]) => file.name))).toEqual(new Set(["A.jpg"]))
	})

	it("resumes queued uploads on another screen after a restart, without the discarded one", async () => {
		const { classId, device } = await openAlbum("teacher", 0)
		await setIsOnline(device, false)
		await addPhotos(device, [{ name: "A.jpg" }, { name: "Wrong.jpg" }])
		await pressButton("Wrong.jpg, queued")
		await pressButton("Don't upload")
		await screen.findByText("1 photo waiting to upload")

		await restartApp(device, `/classes/${classId}/notices`)
		await setIsOnline(device, true)

		await waitUntil(() => expect(device.deviceFiles.listUris("uploads")).toEqual([]))
		expect(await readPhotoNames(classId)).toEqual(["A.jpg"])
	})

	it("names an unconfirmed parent and links to the roster", async () => {
		const { classId, student } = await openAlbum("teacher", 0)
		await createLinkedParent(classId, student.id, { name: "Lina Aziz", status: "unconfirmed" })
		await screen.findByText("Lina Aziz will see these photos.")

		await pressButton("Roster")

		expect(await screen.findByRole("heading", { name: "Roster" })).toBeOnTheScreen()
	})

	it("removes the last photo from the viewer and shows the one before it", async () => {
		const { classId } = await openAlbum("teacher", 3)
		await pressButton("Photo 3")

		await pressButton("Remove photo")
		await pressButton("Remove for everyone")

		await screen.findByText("1 photo removed")
		expect(screen.getByText("2 of 2")).toBeOnTheScreen()
		expect(await readPhotoNames(classId)).toEqual(["IMG_1.jpg", "IMG_2.jpg"])
	})

	it("renames an album", async () => {
		await openAlbum("teacher", 0)
		await pressButton("Album options")
		await pressButton("Rename or change date")

		await fillField("Title", "Field day")
		await pressButton("Save changes")

		expect(await screen.findByRole("heading", { name: "Field day" })).toBeOnTheScreen()
	})

	it("deletes an album after a confirmation", async () => {
		const { classId } = await openAlbum("teacher", 0)
		await pressButton("Album options")

		await pressButton("Delete")
		await pressButton("Delete album")

		await screen.findByText("Album deleted")
		expect(await readAll(getClassCollection(classId, "albums"))).toEqual([])
	})
})

describe("parent", () => {
	it("blocks only saving when the photo-library permission is denied", async () => {
		const { device } = await openAlbum("parent", 2)
		device.permissions.deniedNames.add("photoLibrary")
		await pressButton("Photo 1")

		await pressButton("Save photo")
		await screen.findByText("Saving photos is off")
		await pressButton("Open settings")
		await pressButton("Next photo")

		expect(screen.getByText("2 of 2")).toBeOnTheScreen()
		expect(device.permissions.openSettings).toHaveBeenCalledWith("photoLibrary")
		expect(readSavedPhotos(device)).toEqual([])
	})

	it("downloads only thumbnails for the grid", async () => {
		const { deviceFiles } = (await openAlbum("parent", 2)).device

		const readDownloads = () =>
			deviceFiles.listUris("downloads").map((uri) => String(deviceFiles.getContent(uri)))

		await waitUntil(() => expect(readDownloads().sort()).toEqual(["thumbnail 1", "thumbnail 2"]))
	})

	it("saves each selected photo once when a failed save is retried", async () => {
		const { device, photos } = await openAlbum("parent", 3)
		const getUrl = device.mediaStore.getUrl.bind(device.mediaStore)
		const download = jest
			.spyOn(device.mediaStore, "getUrl")
			.mockImplementation((id) =>
				id === photos[2].attachment.fileId ? Promise.reject(new AppError("timeout", "no reply")) : getUrl(id),
			)
		await pressButton("Select")
		await pressButton("Select all")
		await pressControl("checkbox", "Photo 2")
		await pressButton("Save 2 photos")
		await screen.findByText(/^Saved 1 of 2\./)
		download.mockRestore()

		await pressButton("Retry")

		await screen.findByText("2 photos saved")
		expect(readSavedPhotos(device)).toEqual(["photo 1", "photo 3"])
	})
})
