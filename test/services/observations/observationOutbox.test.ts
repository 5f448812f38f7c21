import { seedStudent } from "../../../dev/seed/builders/classes"
import { getNoteKey } from "../../../domain/notes/progressNote"
import { getClassCollection } from "../../../functions/src/admin"
import { mediaFiles } from "../../../functions/src/media/mediaFiles"
import { stageAttachment } from "../../../services/media/attachments"
import { updateNote } from "../../../services/notes/noteOperations"
import { enqueueNote } from "../../../services/notes/outboxWrites"
import {
	deleteObservation,
	setObservationSharing,
} from "../../../services/observations/observationOperations"
import { deleteQueuedObservation } from "../../../services/observations/observationWrites"
import { enqueueRecord } from "../../../services/records/outboxWrites"
import { createSignedInDevice, restartDevice, startServices } from "../../support/device/testDevice"
import { createLinkedParent, createTestClass, readAll } from "../../support/fixtures"
import { waitUntil } from "../../support/waitUntil"

const CONTENT = { area: "Math", text: "Counts to 100.", date: "2027-01-05", photo: null }

let classId, student, device, services

/** The teacher's phone starts each test offline. */
beforeEach(async () => {
	const fixture = await createTestClass()
	classId = fixture.classId
	student = fixture.student
	device = await createSignedInDevice(fixture.teacher)
	device.connectivity.setIsOnline(false)
	services = startServices(device)
})

const readNotes = () => readAll(getClassCollection(classId, "progressNotes").orderBy("text"))
const readNoteDocuments = () => readAll(getClassCollection(classId, "progressNotes"))
const readFiles = () => readAll(mediaFiles.where("classId", "==", classId))
const stagePhoto = () => stageAttachment(device, device.mediaPicker.selectFile({ content: "worksheet" }))

function readOutboxItems() {
	return [...device.storage.entries]
		.filter(([key]) => key.includes("/outbox/"))
		.map(([, json]) => JSON.parse(json))
}

function enqueueTestNote(fields) {
	return enqueueNote(device, services.outbox, {
		...CONTENT,
		classId,
		studentId: student.id,
		shared: false,
		...fields,
	})
}

function flushOutbox() {
	device.connectivity.setIsOnline(true)
	return waitUntil(() => expect(readOutboxItems()).toEqual([]))
}

async function restartOffline() {
	services.stopServices()
	device.connectivity.setIsOnline(false)
	await restartDevice(device)
	services = startServices(device)
}

/** Sends the outbox, then restarts offline with the storage and files from before the acknowledgement. */
async function flushWithLostAcknowledgement() {
	const entries = new Map(device.storage.entries)
	const files = new Map(device.deviceFiles.files)
	await flushOutbox()
	device.storage.entries = entries
	device.deviceFiles.files = files
	await restartOffline()
}

it("stores notes made offline exactly once after a restart and a lost acknowledgement", async () => {
	await enqueueTestNote({ text: "First" })
	await enqueueTestNote({ text: "Second" })
	await restartOffline()
	await flushWithLostAcknowledgement()
	expect(readOutboxItems()).toHaveLength(2)

	await flushOutbox()

	expect(await readNotes()).toMatchObject([{ text: "First" }, { text: "Second" }])
})

it("does not share a note again in a replay", async () => {
	await enqueueTestNote({ shared: true })
	await flushWithLostAcknowledgement()
	const [note] = await readNotes()
	await setObservationSharing(await createSignedInDevice(device.account), {
		classId,
		itemCollection: "progressNotes",
		itemId: note.id,
		shared: false,
	})

	await flushOutbox()

	expect(note.shared).toBe(true)
	expect(await readNotes()).toMatchObject([{ shared: false, sharedAt: null }])
})

it("does not restore a deleted note in a replay", async () => {
	await enqueueTestNote()
	await flushWithLostAcknowledgement()
	const [{ id }] = await readNotes()
	await deleteObservation(await createSignedInDevice(device.account), getNoteKey({ classId, noteId: id }))

	await flushOutbox()

	expect(await readNoteDocuments()).toEqual([{ id, deletedAt: expect.anything() }])
})

it("does not upload a removed photo again in a replay", async () => {
	await enqueueTestNote({ photo: await stagePhoto() })
	await flushWithLostAcknowledgement()
	const [{ id }] = await readNotes()
	await updateNote(await createSignedInDevice(device.account), { classId, noteId: id, content: CONTENT })
	await waitUntil(async () => expect(await readFiles()).toEqual([]))

	await flushOutbox()

	expect(await readFiles()).toEqual([])
})

it("neither duplicates a record nor shares it again in a replay", async () => {
	const fields = { studentIds: [student.id], kind: "photo", text: "", date: "2027-01-05", shared: true }
	await enqueueRecord(services.outbox, { ...fields, classId, attachment: await stagePhoto() })
	await flushWithLostAcknowledgement()
	const [{ id }] = readOutboxItems()
	await setObservationSharing(await createSignedInDevice(device.account), {
		classId,
		itemCollection: "classRecords",
		itemId: id,
		shared: false,
	})

	await flushOutbox()

	expect(await readAll(getClassCollection(classId, "classRecords"))).toMatchObject([{ id, shared: false }])
})

it("deletes a queued note that the server had already stored", async () => {
	await enqueueTestNote({ shared: true })
	await flushWithLostAcknowledgement()
	const [{ id }] = readOutboxItems()

	await deleteQueuedObservation(services.outbox, getNoteKey({ classId, noteId: id }))
	await flushOutbox()

	expect(await readNoteDocuments()).toEqual([{ id, deletedAt: expect.anything() }])
})

it("keeps a rejected note in the outbox and sends the next one", async () => {
	await enqueueTestNote({ studentId: "purged" })
	await enqueueTestNote({ text: "Second" })

	device.connectivity.setIsOnline(true)

	await waitUntil(() => expect(readOutboxItems()).toMatchObject([{ status: "failed" }]))
	expect(await readNotes()).toMatchObject([{ text: "Second" }])
})

it("gives each student's note its own copy of one photo", async () => {
	const classmate = await seedStudent(classId, { name: "Ben", number: 2 })
	const parentDevice = await createSignedInDevice(await createLinkedParent(classId, classmate.id))
	const photo = await stagePhoto()
	await enqueueTestNote({ photo, shared: true, text: "Ben", studentId: classmate.id })
	await enqueueTestNote({ photo, shared: true, text: "Minjun" })

	await flushOutbox()

	const [ownNote, otherNote] = await readNotes()
	const uri = await parentDevice.mediaStore.getUrl(ownNote.photo.fileId)
	expect(parentDevice.deviceFiles.getContent(uri).toString()).toBe("worksheet")
	await expect(parentDevice.mediaStore.getUrl(otherNote.photo.fileId)).rejects.toMatchObject({
		code: "permission-denied",
	})
})
