import {
	collection,
	deleteDoc,
	doc,
	getDoc,
	getDocs,
	serverTimestamp,
	setDoc,
	updateDoc,
} from "firebase/firestore"
import { randomInt, randomUUID } from "node:crypto"
import { seedClass } from "../../dev/seed/builders/classes"
import { seedAttachment } from "../../dev/seed/builders/media"
import { seedNotice } from "../../dev/seed/builders/notices"
import { mediaFiles } from "../../functions/src/media/mediaFiles"
import { markClassArchived } from "../support/fixtures"
import { ACTIVE_USERS, defineAccessTable, MEMBERS, NOBODY } from "./support/accessTable"
import { PARTICIPANTS, seedActorThread } from "./support/actorThread"

const DOCUMENT = { kind: "document", name: "Plan.pdf", mime: "application/pdf", content: Buffer.from("plan") }

async function seedFile(item, ownerId, isComplete = true) {
	const { fileId } = await seedAttachment(item, ownerId, DOCUMENT)
	await mediaFiles.doc(fileId).update({ isComplete })
	return `mediaFiles/${fileId}`
}

async function seedFiles({ classId, actors: { teacher, parent } }) {
	const item = { classId, itemCollection: "notices", itemId: await seedNotice(classId) }
	const unattached = await seedAttachment({ ...item, itemId: randomUUID() }, teacher.id, DOCUMENT)
	await seedNotice(classId, { attachments: [unattached] })
	return {
		item,
		completePath: await seedFile(item, teacher.id),
		incompletePath: await seedFile(item, teacher.id, false),
		unattachedPath: `mediaFiles/${unattached.fileId}`,
		profilePhotoPath: await seedFile(
			{ classId: null, itemCollection: "users", itemId: parent.id },
			parent.id,
		),
	}
}

function createFile({ db, actor, item }, overrides = {}) {
	const fields = {
		ownerId: actor.id,
		name: "Plan.pdf",
		mime: "application/pdf",
		sizeBytes: 4,
		isComplete: false,
	}
	return setDoc(doc(db, "mediaFiles", randomUUID()), {
		...item,
		...fields,
		createdAt: serverTimestamp(),
		...overrides,
	})
}

defineAccessTable("mediaFiles", seedFiles, [
	["get a notice's file", MEMBERS, ({ db, completePath }) => getDoc(doc(db, completePath))],
	[
		"get a file that a notice refers to but that names another item",
		["teacher"],
		({ db, unattachedPath }) => getDoc(doc(db, unattachedPath)),
	],
	["get a profile photo", ACTIVE_USERS, ({ db, profilePhotoPath }) => getDoc(doc(db, profilePhotoPath))],
	["list", NOBODY, ({ db }) => getDocs(collection(db, "mediaFiles"))],
	["create for a notice", ["teacher"], (request) => createFile(request)],
	[
		"create for a parent's profile",
		["parent"],
		(request) =>
			createFile(request, { classId: null, itemCollection: "users", itemId: request.actors.parent.id }),
	],
	[
		"create for a campaign",
		["operator"],
		(request) => createFile(request, { classId: null, itemCollection: "adCampaigns" }),
	],
	["create with another owner", NOBODY, (request) => createFile(request, { ownerId: "someone-else" })],
	[
		"create with a number as classId",
		NOBODY,
		async (request) => {
			const classId = randomInt(2 ** 47)
			await seedClass(request.actors.teacher, { id: String(classId) })
			return createFile(request, { classId })
		},
	],
	["create as complete", NOBODY, (request) => createFile(request, { isComplete: true })],
	[
		"create 20 MB for a notice",
		["teacher"],
		(request) => createFile(request, { sizeBytes: 20 * 1024 * 1024 }),
	],
	[
		"create over 20 MB for a notice",
		NOBODY,
		(request) => createFile(request, { sizeBytes: 20 * 1024 * 1024 + 1 }),
	],
	...[
		["image/jpeg", 20],
		["video/mp4", 300],
	].flatMap(([mime, maxSizeMb]) => {
		const createRecordFile = (excessBytes) => (request) =>
			createFile(request, {
				itemCollection: "classRecords",
				mime,
				sizeBytes: maxSizeMb * 1024 * 1024 + excessBytes,
			})
		return [
			[`create ${maxSizeMb} MB of ${mime} for a record`, ["teacher"], createRecordFile(0)],
			[`create over ${maxSizeMb} MB of ${mime} for a record`, NOBODY, createRecordFile(1)],
		]
	}),
	[
		"mark complete",
		["teacher"],
		async ({ db, item, actors }) =>
			updateDoc(doc(db, await seedFile(item, actors.teacher.id, false)), { isComplete: true }),
	],
	[
		"update itemId",
		NOBODY,
		({ db, incompletePath }) => updateDoc(doc(db, incompletePath), { itemId: "other", isComplete: true }),
	],
	["delete", NOBODY, ({ db, completePath }) => deleteDoc(doc(db, completePath))],
])

defineAccessTable("chunks", seedFiles, [
	["get a notice's chunk", MEMBERS, ({ db, completePath }) => getDoc(doc(db, completePath, "chunks/0"))],
	[
		"get an unattached file's chunk",
		["teacher"],
		({ db, unattachedPath }) => getDoc(doc(db, unattachedPath, "chunks/0")),
	],
	[
		"write while incomplete",
		["teacher"],
		({ db, incompletePath }) => setDoc(doc(db, incompletePath, "chunks/0"), { data: "AAAA" }),
	],
	[
		"write past the file's size",
		NOBODY,
		({ db, incompletePath }) => setDoc(doc(db, incompletePath, "chunks/1"), { data: "AAAA" }),
	],
	[
		"write once complete",
		NOBODY,
		({ db, completePath }) => setDoc(doc(db, completePath, "chunks/0"), { data: "AAAA" }),
	],
])

async function seedThreadItem(fixture) {
	const { classId, threadId } = (await seedActorThread(fixture)).scope
	return { item: { classId, itemCollection: "threads", itemId: threadId } }
}

defineAccessTable("files of a thread", seedThreadItem, [
	["create", PARTICIPANTS, createFile],
	[
		"create a photo over 20 MB",
		NOBODY,
		(request) => createFile(request, { mime: "image/jpeg", sizeBytes: 20 * 1024 * 1024 + 1 }),
	],
])

async function seedArchivedThreadItem(fixture) {
	await markClassArchived(fixture.classId)
	return seedThreadItem(fixture)
}

defineAccessTable("files in an archived class", seedArchivedThreadItem, [
	["create for a thread", NOBODY, createFile],
	["create for a notice", NOBODY, (request) => createFile(request, { itemCollection: "notices" })],
])
