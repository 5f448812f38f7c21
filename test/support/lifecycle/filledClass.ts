import { randomUUID } from "node:crypto"
import { seedAlbum, seedPhotos } from "../../../dev/seed/builders/albums"
import { seedFinishedCall } from "../../../dev/seed/builders/calls"
import { seedMessages, seedReadCursor, seedThread } from "../../../dev/seed/builders/chat"
import { seedClass, seedInviteCode, seedParentLink, seedStudent } from "../../../dev/seed/builders/classes"
import { seedCorrespondence } from "../../../dev/seed/builders/correspondence"
import { seedAttachment } from "../../../dev/seed/builders/media"
import { seedNotes } from "../../../dev/seed/builders/notes"
import { seedNotice, seedNoticeDraft, seedNoticeReads } from "../../../dev/seed/builders/notices"
import { seedPointAwards, seedPointPreset, seedStudentGroup } from "../../../dev/seed/builders/points"
import { seedRecords } from "../../../dev/seed/builders/records"
import { seedTermComment } from "../../../dev/seed/builders/reports"
import { getCallDocumentPath, getCallScope } from "../../../domain/calls/callLog"
import { buildNewPreset } from "../../../domain/points/pointPreset"
import { DAY_MS } from "../../../domain/time"
import { firestore, getClassCollection } from "../../../functions/src/admin"
import { notifyPeer } from "../../../functions/src/chat/notifyPeer"

const PHOTO = { kind: "photo", name: "Photo.jpg", mime: "image/jpeg", content: Buffer.from("photo") }

export function seedPhotoFile(classId, itemCollection, itemId, owner) {
	return seedAttachment({ classId, itemCollection, itemId }, owner.id, PHOTO)
}

async function seedPublications({ classId, teacher }, parents) {
	const attachments = [await seedPhotoFile(classId, "notices", "trip", teacher)]
	await seedNotice(classId, { id: "trip", attachments })
	await seedNoticeReads(
		classId,
		"trip",
		parents.map(({ id }) => id),
	)
	await seedNoticeDraft(classId)
	await seedPhotos(classId, await seedAlbum(classId), teacher.id, [PHOTO])
}

async function seedForms({ classId, teacher, student, classmate, parent, otherParent }) {
	const studentId = student.id
	await seedCorrespondence(classId, { id: "consent", status: "closed", signatureRequired: true }, [
		{ studentId, author: otherParent, values: ["No"], submittedAt: Date.now() - DAY_MS },
		{ studentId, author: parent, values: ["Yes"] },
		{ studentId: classmate.id, author: teacher, values: ["Yes"] },
	])
	const slots = [{ id: "slot-1", startAt: Date.now() - DAY_MS, durationMin: 15, isBooked: false }]
	await seedCorrespondence(classId, { id: "consultation", type: "consultation", status: "closed", slots }, [
		{ studentId, author: parent, slotId: "slot-1" },
	])
}

async function seedStudentReports({ classId, teacher, student, classmate }) {
	const studentIds = [student.id, classmate.id]
	await seedNotes(classId, [
		{
			id: "own",
			studentId: student.id,
			shared: true,
			photo: await seedPhotoFile(classId, "progressNotes", "own", teacher),
		},
		{ studentId: classmate.id },
	])
	const buildPhotoRecord = async (id, studentIds) => ({
		id,
		studentIds,
		kind: "photo",
		attachment: await seedPhotoFile(classId, "classRecords", id, teacher),
	})
	await seedRecords(classId, [
		await buildPhotoRecord("own", [student.id]),
		await buildPhotoRecord("group", studentIds),
	])
	await seedPointAwards(classId, [
		{ awardId: "own", studentIds: [student.id], amount: -1 },
		{ awardId: "group", studentIds, amount: 3, shared: true },
	])
	await seedPointPreset(classId, { ...buildNewPreset("tidy", []), reason: "Tidy desk" })
	await seedStudentGroup(classId, { id: "own", name: "Reading support", studentIds: [student.id] })
	await seedStudentGroup(classId, { id: "group", name: "Table 1", studentIds })
	for (const studentId of studentIds) await seedTermComment(classId, { studentId })
	await getClassCollection(classId, "noteLists")
		.doc("areas")
		.set({ entries: ["Reading"] })
}

async function seedConversation({ classId, teacher }, parent, studentId) {
	const thread = await seedThread(classId, { teacherId: teacher.id, parentId: parent.id, studentId })
	await seedReadCursor(thread, parent.id, Date.now())
	await seedMessages(thread, [
		{ senderId: parent.id, photo: await seedPhotoFile(classId, "threads", thread.threadId, parent) },
	])
	for (const { id: senderId } of [teacher, parent])
		await notifyPeer(thread, {
			id: randomUUID(),
			senderId,
			channel: "chat",
			body: "Hello",
			sentAt: Date.now(),
		})

	const call = await seedFinishedCall(thread, {
		callerId: teacher.id,
		calleeId: parent.id,
		durationSec: 1,
		samples: new Int16Array(8),
	})
	const callRef = firestore.doc(getCallDocumentPath(getCallScope(call)))
	await callRef.collection("signals").doc(parent.id).set({ sdp: "v=0", candidates: [] })
	await callRef
		.collection("recordingTracks")
		.add({ recordingId: "recording-1", userId: parent.id, fileId: "track" })
}

/** A class with a document in each collection of its contents. `student` has two parents. */
export async function createFilledClass({ teacher, parent, otherParent, classmateParent }) {
	const classId = await seedClass(teacher)
	const student = await seedStudent(classId, { name: `Minjun ${randomUUID()}`, number: 1 })
	const classmate = await seedStudent(classId, { name: "Ben", number: 2 })
	const fixture = { classId, teacher, student, classmate, parent, otherParent }
	await seedInviteCode(classId)
	await seedParentLink(classId, parent, student.id)
	await seedParentLink(classId, otherParent, student.id, { relation: "father" })
	await seedParentLink(classId, classmateParent, classmate.id)

	await seedPublications(fixture, [parent, otherParent])
	await seedForms(fixture)
	await seedStudentReports(fixture)
	await seedConversation(fixture, parent, student.id)
	await seedConversation(fixture, classmateParent, classmate.id)
	await seedThread(classId, { teacherId: teacher.id, parentId: otherParent.id, studentId: student.id })
	return fixture
}
