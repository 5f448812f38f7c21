import { screen, waitFor } from "@testing-library/react-native"
import { range } from "es-toolkit"
import { seedInviteCode } from "../../dev/seed/builders/classes"
import { seedCorrespondence } from "../../dev/seed/builders/correspondence"
import { buildTextQuestion } from "../../domain/correspondence/templates"
import { getClassCollection } from "../../functions/src/admin"
import { getCorrespondenceRef } from "../../functions/src/correspondence/references"
import { readSavedPhotos } from "../support/albumFixtures"
import { CONSULTATION, createFormFixture } from "../support/correspondenceFixtures"
import { createDevice, createSignedInDevice } from "../support/device/testDevice"
import { drawOnSignaturePad } from "../support/drawOnSignaturePad"
import {
	buildAccount,
	createLinkedParent,
	createParent,
	createTestClass,
	readAll,
	readNotifications,
} from "../support/fixtures"
import { expectFailure } from "../support/invokeCallable"
import {
	fillField,
	pressButton,
	pressControl,
	renderApp,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../support/renderApp"
import { signInThroughScreens } from "../support/signInThroughScreens"
import { createTestThread, readCalls, readMessageTexts } from "../support/threadFixtures"
import { waitUntil } from "../support/waitUntil"

it("acceptance 1: a new teacher creates class 3-2, which appears with a 6-character code", async () => {
	await renderApp(createDevice(buildAccount("teacher", "Ms. Rivera")))
	await signInThroughScreens("teacher")
	await screen.findByText("No classes yet")

	await pressButton("Create class")
	await fillField("Class name", "3-2")
	await fillField("School", "Riverside Elementary")
	await pressControl("radio", "3")
	await pressButton("Create class")
	await pressButton("Later")
	await screen.findByText("Invite code")
	await pressButton("Back")

	expect(await screen.findByText(/^Code [A-Z0-9]{6}$/)).toBeOnTheScreen()
	expect(screen.getByText("Class 3-2")).toBeOnTheScreen()
})

it("acceptance 2: a parent signs in, enters the code and picks Minjun, and the class home opens", async () => {
	const code = await seedInviteCode((await createTestClass()).classId)
	await renderApp(createDevice(buildAccount("parent", "Daeho Kim")))
	await signInThroughScreens("parent")

	await pressButton("Join class")
	await fillField("Invite code", code)
	await pressButton("Continue")
	await pressControl("checkbox", "Minjun")
	await pressControl("radio", "Father")
	await pressButton("Join class")

	expect(await screen.findByRole("tab", { name: "Notices", selected: true })).toBeOnTheScreen()
	expect(screen.getByText("Class 3-2")).toBeOnTheScreen()
})

it('acceptance 3: a wrong code shows "Code not found"', async () => {
	await renderAppAs(await createParent())

	await pressButton("Join class")
	await fillField("Invite code", "ZZZ000")
	await pressButton("Continue")

	expect(await screen.findByText("Code not found")).toBeOnTheScreen()
})

it("acceptance 4: a published notice reaches the parent, and the teacher sees it read", async () => {
	const { classId, teacher, parent } = await createTestClass()
	const noticesPath = `/classes/${classId}/notices`
	const parentDevice = await createSignedInDevice(parent)

	const teacherDevice = await renderAppAs(teacher, noticesPath)
	await pressButton("New notice")
	await fillField("Title", "Sports day")
	await pressButton("Publish")
	expect(await screen.findByText("Read 0/1")).toBeOnTheScreen()

	await renderApp(parentDevice, noticesPath)
	await waitUntil(() =>
		expect(parentDevice.notifier.shownNotifications).toMatchObject([
			{ channel: "notices", body: "Sports day" },
		]),
	)
	expect(await screen.findByLabelText("Unread")).toBeOnTheScreen()
	await pressButton(/Sports day/)
	await waitUntil(async () =>
		expect(await readAll(getClassCollection(classId, "noticeReads"))).toHaveLength(1),
	)

	await renderApp(teacherDevice, noticesPath)
	expect(await screen.findByText("Read 1/1")).toBeOnTheScreen()
})

it("acceptance 5: a blank pad is blocked, and the signed answer shows as 1/1 submitted", async () => {
	const { classId, teacher, parent } = await createTestClass()
	await seedCorrespondence(classId, { signatureRequired: true })
	await renderAppAs(parent, `/classes/${classId}/correspondence`)
	await pressButton(/Science museum trip/)
	await pressControl("radio", "Yes")

	await pressButton("Submit")
	expect(await screen.findByText("Please sign before you submit")).toBeOnTheScreen()

	await drawOnSignaturePad()
	await pressButton("Submit")
	expect(await screen.findByText("Signed by Sora Kim, mother")).toBeOnTheScreen()

	await renderAppAs(teacher, `/classes/${classId}/correspondence`)
	expect(await screen.findByText("1/1 submitted")).toBeOnTheScreen()
})

it("acceptance 6: the second parent to choose a slot sees Slot just taken, and loses nothing", async () => {
	const { path, family, otherFamily, submit, readResponse } = await createFormFixture({
		...CONSULTATION,
		questions: [buildTextQuestion("topics", "Topics?")],
		signatureRequired: true,
	})
	await renderAppAs(family.parent, path)
	await pressControl("radio", "Tue, Jan 20, 3:00 PM")
	await fillField("1. Topics?", "Reading at home")
	await drawOnSignaturePad()

	await submit(otherFamily, { slotId: "slot-1", signature: { kind: "typed", name: "Tom Hale" } })
	await pressButton(/^Submit/)
	expect(await screen.findByText("Slot just taken, choose another")).toBeOnTheScreen()

	await pressControl("radio", "Tue, Jan 20, 3:15 PM")
	await pressButton("Submit · Tue 3:15 PM")
	await screen.findByText("Signed by Sora Kim, mother")
	expect(await readResponse(family)).toMatchObject({
		slotId: "slot-2",
		answers: [{ value: "Reading at home" }],
	})
})

it("acceptance 7: a parent cannot submit after dueAt", async () => {
	const { scope, path, family, submit } = await createFormFixture()
	await renderAppAs(family.parent, path)
	await pressControl("radio", "Yes")

	await getCorrespondenceRef(scope).update({ dueAt: new Date(Date.now() - 60_000) })

	expect(await screen.findByText("This form is closed")).toBeOnTheScreen()
	expect(screen.queryByRole("button", { name: "Submit" })).toBeNull()
	await expectFailure(submit(family, { values: ["Yes"] }), "form-closed")
})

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

it("acceptance 9: a message sent offline shows as queued and is delivered when back online", async () => {
	const { classId, teacher, parent, scope, path } = await createTestThread()
	const device = await renderAppAs(parent, `/classes/${classId}/threads`)
	await pressButton(/^Ms. Park, About Minjun/)
	await screen.findByText("Only you and Ms. Park can see this chat.")

	await setIsOnline(device, false)
	await fillField("Message", "He'll be late tomorrow")
	await pressButton("Send")
	expect(await screen.findByText("Queued")).toBeOnTheScreen()

	await restartApp(device, path)
	expect(await screen.findByText("Queued")).toBeOnTheScreen()
	expect(await readMessageTexts(scope)).toEqual([])

	await setIsOnline(device, true)
	expect(await screen.findByText(/ · Sent$/)).toBeOnTheScreen()
	expect(await readMessageTexts(scope)).toEqual(["He'll be late tomorrow"])

	await renderAppAs(teacher, path)
	expect(await screen.findByText("He'll be late tomorrow")).toBeOnTheScreen()
})

it("acceptance 10: a call without the microphone shows the message, and other features still work", async () => {
	const { teacher, scope, path } = await createTestThread()
	const { permissions } = await renderAppAs(teacher, path)
	permissions.deniedNames.add("microphone")

	await pressButton("Call Sora Kim")
	expect(await screen.findByText("Microphone access is off")).toBeOnTheScreen()
	await pressButton("Open settings")
	await waitUntil(() => expect(permissions.openSettings).toHaveBeenCalledWith("microphone"))

	await fillField("Message", "Can we talk at pick-up?")
	await pressButton("Send")
	expect(await screen.findByText(/ · Sent$/)).toBeOnTheScreen()
	expect(await readCalls(scope)).toEqual([])
})

it("acceptance 11: +3 and −1 give a report total of 2 with both entries", async () => {
	const { classId, teacher, parent } = await createTestClass()
	const teacherDevice = await renderAppAs(teacher, `/classes/${classId}/points`)
	await pressControl("checkbox", "Minjun, 0 points")
	await pressButton("Increase points")
	await pressControl("switch", "Share with parents")
	await pressButton("Give +3 for Teamwork")
	await pressControl("checkbox", "Minjun, 3 points")
	await pressControl("radio", "Off task −1")
	await pressButton("Give −1 for Off task")
	await waitUntil(async () =>
		expect(await readAll(getClassCollection(classId, "pointEntries"))).toHaveLength(2),
	)

	await renderApp(teacherDevice, `/classes/${classId}/reports`)
	await pressButton(/Minjun/)

	expect(await screen.findByLabelText("Points: 2")).toBeOnTheScreen()
	expect(await screen.findByRole("switch", { name: "Share +3 for Teamwork" })).toBeChecked()
	expect(await screen.findByRole("switch", { name: "Share −1 for Off task" })).not.toBeChecked()

	await renderAppAs(parent, `/classes/${classId}/more`)

	expect(await screen.findByLabelText("Shared points: 3")).toBeOnTheScreen()
	expect(await screen.findByText("Teamwork")).toBeOnTheScreen()
	expect(screen.queryByText(/Off task|−1/, { includeHiddenElements: true })).toBeNull()
})

it("acceptance 12: a parent requests deletion, is signed out and disappears from the roster", async () => {
	const { classId, teacher, student, parent } = await createTestClass()
	await createLinkedParent(classId, student.id, { name: "Daeho Kim", relation: "father" })
	const studentPath = `/classes/${classId}/roster/students/${student.id}`
	await renderAppAs(teacher, studentPath)
	await screen.findByText(/Sora Kim/)

	const device = await renderAppAs(parent)
	await pressButton("Settings")
	await pressButton("Delete my data")
	await screen.findByText("What stays")
	await pressButton("Delete my data")
	await pressButton("Delete for good")

	await screen.findByText("Your data is hidden and will be erased within 30 days")
	expect(await screen.findByRole("button", { name: "I'm a parent" })).toBeOnTheScreen()
	await waitFor(async () => expect(await device.storage.getAllKeys()).toEqual([]))

	await renderAppAs(teacher, studentPath)
	await screen.findByText(/Daeho Kim/)
	expect(screen.queryByText(/Sora Kim/)).toBeNull()
})
