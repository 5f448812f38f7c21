import {
	collection,
	collectionGroup,
	deleteDoc,
	doc,
	documentId,
	getDoc,
	getDocs,
	query,
	setDoc,
	updateDoc,
	where,
} from "firebase/firestore"
import { markClassArchived } from "../support/fixtures"
import { defineAccessTable, MEMBERS, NOBODY, STUDENT_PARENTS } from "./support/accessTable"

const OFFICE_HOURS = { officeHoursStart: "08:30", officeHoursEnd: "16:30", officeDays: [1, 3, 5] }

function seedNothing() {}

function updateClass(changes) {
	return ({ db, classPath }) => updateDoc(doc(db, classPath), changes)
}

function updateStudent(changes) {
	return ({ db, classPath, student }) => updateDoc(doc(db, classPath, "students", student.id), changes)
}

function listCollection(name, ...constraints) {
	return ({ db, classPath }) => getDocs(query(collection(db, classPath, name), ...constraints))
}

function writeOwnDocument(name) {
	return ({ db, classPath, actor }) =>
		setDoc(doc(db, classPath, name, actor.id), { userId: actor.id, parentId: actor.id })
}

defineAccessTable("classes", seedNothing, [
	["get", MEMBERS, ({ db, classPath }) => getDoc(doc(db, classPath))],
	["list", NOBODY, ({ db }) => getDocs(collection(db, "classes"))],
	["create", NOBODY, ({ db, actor }) => setDoc(doc(db, "classes", actor.id), { teacherId: actor.id })],
	["delete", NOBODY, ({ db, classPath }) => deleteDoc(doc(db, classPath))],
	["update the details", ["teacher"], updateClass({ name: "4-1", school: "Hillside", year: 2028, grade: 4 })],
	["update to an empty name", NOBODY, updateClass({ name: "" })],
	["update to grade 13", NOBODY, updateClass({ grade: 13 })],
	["set office hours", ["teacher"], updateClass(OFFICE_HOURS)],
	["clear office hours", ["teacher"], updateClass({ officeHoursStart: null, officeHoursEnd: null })],
	["set office hours without an end", NOBODY, updateClass({ ...OFFICE_HOURS, officeHoursEnd: null })],
	["set office day 7", NOBODY, updateClass({ ...OFFICE_HOURS, officeDays: [7] })],
	["update teacherId", NOBODY, updateClass({ teacherId: "another" })],
	["update archived", NOBODY, updateClass({ archived: true })],
])

defineAccessTable("students", seedNothing, [
	["list active students", ["teacher"], listCollection("students", where("archived", "==", false))],
	["list archived students", ["teacher"], listCollection("students", where("archived", "==", true))],
	[
		"list one student by ID",
		["teacher", ...STUDENT_PARENTS],
		(request) => listCollection("students", where(documentId(), "in", [request.student.id]))(request),
	],
	["update the name and number", NOBODY, updateStudent({ name: "김민준", number: 12 })],
	["update archived", NOBODY, updateStudent({ archived: true })],
	[
		"create",
		NOBODY,
		({ db, classPath }) =>
			setDoc(doc(db, classPath, "students", "new"), { name: "Leo", number: 3, archived: false }),
	],
	["delete", NOBODY, ({ db, classPath, student }) => deleteDoc(doc(db, classPath, "students", student.id))],
])

defineAccessTable("memberships, links and invite codes", seedNothing, [
	[
		"list a parent's memberships",
		["parent"],
		({ db, actors }) =>
			getDocs(query(collectionGroup(db, "memberships"), where("userId", "==", actors.parent.id))),
	],
	["list memberships", ["teacher"], listCollection("memberships")],
	["write a membership", NOBODY, writeOwnDocument("memberships")],
	["list parentLinks", ["teacher"], listCollection("parentLinks")],
	[
		"list a parent's links",
		["teacher", "parent"],
		(request) => listCollection("parentLinks", where("parentId", "==", request.actors.parent.id))(request),
	],
	[
		"confirm a link",
		NOBODY,
		({ db, classPath, actors, student }) =>
			updateDoc(doc(db, classPath, "parentLinks", `${actors.unconfirmedParent.id}_${student.id}`), {
				status: "confirmed",
			}),
	],
	["list archivedParentLinks", NOBODY, listCollection("archivedParentLinks")],
	["write an archived link", NOBODY, writeOwnDocument("archivedParentLinks")],
	["list blockedAccounts", ["teacher"], listCollection("blockedAccounts")],
	[
		"delete a block",
		NOBODY,
		({ db, classPath, actor }) => deleteDoc(doc(db, classPath, "blockedAccounts", actor.id)),
	],
	["get the invite", ["teacher"], ({ db, classPath }) => getDoc(doc(db, classPath, "settings", "invite"))],
	[
		"write the invite",
		NOBODY,
		({ db, classPath }) => setDoc(doc(db, classPath, "settings", "invite"), { code: "AAAAAA" }),
	],
	["get an invite code", NOBODY, ({ db }) => getDoc(doc(db, "inviteCodes", "AAAAAA"))],
	[
		"write an invite code",
		NOBODY,
		({ db, classId }) => setDoc(doc(db, "inviteCodes", "AAAAAA"), { classId }),
	],
	["reset the rate limit", NOBODY, ({ db, actor }) => deleteDoc(doc(db, "inviteRateLimits", actor.id))],
])

defineAccessTable("an archived class", ({ classId }) => markClassArchived(classId), [
	["get", MEMBERS, ({ db, classPath }) => getDoc(doc(db, classPath))],
	["update the details", NOBODY, updateClass({ name: "4-1" })],
])
