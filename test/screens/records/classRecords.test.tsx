import { act, fireEvent, screen } from "@testing-library/react-native"
import { seedStudent } from "../../../dev/seed/builders/classes"
import { seedRecord } from "../../../dev/seed/builders/records"
import { AppError } from "../../../domain/failures"
import { getClassCollection } from "../../../functions/src/admin"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { expectDocuments } from "../../support/expectDocuments"
import { createLinkedParent, createTestClass, readAll } from "../../support/fixtures"
import {
	fillField,
	pressButton,
	pressControl,
	renderAppAs,
	restartApp,
	setIsOnline,
} from "../../support/renderApp"

let classId, teacher, minjun, ben, listPath, recordsQuery

beforeEach(async () => {
	const fixture = await createTestClass()
	classId = fixture.classId
	teacher = fixture.teacher
	minjun = fixture.student
	ben = await seedStudent(classId, { name: "Ben", number: 2 })
	listPath = `/classes/${classId}/records`
	recordsQuery = getClassCollection(classId, "classRecords")
})

/** Starts a record about Minjun from his timeline. */
async function openNewRecord(kind) {
	const device = await renderAppAs(teacher, `${listPath}?studentId=${minjun.id}`)
	await screen.findByText("No records of Minjun yet")
	await pressButton(`New ${kind} record`)
	return device
}

async function addFile(device, source, file) {
	device.mediaPicker.selectFile(file)
	await pressButton(source)
}

async function chooseRecordAction(label) {
	await renderAppAs(teacher, listPath)
	await pressButton(/^Options for the record/)
	await pressButton(label)
}

it("uploads a video that was captured offline before a restart, and plays it on another device", async () => {
	const device = await openNewRecord("video")
	await setIsOnline(device, false)
	await addFile(device, "Camera", {
		kind: "video",
		name: "clip.mp4",
		mime: "video/mp4",
		content: "ramp test",
		durationSec: 12,
	})
	await pressButton("Save record")
	await screen.findByText("Queued")

	await restartApp(device, listPath)
	await screen.findByText("Queued")
	await setIsOnline(device, true)
	await expectDocuments(recordsQuery, [{ kind: "video", studentIds: [minjun.id], shared: false }])

	const { deviceFiles } = await renderAppAs(teacher, listPath)
	await pressButton(/^Play video/)
	const { player } = (await screen.findByLabelText("Video")).props
	expect(deviceFiles.getContent(player.source).toString()).toBe("ramp test")
})

it("keeps an unsaved capture across a restart", async () => {
	const device = await openNewRecord("photo")
	await addFile(device, "Camera", { content: "bridge" })
	await screen.findByText("Remove photo")

	await restartApp(device, `${listPath}/new?kind=note`)
	await screen.findByText("Your unfinished record")
	await pressButton("Save record")

	await expectDocuments(recordsQuery, [
		{ kind: "photo", studentIds: [minjun.id], attachment: { sizeBytes: 6 } },
	])
})

it("rejects a video over five minutes before any upload", async () => {
	const device = await openNewRecord("video")

	await addFile(device, "Gallery", { kind: "video", durationSec: 301 })

	expect(await screen.findByText("Videos can be up to 5 minutes long.")).toBeOnTheScreen()
	expect(device.deviceFiles.listUris("uploads")).toEqual([])
})

it("shows an upload's progress and completes a failed one on Retry", async () => {
	const device = await openNewRecord("photo")
	let rejectUpload
	jest
		.spyOn(device.mediaStore, "upload")
		.mockResolvedValueOnce()
		.mockImplementationOnce((_file, onProgress) => {
			onProgress(0.4)
			return new Promise((_resolve, reject) => (rejectUpload = reject))
		})
	await addFile(device, "Gallery")
	await pressButton("Save record")
	expect(await screen.findByLabelText("Uploading record")).toHaveAccessibilityValue({ now: 40 })

	rejectUpload(new AppError("permission-denied", "upload rejected by the test"))
	await pressButton("Retry")

	await expectDocuments(recordsQuery, [{ kind: "photo" }])
})

it.each([
	["camera", "photo", "Camera", "Camera access is off", "Gallery"],
	["microphone", "audio", "Start recording", "Microphone access is off", "Camera"],
])(
	"blocks only the feature that needs a denied %s",
	async (permissionName, kind, blockedLabel, message, allowedSource) => {
		const device = await openNewRecord(kind)
		device.permissions.deniedNames.add(permissionName)
		device.mediaPicker.selectFile()

		await pressButton(blockedLabel)
		await screen.findByText(message)
		await pressButton("Open settings")

		expect(device.permissions.openSettings).toHaveBeenCalledWith(permissionName)
		expect([...device.audio.recordings, ...device.deviceFiles.listUris("uploads")]).toEqual([])
		await pressControl("tab", "Photo")
		await pressButton(allowedSource)
		await pressButton("Save record")
		await expectDocuments(recordsQuery, [{ kind: "photo" }])
	},
)

it("queues one record when Save is tapped twice", async () => {
	const device = await openNewRecord("note")
	await fillField("What happened?", "Tidied the library.")
	await setIsOnline(device, false)

	const saveButton = screen.getByRole("button", { name: "Save record" })
	await act(async () => [1, 2].forEach(() => fireEvent.press(saveButton)))

	expect(await screen.findAllByText("Queued")).toHaveLength(1)
})

it("checks one student's record for a classmate's name before sharing it", async () => {
	await seedRecord(classId, { studentIds: [minjun.id], text: "Minjun argued with Ben." })

	await chooseRecordAction("Share with parents")

	expect(await screen.findByText(/Your text names Ben,/)).toBeOnTheScreen()
})

describe("group records", () => {
	it("names the students of a class of two, as an award does", async () => {
		await seedRecord(classId, { studentIds: [minjun.id, ben.id] })

		await renderAppAs(teacher, listPath)

		expect(await screen.findByText(/^(Minjun and Ben|Whole class)$/)).toHaveTextContent("Minjun and Ben")
	})

	it("names every family before sharing", async () => {
		await createLinkedParent(classId, ben.id, { name: "Tom Hale", status: "unconfirmed" })
		await seedRecord(classId, { studentIds: [minjun.id, ben.id] })

		await chooseRecordAction("Share with parents")

		await screen.findByText(/Minjun's family: Sora Kim\s+• Ben's family: once a parent is confirmed/)
		expect(await readAll(recordsQuery)).toMatchObject([{ shared: false }])
		await pressButton("Share record")
		await expectDocuments(recordsQuery, [{ shared: true }])
	})

	it("stores no student's name, not even from a file name", async () => {
		const device = await renderAppAs(teacher, `${listPath}/new`)
		await addFile(device, "Gallery", { name: "Ben and Minjun.jpg" })
		await pressControl("checkbox", "Everyone")
		await pressControl("switch", "Share with parents")

		await pressButton("Save record")
		await pressButton("Share record")

		await expectDocuments(recordsQuery, [{ shared: true, attachment: { name: "Photo.jpg" } }])
		const files = await readAll(mediaFiles.where("classId", "==", classId))
		expect(JSON.stringify([await readAll(recordsQuery), files])).not.toMatch(/Ben|Minjun/)
	})

	it("opens the editor in place of sharing a text that names a student", async () => {
		await seedRecord(classId, { studentIds: [minjun.id, ben.id], text: "Ben held the ruler." })

		await chooseRecordAction("Share with parents")
		await screen.findByText(/Your text names Ben,/)
		await pressButton("Edit the text")

		expect(await screen.findByDisplayValue("Ben held the ruler.")).toBeOnTheScreen()
		expect(await readAll(recordsQuery)).toMatchObject([{ shared: false }])
	})

	it("unshares a record that gains a student, and keeps its archived student", async () => {
		const leo = await seedStudent(classId, { name: "Leo", number: 3, archived: true })
		await seedRecord(classId, { studentIds: [minjun.id, leo.id], shared: true })

		await chooseRecordAction("Edit")
		await pressButton("Change or add students")
		await pressControl("checkbox", "Ben")
		await pressButton("Save changes")

		await expectDocuments(recordsQuery, [{ studentIds: [minjun.id, ben.id, leo.id], shared: false }])
	})

	it("lists a record only while one of its students is on the roster", async () => {
		const leo = await seedStudent(classId, { name: "Leo", number: 3, archived: true })
		await seedRecord(classId, { studentIds: [leo.id], text: "Solo work" })
		await seedRecord(classId, { studentIds: [ben.id, leo.id], text: "Pair work" })

		await renderAppAs(teacher, listPath)

		expect(await screen.findByText("Pair work")).toBeOnTheScreen()
		expect(screen.queryAllByText(/Solo work|Leo/).length).toBe(0)
	})
})

it("lists only one student's records on that student's timeline", async () => {
	await seedRecord(classId, { studentIds: [ben.id], text: "Solo work" })
	await seedRecord(classId, { studentIds: [ben.id, minjun.id], text: "Pair work" })

	await renderAppAs(teacher, `${listPath}?studentId=${minjun.id}`)

	expect(await screen.findByText(/ work$/)).toHaveTextContent("Pair work")
})
