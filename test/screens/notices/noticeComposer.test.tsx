import { screen, waitFor } from "@testing-library/react-native"
import { getUserKey } from "../../../adapters/storedValues"
import { seedClass } from "../../../dev/seed/builders/classes"
import { seedNotice, seedNoticeDraft } from "../../../dev/seed/builders/notices"
import { AppError } from "../../../domain/failures"
import { getClassCollection } from "../../../functions/src/admin"
import { createTestClass, readAll } from "../../support/fixtures"
import {
	fillField,
	pickDateTime,
	pressButton,
	pressControl,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"
import { waitUntil } from "../../support/waitUntil"

async function startNotice(title) {
	const fixture = await createTestClass()
	const path = `/classes/${fixture.classId}/notices/new`
	const device = await renderAppAs(fixture.teacher, path)
	await fillField("Title", title)
	return { ...fixture, device, path }
}

function waitForUpload() {
	return waitFor(() => expect(screen.queryByLabelText("Uploading Plan.pdf")).not.toBeOnTheScreen())
}

async function attachDocument(device) {
	device.mediaPicker.selectFile({
		kind: "document",
		name: "Plan.pdf",
		mime: "application/pdf",
		content: "9:00 bus",
	})
	await pressButton("Add attachment")
	await pressButton("Choose documents")
	await screen.findByText("Plan.pdf")
	await waitForUpload()
}

function readCollection(classId, name) {
	return readAll(getClassCollection(classId, name))
}

it("gives a parent the attached document after its failed upload is retried", async () => {
	const { classId, parent, device } = await startNotice("Museum trip")
	jest
		.spyOn(device.mediaStore, "upload")
		.mockRejectedValueOnce(new AppError("unavailable", "connection reset"))
	await attachDocument(device)
	await pressButton("Publish")
	await screen.findByText("Retry or remove the files that didn't upload")
	await pressButton("Retry Plan.pdf")
	await waitForUpload()
	await pressButton("Publish")
	await screen.findByText("Notice published")

	const { sharing, deviceFiles } = await renderAppAs(parent, `/classes/${classId}/notices`)
	await pressButton(/Museum trip/)
	await pressButton("Plan.pdf")

	await waitUntil(() => expect(sharing.openFile).toHaveBeenCalled())
	expect(deviceFiles.getContent(sharing.openFile.mock.calls[0][0].uri).toString()).toBe("9:00 bus")
})

it("disables publishing offline", async () => {
	const { device } = await startNotice("Museum trip")

	await setIsOnline(device, false)

	expect(screen.getByRole("button", { name: "Publish" })).toBeDisabled()
	expect(screen.getByText("You're offline. Connect to the internet to publish.")).toBeOnTheScreen()
})

it("restores unsaved work after a restart", async () => {
	const { device, path } = await startNotice("Half-written")
	await attachDocument(device)

	await restartApp(device, path)

	expect(await screen.findByDisplayValue("Half-written")).toBeOnTheScreen()
	expect(await screen.findByText("Plan.pdf")).toBeOnTheScreen()
})

it("discards restored work with its files", async () => {
	const { device, path } = await startNotice("Half-written")
	await attachDocument(device)
	await restartApp(device, path)
	await screen.findByDisplayValue("Half-written")

	await pressButton("Discard")
	await pressButton("Discard unsaved work")

	expect(screen.getByLabelText("Title")).toHaveDisplayValue("")
	expect((await device.storage.getAllKeys()).filter((key) => key.includes("drafts/"))).toEqual([])
	await waitUntil(() => expect(device.deviceFiles.listUris("uploads")).toEqual([]))
})

it("does not overwrite a notice that was committed after its request timed out", async () => {
	const { classId, teacher, device, path } = await startNotice("First notice")
	const { noticeId } = JSON.parse(
		await device.storage.getItem(getUserKey(teacher.id, `drafts/notice/${classId}/new`)),
	)
	await seedNotice(classId, { id: noticeId, title: "First notice", body: "" })
	await setIsOnline(device, false)
	await restartApp(device, path)
	await screen.findByDisplayValue("First notice")
	await fillField("Title", "Second notice")
	await setIsOnline(device, true)
	await waitFor(() => expect(screen.queryByText("Picked up where you left off")).not.toBeOnTheScreen())

	await pressButton("Publish")

	await screen.findByText("Notice published")
	expect((await readCollection(classId, "notices")).map((notice) => notice.title).sort()).toEqual([
		"First notice",
		"Second notice",
	])
})

it("publishes a saved draft", async () => {
	const { classId, teacher } = await startNotice("Science fair")
	await pressButton("Save draft")
	await screen.findByText(/Draft saved/)
	expect(await readCollection(classId, "notices")).toEqual([])

	await renderAppAs(teacher, `/classes/${classId}/notices`)
	await pressButton(/1 draft/)
	await pressButton(/Science fair/)
	await pressButton("Publish")

	await screen.findByText("Nothing waiting to be sent")
	expect(await readCollection(classId, "notices")).toMatchObject([{ title: "Science fair" }])
})

it("deletes a draft", async () => {
	const { classId, teacher } = await createTestClass()
	await renderAppAs(teacher, `/classes/${classId}/notice-drafts/${await seedNoticeDraft(classId)}`)

	await pressButton("Delete draft")
	await pressButton("Delete")

	await screen.findByText("Draft deleted")
	expect(await readCollection(classId, "noticeDrafts")).toEqual([])
})

it("keeps the changes to a draft that was published meanwhile for the notice's edit form", async () => {
	const { classId, teacher } = await createTestClass()
	const noticeId = await seedNoticeDraft(classId)
	const device = await renderAppAs(teacher, `/classes/${classId}/notice-drafts/${noticeId}`)
	await fillField("Title", "Late change")
	await seedNotice(classId, { id: noticeId })
	await pressButton("Save draft")
	await screen.findByText(/already been published/)

	await restartApp(device, `/classes/${classId}/notices/${noticeId}/edit`)

	expect(await screen.findByDisplayValue("Late change")).toBeOnTheScreen()
})

it("rejects a scheduled time in the past", async () => {
	await startNotice("Picture day")
	await pressControl("switch", "Schedule for later")
	await pickDateTime("Send on", "2020-03-02T08:00")

	await pressButton("Schedule")

	expect(await screen.findByText("Choose a time in the future")).toBeOnTheScreen()
})

it("schedules a notice in the class's time zone", async () => {
	const { classId } = await startNotice("Picture day")
	await pressControl("switch", "Schedule for later")
	await pickDateTime("Send on", "2099-03-02T08:00")

	await pressButton("Schedule")

	await screen.findByText("Scheduled: Mar 2, 2099, 8:00 AM")
	const [draft] = await readCollection(classId, "noticeDrafts")
	expect(draft.scheduledAt.toDate().toISOString()).toBe("2099-03-01T23:00:00.000Z")
})

it("posts to another class of the teacher", async () => {
	const { classId, teacher } = await startNotice("School closed")
	const otherClassId = await seedClass(teacher, { name: "4-1" })

	await pressControl("checkbox", /Class 4-1/)
	await pressButton("Publish")

	await waitUntil(async () =>
		expect(await readCollection(otherClassId, "notices")).toMatchObject([{ title: "School closed" }]),
	)
	expect(await readCollection(classId, "notices")).toMatchObject([{ title: "School closed" }])
})
