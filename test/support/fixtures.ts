import { randomUUID } from "node:crypto"
import { seedClass, seedParentLink, seedStudent, seedUser } from "../../dev/seed/builders/classes"
import { getClassCollection, getClassRef, getUserRef } from "../../functions/src/admin"
import "./retryAbortedReads"

/** An account that has never signed in. */
export function buildAccount(role, name) {
	return { id: `${role}-${randomUUID()}`, name, role }
}

export function createTeacher(name = "Ms. Park") {
	return seedUser(buildAccount("teacher", name))
}

export function createParent(name = "Sora Kim") {
	return seedUser(buildAccount("parent", name))
}

export function createOperator() {
	return seedUser(buildAccount("parent", "Dana Wolfe"), { isOperator: true })
}

/** `link` takes the parent's `name`, and the link's `relation` and `status`. */
export async function createLinkedParent(classId, studentId, { name, ...link } = {}) {
	const parent = await createParent(name)
	await seedParentLink(classId, parent, studentId, link)
	return parent
}

/** Ms. Park's class 3-2, with the student Minjun and his confirmed mother, Sora Kim. */
export async function createTestClass(classFields = {}) {
	const teacher = await createTeacher()
	const classId = await seedClass(teacher, classFields)
	const student = await seedStudent(classId, { name: "Minjun", number: 1 })
	const parent = await createLinkedParent(classId, student.id)
	return { classId, teacher, student, parent }
}

/** Sets the archived flags without the side effects of the callable. */
export async function markClassArchived(classId) {
	const memberships = await getClassCollection(classId, "memberships").listDocuments()
	await Promise.all([
		getClassRef(classId).update({ archived: true }),
		...memberships.map((membership) => membership.update({ isClassArchived: true })),
	])
}

/** The documents of an Admin SDK query, each with its `id`. */
export async function readAll(query) {
	return (await query.get()).docs.map((document) => ({ id: document.id, ...document.data() }))
}

export function readNotifications(account) {
	return readAll(getUserRef(account.id).collection("notificationRequests").orderBy("createdAt"))
}

export async function readNotificationTitles(account) {
	return (await readNotifications(account)).map((notification) => notification.title)
}

/** The commit time of each of the account's notification requests. */
export async function readNotificationTimes(account) {
	const { docs } = await getUserRef(account.id).collection("notificationRequests").get()
	return docs.map((request) => request.createTime)
}
