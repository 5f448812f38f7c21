import { screen } from "@testing-library/react-native"
import { seedMessages, seedReadCursor } from "../../../dev/seed/builders/chat"
import { AppError } from "../../../domain/failures"
import { getClassCollection, getClassRef } from "../../../functions/src/admin"
import { sendMessageWrite } from "../../../services/chat/outboxWrites"
import { createSignedInDevice } from "../../support/device/testDevice"
import { markClassArchived } from "../../support/fixtures"
import {
	fillField,
	pickDateTime,
	pressButton,
	pressControl,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"
import {
	buildClosedOfficeHours,
	createFatherThread,
	createTestThread,
	readMessageTexts,
	readThread,
} from "../../support/threadFixtures"
import { waitUntil } from "../../support/waitUntil"

async function sendText(text) {
	await fillField("Message", text)
	await pressButton("Send")
}

describe("the thread list", () => {
	it("shows unread counts on the row and the tab until the thread is opened", async () => {
		const { classId, teacher, parent, scope } = await createTestThread()
		await seedMessages(
			scope,
			["One", "Two"].map((text) => ({ senderId: parent.id, text })),
		)
		await renderAppAs(teacher, `/classes/${classId}/threads`)
		await screen.findByRole("tab", { name: "Chat, 2 new" })

		await pressButton(/^Sora Kim, Minjun's mother, 2 unread. Two/)
		await waitUntil(async () => expect((await readThread(scope)).teacherUnreadCount).toBe(0))
		await pressButton("Back")

		expect(await screen.findByLabelText("Chat")).toHaveProp("role", "tab")
	})

	it("filters by search text", async () => {
		const fixture = await createTestThread()
		await createFatherThread(fixture)
		await renderAppAs(fixture.teacher, `/classes/${fixture.classId}/threads`)

		await fillField("Search chats", "minjun FATHER")

		expect(screen.getByText("Daeho Kim")).toBeOnTheScreen()
		expect(screen.queryByText("Sora Kim")).toBeNull()
	})
})

describe("the room", () => {
	it("delivers queued messages in order, identical texts included", async () => {
		const { parent, scope, path } = await createTestThread()
		const device = await renderAppAs(parent, path)
		await screen.findByText("No messages yet")
		await setIsOnline(device, false)
		for (const text of ["OK", "OK", "Thanks"]) await sendText(text)

		await setIsOnline(device, true)

		await waitUntil(async () => expect(await readMessageTexts(scope)).toEqual(["OK", "OK", "Thanks"]))
	})

	it("keeps one copy, in its first position, of a message that is sent twice", async () => {
		const { parent, scope } = await createTestThread()
		const device = await createSignedInDevice(parent)

		for (const text of ["first", "second", "first"])
			await sendMessageWrite.send(device, { ...scope, messageId: text, text, photo: null })

		expect(await readMessageTexts(scope)).toEqual(["first", "second"])
	})

	it("shows a message as read once the other's cursor reaches it", async () => {
		const { teacher, parent, scope, path } = await createTestThread()
		await seedMessages(
			scope,
			[1000, 2000].map((sentAt) => ({ senderId: parent.id, text: "Hi", sentAt })),
		)
		await renderAppAs(parent, path)

		await seedReadCursor(scope, teacher.id, 1000)

		expect(await screen.findByText("9:00 AM · Read")).toBeOnTheScreen()
		expect(screen.getByText("9:00 AM · Sent")).toBeOnTheScreen()
	})

	it("sends a photo on retry after its upload was rejected", async () => {
		const { teacher, parent, path } = await createTestThread()
		const { mediaPicker, mediaStore } = await renderAppAs(parent, path)
		jest.spyOn(mediaStore, "upload").mockRejectedValueOnce(new AppError("permission-denied", "upload denied"))
		mediaPicker.selectFile({ content: "volcano" })
		await pressButton("Add a photo")
		await pressButton("Choose from gallery")

		await pressButton("Retry")
		await screen.findByText(/ · Sent$/)

		const { deviceFiles } = await renderAppAs(teacher, path)
		await waitUntil(() =>
			expect(deviceFiles.getContent(screen.UNSAFE_getByType("ExpoImage").props.source.uri).toString()).toBe(
				"volcano",
			),
		)
	})

	it("keeps a draft for its own thread across a restart", async () => {
		const fixture = await createTestThread()
		await createFatherThread(fixture)
		const device = await renderAppAs(fixture.teacher, fixture.path)
		await fillField("Message", "Half-written")

		await restartApp(device, `/classes/${fixture.classId}/threads`)

		expect(await screen.findByLabelText(/^Daeho Kim.*No messages yet/)).toBeOnTheScreen()
		await pressButton(/^Sora Kim.*Draft: Half-written/)
		expect(await screen.findByDisplayValue("Half-written")).toBeOnTheScreen()
	})

	it("names the limit and does not send a message over it", async () => {
		const { parent, path } = await createTestThread()
		await renderAppAs(parent, path)

		await fillField("Message", "a".repeat(5001))

		expect(screen.getByText("Use 5,000 characters or fewer")).toBeOnTheScreen()
		expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
	})

	it("raises notifications for other threads only", async () => {
		const fixture = await createTestThread()
		const { father, fatherScope } = await createFatherThread(fixture)
		const { notifier } = await renderAppAs(fixture.teacher, fixture.path)
		await screen.findByText("No messages yet")

		await seedMessages(fixture.scope, [{ senderId: fixture.parent.id, text: "Open thread" }])
		await seedMessages(fatherScope, [{ senderId: father.id, text: "Other thread" }])

		await waitUntil(() => expect(notifier.shownNotifications).toMatchObject([{ body: "Other thread" }]))
	})

	it("closes for the teacher when the parent is unlinked", async () => {
		const { classId, teacher, parent, student, path } = await createTestThread()
		await renderAppAs(teacher, path)
		await screen.findByText("No messages yet")

		await getClassCollection(classId, "parentLinks").doc(`${parent.id}_${student.id}`).delete()

		expect(await screen.findByText("This chat isn't available")).toBeOnTheScreen()
	})

	it("is read-only in an archived class", async () => {
		const { classId, parent, path } = await createTestThread()
		await markClassArchived(classId)

		await renderAppAs(parent, path)

		expect(await screen.findByText(/the chat is read-only/)).toBeOnTheScreen()
		expect(screen.queryByRole("button", { name: /^(Send|Call)/ })).toBeNull()
	})
})

describe("office hours", () => {
	it("tell a parent when the teacher is back, and do not block sending", async () => {
		const { parent, path } = await createTestThread(buildClosedOfficeHours())
		await renderAppAs(parent, path)

		await sendText("Good evening")

		expect(screen.getByText("Teacher is outside office hours")).toBeOnTheScreen()
		expect(screen.getByText(/^Back \w+day at 8:30 AM$/)).toBeOnTheScreen()
		expect(await screen.findByText(/ · Sent$/)).toBeOnTheScreen()
	})

	it("are saved from the teacher's form", async () => {
		const { classId, teacher } = await createTestThread()
		await renderAppAs(teacher, `/classes/${classId}/threads`)
		await pressButton("Office hours")

		await pressControl("switch", "Use office hours")
		await pressControl("checkbox", "Fri")
		await pickDateTime("Until", "2027-01-04T16:00")
		await pressButton("Save")

		await screen.findByText("Office hours saved")
		expect((await getClassRef(classId).get()).data()).toMatchObject({
			officeHoursStart: "08:30",
			officeHoursEnd: "16:00",
			officeDays: [1, 2, 3, 4],
		})
	})
})
