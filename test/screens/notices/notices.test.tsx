import { screen } from "@testing-library/react-native"
import { seedNotice } from "../../../dev/seed/builders/notices"
import { getClassCollection } from "../../../functions/src/admin"
import { createTestClass, readAll } from "../../support/fixtures"
import { fillField, pressButton, renderAppAs, restartApp, setIsOnline } from "../../support/renderApp"
import { waitUntil } from "../../support/waitUntil"

it("gives a parent the document that the teacher attached", async () => {
	const { classId, teacher, parent } = await createTestClass()
	const teacherDevice = await renderAppAs(teacher, `/classes/${classId}/notices/new`)
	await fillField("Title", "Museum trip")
	teacherDevice.mediaPicker.selectFile({
		kind: "document",
		name: "Plan.pdf",
		mime: "application/pdf",
		content: "9:00 bus",
	})
	await pressButton("Add attachment")
	await pressButton("Choose documents")
	await screen.findByText("8 B")
	await pressButton("Publish")
	await screen.findByText("Notice published")

	const { sharing, deviceFiles } = await renderAppAs(parent, `/classes/${classId}/notices`)
	await pressButton(/Museum trip/)
	await pressButton("Open Plan.pdf")

	await waitUntil(() => expect(sharing.openFile).toHaveBeenCalled())
	expect(deviceFiles.getContent(sharing.openFile.mock.calls[0][0].uri).toString()).toBe("9:00 bus")
})

it("counts a notice as read after the parent opens it", async () => {
	const { classId, teacher, parent } = await createTestClass()
	const noticeId = await seedNotice(classId)
	await renderAppAs(parent, `/classes/${classId}/notices`)
	await screen.findByLabelText("Unread")
	await pressButton(/Library day moves/)
	await waitUntil(async () =>
		expect(await readAll(getClassCollection(classId, "noticeReads"))).toHaveLength(1),
	)

	await renderAppAs(teacher, `/classes/${classId}/notices/${noticeId}`)

	expect(await screen.findByText("Read 1")).toBeOnTheScreen()
})

it("restores an unpublished notice after a restart", async () => {
	const { classId, teacher } = await createTestClass()
	const device = await renderAppAs(teacher, `/classes/${classId}/notices/new`)
	await fillField("Title", "Half-written")

	await restartApp(device, `/classes/${classId}/notices/new`)

	expect(await screen.findByDisplayValue("Half-written")).toBeOnTheScreen()
})

it("shows the saved notices under the Offline bar after an offline restart", async () => {
	const { classId, parent } = await createTestClass()
	await seedNotice(classId, { title: "Sports day" })
	const device = await renderAppAs(parent, `/classes/${classId}/notices`)
	await screen.findByText("Sports day")
	await setIsOnline(device, false)

	await restartApp(device, `/classes/${classId}/notices`)

	expect(await screen.findByText("Sports day")).toBeOnTheScreen()
	expect(screen.getByText("Offline")).toBeOnTheScreen()
})
