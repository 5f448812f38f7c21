import {
	collection,
	deleteDoc,
	doc,
	getDoc,
	getDocs,
	limit,
	orderBy,
	query,
	serverTimestamp,
	setDoc,
	updateDoc,
	where,
} from "firebase/firestore"
import { randomUUID } from "node:crypto"
import { seedMessages, seedReadCursor } from "../../dev/seed/builders/chat"
import { getClassCollection, getMembershipRef } from "../../functions/src/admin"
import { syncThread } from "../../functions/src/chat/syncThreads"
import { markClassArchived } from "../support/fixtures"
import { defineAccessTable, NOBODY } from "./support/accessTable"
import { PARTICIPANTS, seedActorThread } from "./support/actorThread"

const PHOTO = {
	fileId: "f1",
	thumbnailFileId: "t1",
	kind: "photo",
	name: "A.jpg",
	mime: "image/jpeg",
	sizeBytes: 9,
	durationSec: null,
}

async function seedConversation(fixture) {
	const thread = await seedActorThread(fixture)
	await seedMessages(thread.scope, [{ id: "m1", senderId: fixture.actors.parent.id, text: "Hello" }])
	await seedReadCursor(thread.scope, fixture.actors.parent.id, 1000)
	return thread
}

function listThreads({ db, classPath }, ...constraints) {
	return getDocs(query(collection(db, classPath, "threads"), where("isActive", "==", true), ...constraints))
}

function listMessages({ db, threadPath }) {
	return getDocs(query(collection(db, threadPath, "messages"), orderBy("sentAt", "desc"), limit(30)))
}

function createMessage(overrides = {}) {
	return ({ db, threadPath, actor }) =>
		setDoc(doc(db, threadPath, "messages", randomUUID()), {
			senderId: actor.id,
			text: "Hi",
			photo: null,
			sentAt: serverTimestamp(),
			...overrides,
		})
}

function writeCursor({ db, threadPath }, userId, lastReadAt = 2000) {
	return setDoc(doc(db, threadPath, "readCursors", userId), { userId, lastReadAt: new Date(lastReadAt) })
}

defineAccessTable("threads, messages and readCursors", seedConversation, [
	["get the thread", PARTICIPANTS, ({ db, threadPath }) => getDoc(doc(db, threadPath))],
	[
		"list the teacher's threads",
		["teacher"],
		(request) => listThreads(request, where("teacherId", "==", request.actors.teacher.id)),
	],
	[
		"list the teacher's unread threads",
		["teacher"],
		(request) =>
			listThreads(
				request,
				where("teacherId", "==", request.actors.teacher.id),
				where("teacherUnreadCount", ">", 0),
			),
	],
	[
		"list the parent's threads",
		["parent"],
		(request) =>
			listThreads(
				request,
				where("parentId", "==", request.actors.parent.id),
				where("studentId", "in", [request.student.id]),
			),
	],
	[
		"list a student's threads",
		NOBODY,
		(request) => listThreads(request, where("studentId", "==", request.student.id)),
	],
	[
		"update the thread",
		NOBODY,
		({ db, threadPath }) => updateDoc(doc(db, threadPath), { parentUnreadCount: 0 }),
	],
	["list messages", PARTICIPANTS, listMessages],
	["send 5,000 characters", PARTICIPANTS, createMessage({ text: "가".repeat(5000) })],
	["send a photo", PARTICIPANTS, createMessage({ text: "", photo: PHOTO })],
	[
		"send as the parent",
		["parent"],
		(request) => createMessage({ senderId: request.actors.parent.id })(request),
	],
	["send 5,001 characters", NOBODY, createMessage({ text: "a".repeat(5001) })],
	["send an empty message", NOBODY, createMessage({ text: "" })],
	["send a malformed photo", NOBODY, createMessage({ text: "", photo: { ...PHOTO, fileId: "a/b" } })],
	["send with a client-chosen sentAt", NOBODY, createMessage({ sentAt: new Date(0) })],
	["send with an unknown key", NOBODY, createMessage({ readAt: null })],
	[
		"edit a message",
		NOBODY,
		({ db, threadPath }) => updateDoc(doc(db, threadPath, "messages/m1"), { text: "Bye" }),
	],
	["delete a message", NOBODY, ({ db, threadPath }) => deleteDoc(doc(db, threadPath, "messages/m1"))],
	["list cursors", PARTICIPANTS, ({ db, threadPath }) => getDocs(collection(db, threadPath, "readCursors"))],
	["write one's own cursor", PARTICIPANTS, (request) => writeCursor(request, request.actor.id)],
	["write the parent's cursor", ["parent"], (request) => writeCursor(request, request.actors.parent.id)],
	["move a cursor back", NOBODY, (request) => writeCursor(request, request.actors.parent.id, 500)],
	[
		"move a cursor into the future",
		NOBODY,
		(request) => writeCursor(request, request.actor.id, Date.UTC(2999, 0)),
	],
])

async function seedArchivedThread(fixture) {
	await markClassArchived(fixture.classId)
	return seedActorThread(fixture)
}

defineAccessTable("a thread in an archived class", seedArchivedThread, [
	["list messages", PARTICIPANTS, listMessages],
	["send", NOBODY, createMessage()],
])

async function seedThreadOfLostStudent(fixture) {
	await getMembershipRef(fixture.classId, fixture.actors.parent.id).update({
		studentIds: [fixture.classmate.id],
	})
	return seedActorThread(fixture)
}

defineAccessTable(
	"an active thread whose student has left the parent's membership",
	seedThreadOfLostStudent,
	[["list messages", ["teacher"], listMessages]],
)

async function seedInactiveThread(fixture) {
	const thread = await seedActorThread(fixture)
	const linkId = `${fixture.actors.parent.id}_${fixture.student.id}`
	await getClassCollection(fixture.classId, "parentLinks").doc(linkId).delete()
	await syncThread(fixture.classId, linkId)
	return thread
}

defineAccessTable("an inactive thread", seedInactiveThread, [
	["list messages", NOBODY, listMessages],
	["send", NOBODY, createMessage()],
])
