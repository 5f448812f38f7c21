import { screen } from "@testing-library/react-native"
import { range } from "es-toolkit"
import { readSavedPhotos } from "../support/albumFixtures"
import { createTestClass, readNotifications } from "../support/fixtures"
import { fillField, pressButton, renderAppAs } from "../support/renderApp"
import { waitUntil } from "../support/waitUntil"

it("acceptance 8: a parent sees the 12 uploaded photos and saves one after granting media access", async () => {
	const { classId, teacher, parent } = await createTestClass()
	const { mediaPicker } = await renderAppAs(teacher, `/classes/${classId}/albums`)
	await pressButton("New album")
	await fillField("Title", "Museum trip")
	await pressButton("Create album")
	for (const number of range(1, 13))
		mediaPicker.selectFile({ name: `IMG_${number}.jpg`, content: `photo ${number}` })
	await pressButton("Choose photos")
	await screen.findByText(/· 12 photos$/)

	const parentDevice = await renderAppAs(parent, `/classes/${classId}/albums`)
	await screen.findByText("12 photos")
	await pressButton(/Museum trip/)
	await screen.findByLabelText("Photo 12")
	expect(screen.getAllByLabelText(/^Photo \d+$/).length).toBe(12)
	await waitUntil(async () =>
		expect(await readNotifications(parent)).toMatchObject([{ body: "Museum trip" }]),
	)

	await pressButton("Photo 3")
	await screen.findByText("3 of 12")
	expect(parentDevice.permissions.requestedNames).not.toContain("photoLibrary")
	await pressButton("Save photo")
	await screen.findByText("Photo saved")
	expect(parentDevice.permissions.requestedNames).toContain("photoLibrary")
	expect(readSavedPhotos(parentDevice)).toEqual(["photo 3"])
})
