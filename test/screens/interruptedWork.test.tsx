import { act, screen } from "@testing-library/react-native"
import { signOut } from "firebase/auth"
import { seedStudent } from "../../dev/seed/builders/classes"
import { getClassCollection } from "../../functions/src/admin"
import { getThreadRef } from "../../functions/src/chat/threads"
import { readUnsentWork } from "../../services/auth/unsentWork"
import { seedTestAlbum } from "../support/albumFixtures"
import { expectDocuments } from "../support/expectDocuments"
import { fillField, pressButton, pressControl, renderAppAs, restartApp } from "../support/renderApp"
import { signInThroughScreens } from "../support/signInThroughScreens"
import { createTestThread, readCall, startCallAs, updateCallAs } from "../support/threadFixtures"
import { waitUntil } from "../support/waitUntil"

let fixture, classPath

beforeEach(async () => {
	fixture = await createTestThread()
	classPath = `/classes/${fixture.classId}`
})

/** Picks `files` through the buttons in `labels`, and resolves during a compression that never ends. */
async function pickWithStalledCompression(device, files, labels) {
	const methodName = files[0].kind === "video" ? "compressVideo" : "resizePhoto"
	const compress = jest.spyOn(device.mediaProcessor, methodName).mockReturnValueOnce(new Promise(() => {}))
	for (const file of files) device.mediaPicker.selectFile(file)
	for (const label of labels) await pressButton(label)
	await waitUntil(() => expect(compress).toHaveBeenCalled())
	// A browser's picked files end with the page, and a phone's can be deleted at any time.
	await device.deviceFiles.clearArea("temporary")
}

describe("a restart during compression", () => {
	const PHOTOS = [{ name: "B.jpg" }, { name: "A.jpg" }]

	it("uploads album photos from any screen, in picked order", async () => {
		const { albumPath } = await seedTestAlbum(fixture.classId, 0)
		const device = await renderAppAs(fixture.teacher, albumPath)
		await pickWithStalledCompression(device, PHOTOS, ["Add photos"])

		await restartApp(device, "/settings")

		await expectDocuments(getClassCollection(fixture.classId, "photos").orderBy("sortKey", "desc"), [
			{ attachment: { name: "B.jpg" } },
			{ attachment: { name: "A.jpg" } },
		])
	})

	it("sends chat photos from any screen, in picked order", async () => {
		const device = await renderAppAs(fixture.parent, fixture.path)
		await pickWithStalledCompression(device, PHOTOS, ["Add a photo", "Choose from gallery"])

		await restartApp(device, "/settings")

		await expectDocuments(getThreadRef(fixture.scope).collection("messages").orderBy("sentAt"), [
			{ photo: { name: "B.jpg" } },
			{ photo: { name: "A.jpg" } },
		])
	})

	it("restores a record's video with the student it was taken for", async () => {
		const path = `${classPath}/records/new`
		const device = await renderAppAs(fixture.teacher, `${path}?kind=video&studentId=${fixture.student.id}`)
		await pickWithStalledCompression(device, [{ kind: "video", mime: "video/mp4" }], ["Camera"])

		await restartApp(device, `${path}?kind=note`)
		await screen.findByText("Remove video")
		await pressButton("Save record")

		await expectDocuments(getClassCollection(fixture.classId, "classRecords"), [
			{ kind: "video", studentIds: [fixture.student.id], attachment: { name: "Video.mp4" } },
		])
	})

	it("restores a note's photo", async () => {
		const path = `${classPath}/notes/new`
		const device = await renderAppAs(fixture.teacher, path)
		await pickWithStalledCompression(device, [{ name: "A.jpg" }], ["Camera"])

		await restartApp(device, path)

		expect(await screen.findByText("Remove photo")).toBeOnTheScreen()
	})

	it("restores a notice's attachments with its text", async () => {
		const path = `${classPath}/notices/new`
		const device = await renderAppAs(fixture.teacher, path)
		await fillField("Title", "Museum trip")
		await pickWithStalledCompression(device, PHOTOS, ["Add attachment", "Choose photos"])

		await restartApp(device, path)

		await screen.findByText("A.jpg")
		expect(screen.getByText("B.jpg")).toBeOnTheScreen()
		expect(screen.getByLabelText("Title")).toHaveDisplayValue("Museum trip")
	})
})

it("keeps a recording that leaving its form stopped", async () => {
	await renderAppAs(fixture.teacher, `${classPath}/records`)
	await pressButton("New audio record")
	await pressButton("Start recording")
	await pressButton("Back")
	await pressButton("Leave")

	await pressButton("New photo record")

	expect(await screen.findByText("Remove recording")).toBeOnTheScreen()
})

it("restores a recording that was running when the app was killed", async () => {
	const path = `${classPath}/records/new`
	const device = await renderAppAs(fixture.teacher, `${path}?kind=audio&studentId=${fixture.student.id}`)
	const { startRecording, recordings } = device.audio
	// Unmounting stops the recording, which a killed process cannot do.
	device.audio.startRecording = (...args) =>
		startRecording(...args).then(() => ({ stop: () => new Promise(() => {}) }))
	await pressButton("Start recording")
	await act(async () => recordings[0].onProgress(65.4))

	await restartApp(device, `${path}?kind=note`)
	await screen.findByText("Remove recording")
	await pressButton("Save record")

	await expectDocuments(getClassCollection(fixture.classId, "classRecords"), [
		{ kind: "audio", studentIds: [fixture.student.id], attachment: { durationSec: 65 } },
	])
})

describe("no draft remains", () => {
	function expectNoUnsentWork({ storage, userId }) {
		return waitUntil(async () => expect(await readUnsentWork(storage, userId)).toEqual([]))
	}

	it.each(["notes/new", "records/new?kind=photo"])("in %s after its only photo is removed", async (path) => {
		const device = await renderAppAs(fixture.teacher, `${classPath}/${path}`)
		device.mediaPicker.selectFile()
		await pressButton("Camera")

		await pressButton("Remove photo")
		await pressButton("Remove photo")

		await expectNoUnsentWork(device)
	})

	it("after a form's only photo is rejected", async () => {
		const device = await renderAppAs(fixture.teacher, `${classPath}/notes/new`)
		jest.spyOn(device.mediaProcessor, "resizePhoto").mockRejectedValue(new Error("invalid JPEG"))
		device.mediaPicker.selectFile()

		await pressButton("Camera")

		await screen.findByText(/This photo can't be opened/)
		await expectNoUnsentWork(device)
	})

	it("in a restored notice after its text is erased", async () => {
		const path = `${classPath}/notices/new`
		const device = await renderAppAs(fixture.teacher, path)
		await fillField("Title", "Museum trip")
		await restartApp(device, path)
		await screen.findByDisplayValue("Museum trip")

		await fillField("Title", "")

		await expectNoUnsentWork(device)
	})
})

it("gives no student a second note when a restart interrupts a save for several", async () => {
	const ben = await seedStudent(fixture.classId, { name: "Ben", number: 2 })
	const path = `${classPath}/notes/new`
	const device = await renderAppAs(fixture.teacher, path)
	await pressControl("checkbox", "Everyone")
	await fillField("Note", "Counts to 100.")
	const { setItem } = device.storage
	const write = jest
		.spyOn(device.storage, "setItem")
		.mockImplementation((key, json) =>
			key.includes("/outbox/") && json.includes(ben.id) ? new Promise(() => {}) : setItem(key, json),
		)
	await pressButton("Save 2 notes")
	const notesQuery = getClassCollection(fixture.classId, "progressNotes").orderBy("createdAt")
	await expectDocuments(notesQuery, [{ studentId: fixture.student.id }])
	write.mockRestore()

	await restartApp(device, path)
	await screen.findByText("Your unfinished note")
	await pressButton(/^Save (2 )?notes?$/)

	await expectDocuments(notesQuery, [{ studentId: fixture.student.id }, { studentId: ben.id }])
})

it("restores a draft after Auth has ended the session", async () => {
	const device = await renderAppAs(fixture.parent, fixture.path)
	await fillField("Message", "Running late")

	await signOut(device.auth)
	await screen.findByText(/Sign in with the same account/)
	await signInThroughScreens("parent")
	await restartApp(device, fixture.path)

	expect(await screen.findByDisplayValue("Running late")).toBeOnTheScreen()
})

/** Unmounting finishes the track, which a killed process cannot do. */
function killAndRestartApp(device) {
	jest.spyOn(device.callTransport, "setRecording").mockReturnValue(new Promise(() => {}))
	return restartApp(device, "/settings")
}

it.each([
	["a restart", killAndRestartApp],
	["the end of the session", (device) => signOut(device.auth).then(() => signInThroughScreens("parent"))],
])("uploads what a call recorded before %s", async (_title, interruptRecording) => {
	const { teacher, parent, scope } = fixture
	const call = await startCallAs(teacher, scope)
	const device = await renderAppAs(parent, "/settings")
	await pressButton("Accept")
	await screen.findByText(/^Connected/)
	await updateCallAs(teacher, call, { kind: "requestRecording", recordingId: "r1" })
	await updateCallAs(teacher, call, { kind: "acknowledgeRecording", recordingId: "r1" })
	await screen.findByText("This call is being recorded")

	await interruptRecording(device)

	await waitUntil(async () =>
		expect((await readCall(call)).recordings).toMatchObject([{ trackCount: 1, durationSec: 1 }]),
	)
})
