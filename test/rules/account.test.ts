import {
	collection,
	deleteDoc,
	deleteField,
	doc,
	getDoc,
	getDocs,
	limit,
	orderBy,
	query,
	setDoc,
	updateDoc,
} from "firebase/firestore"
import { firestore } from "../../functions/src/admin"
import { sendNotifications } from "../../functions/src/notifications/sendNotifications"
import { ACTIVE_USERS, defineAccessTable, NOBODY } from "./support/accessTable"

function updateOwnProfile(changes) {
	return ({ db, actor }) => updateDoc(doc(db, "users", actor.id), changes)
}

function updateParentProfile(changes) {
	return ({ db, actors }) => updateDoc(doc(db, "users", actors.parent.id), changes)
}

defineAccessTable("users", () => ({}), [
	["get one's own", ACTIVE_USERS, ({ db, actor }) => getDoc(doc(db, "users", actor.id))],
	["get a parent's", ["parent"], ({ db, actors }) => getDoc(doc(db, "users", actors.parent.id))],
	["list", NOBODY, ({ db }) => getDocs(collection(db, "users"))],
	["update one's own sound setting", ACTIVE_USERS, updateOwnProfile({ isSoundEnabled: false })],
	["update a parent's name at its limit", ["parent"], updateParentProfile({ displayName: "가".repeat(60) })],
	["update a parent's photo", ["parent"], updateParentProfile({ photoFileId: "file-1" })],
	["update with a 61-character name", NOBODY, updateOwnProfile({ displayName: "a".repeat(61) })],
	["update with a blank name", NOBODY, updateOwnProfile({ displayName: "  " })],
	["update with a path as photoFileId", NOBODY, updateOwnProfile({ photoFileId: "a/chunks/0" })],
	["update with a text isSoundEnabled", NOBODY, updateOwnProfile({ isSoundEnabled: "no" })],
	["update role", NOBODY, updateParentProfile({ role: "teacher" })],
	["update isOperator", NOBODY, updateParentProfile({ isOperator: true })],
	["update authProvider", NOBODY, updateParentProfile({ authProvider: "education" })],
	["remove deletionRequestedAt", NOBODY, updateOwnProfile({ deletionRequestedAt: deleteField() })],
	["update with an unknown key", NOBODY, updateOwnProfile({ phoneNumber: "010" })],
	["delete", NOBODY, ({ db, actor }) => deleteDoc(doc(db, "users", actor.id))],
])

defineAccessTable(
	"a missing profile",
	async ({ actors }) => void (await firestore.doc(`users/${actors.unlinkedParent.id}`).delete()),
	[
		[
			"create",
			NOBODY,
			({ db, actors }) => setDoc(doc(db, "users", actors.unlinkedParent.id), { role: "teacher" }),
		],
	],
)

function seedNotifications({ classId, actors }) {
	const content = {
		id: "n1",
		classId,
		senderId: null,
		channel: "notices",
		title: "Trip",
		body: "",
		path: "/",
	}
	return sendNotifications([actors.parent.id, actors.deletedAccount.id], content)
}

function getRequests(db, account) {
	return collection(db, "users", account.id, "notificationRequests")
}

defineAccessTable("notificationRequests", seedNotifications, [
	[
		"list one's own",
		ACTIVE_USERS,
		({ db, actor }) => getDocs(query(getRequests(db, actor), orderBy("createdAt", "desc"), limit(20))),
	],
	["get a parent's", ["parent"], ({ db, actors }) => getDoc(doc(getRequests(db, actors.parent), "n1"))],
	["create", NOBODY, ({ db, actors }) => setDoc(doc(getRequests(db, actors.parent), "n2"), { title: "Hi" })],
	[
		"update",
		NOBODY,
		({ db, actors }) => updateDoc(doc(getRequests(db, actors.parent), "n1"), { title: "Hi" }),
	],
	["delete", NOBODY, ({ db, actors }) => deleteDoc(doc(getRequests(db, actors.parent), "n1"))],
])

for (const name of ["signInAttempts", "signInCodes"]) {
	const seedRecord = async () => ({
		path: (await firestore.collection(name).add({ provider: "kakao" })).path,
	})
	defineAccessTable(name, seedRecord, [
		["get", NOBODY, ({ db, path }) => getDoc(doc(db, path))],
		["list", NOBODY, ({ db }) => getDocs(collection(db, name))],
		["create", NOBODY, ({ db }) => setDoc(doc(collection(db, name)), { provider: "kakao" })],
		["update", NOBODY, ({ db, path }) => updateDoc(doc(db, path), { secretHash: "0" })],
		["delete", NOBODY, ({ db, path }) => deleteDoc(doc(db, path))],
	])
}
