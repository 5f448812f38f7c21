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
import { getClassCollection } from "../../functions/src/admin"
import { seedTestAlbum } from "../support/albumFixtures"
import { markClassArchived } from "../support/fixtures"
import { defineAccessTable, MEMBERS, NOBODY } from "./support/accessTable"

async function seedAlbumWithTombstone({ classId }) {
	await getClassCollection(classId, "photos").doc("removed").set({ isDeleted: true })
	return seedTestAlbum(classId, 2)
}

function createAlbum(overrides = {}) {
	return ({ db, classPath }) =>
		setDoc(doc(db, classPath, "albums", randomUUID()), {
			title: "Trip",
			date: "2027-01-19",
			createdAt: serverTimestamp(),
			...overrides,
		})
}

function renameAlbum({ db, classPath, albumId }) {
	return updateDoc(doc(db, classPath, "albums", albumId), { title: "Zoo" })
}

function deleteAlbum({ db, classPath }) {
	return deleteDoc(doc(db, classPath, "albums", randomUUID()))
}

function createPhoto({ id, ...overrides } = {}) {
	return ({ db, classPath, albumId, photos: [{ attachment }] }) =>
		setDoc(doc(db, classPath, "photos", id ?? randomUUID()), {
			albumId,
			batchId: "batch-1",
			sortKey: Date.now(),
			attachment,
			uploadedAt: serverTimestamp(),
			...overrides,
		})
}

function removePhoto({ db, classPath, photos }) {
	return setDoc(doc(db, classPath, "photos", photos[1].id), { isDeleted: true })
}

defineAccessTable("albums", seedAlbumWithTombstone, [
	[
		"list albums",
		MEMBERS,
		({ db, classPath }) =>
			getDocs(
				query(
					collection(db, classPath, "albums"),
					orderBy("date", "desc"),
					orderBy("createdAt", "desc"),
					limit(20),
				),
			),
	],
	["create an album", ["teacher"], createAlbum()],
	["create an album with a 101-character title", NOBODY, createAlbum({ title: "a".repeat(101) })],
	["create an album with a malformed date", NOBODY, createAlbum({ date: "19/01/2027" })],
	["create an album with an unknown key", NOBODY, createAlbum({ photoCount: 3 })],
	["rename an album", ["teacher"], renameAlbum],
	["delete an album", ["teacher"], deleteAlbum],
	[
		"get a summary",
		MEMBERS,
		({ db, classPath, albumId }) => getDoc(doc(db, classPath, "albumSummaries", albumId)),
	],
	[
		"write a summary",
		NOBODY,
		({ db, classPath, albumId }) =>
			setDoc(doc(db, classPath, "albumSummaries", albumId), { photoCount: 9, coverFileId: "f1" }),
	],
	[
		"list an album's photos",
		MEMBERS,
		({ db, classPath, albumId }) =>
			getDocs(
				query(
					collection(db, classPath, "photos"),
					where("albumId", "==", albumId),
					orderBy("sortKey", "desc"),
					limit(51),
				),
			),
	],
	[
		"download a photo",
		MEMBERS,
		({ db, photos }) => getDoc(doc(db, "mediaFiles", photos[0].attachment.fileId, "chunks", "0")),
	],
	["add a photo", ["teacher"], createPhoto()],
	["add a photo to a deleted album", NOBODY, createPhoto({ albumId: "deleted" })],
	["add a photo with a 16-digit sortKey", NOBODY, createPhoto({ sortKey: Number.MAX_SAFE_INTEGER })],
	["remove a photo", ["teacher"], removePhoto],
	["restore a removed photo", NOBODY, createPhoto({ id: "removed" })],
	["delete a tombstone", NOBODY, ({ db, classPath }) => deleteDoc(doc(db, classPath, "photos", "removed"))],
])

async function seedArchivedAlbum({ classId }) {
	await markClassArchived(classId)
	return seedTestAlbum(classId, 2)
}

defineAccessTable("albums in an archived class", seedArchivedAlbum, [
	["create an album", NOBODY, createAlbum()],
	["rename an album", NOBODY, renameAlbum],
	["delete an album", NOBODY, deleteAlbum],
	["add a photo", NOBODY, createPhoto()],
	["remove a photo", NOBODY, removePhoto],
])
