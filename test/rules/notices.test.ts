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
import { seedNotice, seedNoticeDraft, seedNoticeReads } from "../../dev/seed/builders/notices"
import { markClassArchived } from "../support/fixtures"
import { CLASS_PARENTS, defineAccessTable, MEMBERS, NOBODY } from "./support/accessTable"

const ATTACHMENT = {
	fileId: "f1",
	thumbnailFileId: "t1",
	kind: "photo",
	name: "Map.jpg",
	mime: "image/jpeg",
	sizeBytes: 10,
	durationSec: null,
}

function createNotice(overrides = {}) {
	return ({ db, classPath }) =>
		setDoc(doc(db, classPath, "notices", randomUUID()), {
			title: "Trip",
			body: "",
			attachments: [],
			version: 1,
			isPinned: false,
			publishedAt: serverTimestamp(),
			notifiedAt: serverTimestamp(),
			editedAt: null,
			...overrides,
		})
}

function updateNotice(changes) {
	return ({ db, classPath, noticeId }) => updateDoc(doc(db, classPath, "notices", noticeId), changes)
}

function writeDraft({ db, classPath }, draftId, overrides = {}) {
	return setDoc(doc(db, classPath, "noticeDrafts", draftId), {
		title: "Trip",
		body: "",
		attachments: [],
		otherClassIds: [],
		scheduledAt: null,
		updatedAt: serverTimestamp(),
		...overrides,
	})
}

function createDraft(overrides) {
	return (request) => writeDraft(request, randomUUID(), overrides)
}

function deleteDocument(collectionName) {
	return ({ db, classPath }) => deleteDoc(doc(db, classPath, collectionName, randomUUID()))
}

function writeRead({ db, classPath, noticeId }, userId, overrides = {}) {
	return setDoc(doc(db, classPath, "noticeReads", `${noticeId}_${userId}`), {
		noticeId,
		userId,
		version: 1,
		readAt: serverTimestamp(),
		...overrides,
	})
}

async function seedReadNotice({ classId, actors }) {
	const noticeId = await seedNotice(classId)
	await seedNoticeReads(classId, noticeId, [actors.parent.id])
	return { noticeId }
}

defineAccessTable("notices", seedReadNotice, [
	["get", MEMBERS, ({ db, classPath, noticeId }) => getDoc(doc(db, classPath, "notices", noticeId))],
	[
		"list newest first",
		MEMBERS,
		({ db, classPath }) =>
			getDocs(query(collection(db, classPath, "notices"), orderBy("publishedAt", "desc"), limit(20))),
	],
	[
		"list pinned",
		MEMBERS,
		({ db, classPath }) =>
			getDocs(query(collection(db, classPath, "notices"), where("isPinned", "==", true))),
	],
	["create", ["teacher"], createNotice()],
	[
		"create at every limit",
		["teacher"],
		createNotice({
			title: "가".repeat(100),
			body: "가".repeat(5000),
			attachments: Array(10).fill(ATTACHMENT),
		}),
	],
	["create with a 101-character title", NOBODY, createNotice({ title: "a".repeat(101) })],
	["create with a 5,001-character body", NOBODY, createNotice({ body: "a".repeat(5001) })],
	["create with 11 attachments", NOBODY, createNotice({ attachments: Array(11).fill(ATTACHMENT) })],
	["create with a malformed attachment", NOBODY, createNotice({ attachments: [{ ...ATTACHMENT, name: 1 }] })],
	["create with an unknown key", NOBODY, createNotice({ isUrgent: true })],
	["create with a client-chosen publishedAt", NOBODY, createNotice({ publishedAt: new Date(0) })],
	[
		"update with 10 attachments",
		["teacher"],
		updateNotice({ attachments: Array(10).fill(ATTACHMENT), version: 2, editedAt: serverTimestamp() }),
	],
	["pin", NOBODY, updateNotice({ isPinned: true })],
	["update publishedAt", NOBODY, updateNotice({ publishedAt: serverTimestamp() })],
	["delete", ["teacher"], deleteDocument("notices")],
])

async function seedArchivedNotice({ classId }) {
	await markClassArchived(classId)
	return { noticeId: await seedNotice(classId) }
}

defineAccessTable("notices in an archived class", seedArchivedNotice, [
	["list", MEMBERS, ({ db, classPath }) => getDocs(collection(db, classPath, "notices"))],
	["create", NOBODY, createNotice()],
	["update", NOBODY, updateNotice({ title: "Edited" })],
	["delete", NOBODY, deleteDocument("notices")],
	["create a draft", NOBODY, createDraft()],
	["delete a draft", NOBODY, deleteDocument("noticeDrafts")],
	["write one's own read", NOBODY, (request) => writeRead(request, request.actor.id)],
])

async function seedDraftAndNotice({ classId }) {
	return { draftId: await seedNoticeDraft(classId), noticeId: await seedNotice(classId) }
}

const FULL_DRAFT = {
	attachments: Array(10).fill(ATTACHMENT),
	otherClassIds: Array(20).fill("class-1"),
	scheduledAt: new Date("2999-01-01"),
}

defineAccessTable("noticeDrafts", seedDraftAndNotice, [
	["get", ["teacher"], ({ db, classPath, draftId }) => getDoc(doc(db, classPath, "noticeDrafts", draftId))],
	[
		"list",
		["teacher"],
		({ db, classPath }) =>
			getDocs(query(collection(db, classPath, "noticeDrafts"), orderBy("updatedAt", "desc"), limit(10))),
	],
	["create at every limit", ["teacher"], createDraft(FULL_DRAFT)],
	["update at every limit", ["teacher"], (request) => writeDraft(request, request.draftId, FULL_DRAFT)],
	["create with a path as a class ID", NOBODY, createDraft({ otherClassIds: ["a/notices/b"] })],
	["create with a number as a class ID", NOBODY, createDraft({ otherClassIds: [1] })],
	["create with a text scheduledAt", NOBODY, createDraft({ scheduledAt: "tomorrow" })],
	["create under a published notice's ID", NOBODY, (request) => writeDraft(request, request.noticeId)],
	["delete", ["teacher"], deleteDocument("noticeDrafts")],
])

defineAccessTable("noticeReads", seedReadNotice, [
	[
		"get a parent's read",
		["teacher", "parent"],
		({ db, classPath, noticeId, actors }) =>
			getDoc(doc(db, classPath, "noticeReads", `${noticeId}_${actors.parent.id}`)),
	],
	["list all", ["teacher"], ({ db, classPath }) => getDocs(collection(db, classPath, "noticeReads"))],
	[
		"list a parent's reads",
		["teacher", "parent"],
		({ db, classPath, noticeId, actors }) =>
			getDocs(
				query(
					collection(db, classPath, "noticeReads"),
					where("userId", "==", actors.parent.id),
					where("noticeId", "in", [noticeId]),
				),
			),
	],
	["write one's own read", CLASS_PARENTS, (request) => writeRead(request, request.actor.id)],
	["write a parent's read", ["parent"], (request) => writeRead(request, request.actors.parent.id)],
	[
		"write a read of a future version",
		NOBODY,
		(request) => writeRead(request, request.actor.id, { version: 2 }),
	],
])

defineAccessTable("noticeReadSummaries", seedReadNotice, [
	[
		"get",
		["teacher"],
		({ db, classPath, noticeId }) => getDoc(doc(db, classPath, "noticeReadSummaries", noticeId)),
	],
	[
		"write",
		NOBODY,
		({ db, classPath, noticeId }) =>
			setDoc(doc(db, classPath, "noticeReadSummaries", noticeId), { version: 1, readerIds: [] }),
	],
])
