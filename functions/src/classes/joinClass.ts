import { uniq } from "es-toolkit"
import type { Transaction } from "firebase-admin/firestore"
import type { User } from "../../../domain/auth/user"
import {
	isSameStudentChoice,
	joinClassSchema,
	toStudentChoice,
	type StudentChoice,
} from "../../../domain/classes/joinClass"
import { formatClassName } from "../../../domain/classes/schoolClass"
import { AppError } from "../../../domain/failures"
import {
	formatRelationToStudent,
	getParentLinkId,
	MAX_CHILDREN_PER_PARENT,
	MAX_PARENTS_PER_STUDENT,
	type ParentLink,
	type Relation,
} from "../../../domain/roster/parentLink"
import { getStudentLabel, type Student } from "../../../domain/roster/student"
import { firestore } from "../admin"
import { defineCallable } from "../callable"
import { sendNotifications } from "../notifications/sendNotifications"
import { applyOrderedUpdate, type RequestOrigin } from "../requestOrder/requestOrder"
import { applyLinkChanges, getLinkRef, getParentFields, readLinks } from "../roster/parentLinks"
import { readJoinableClass, resolveClassId, type JoinableClass } from "./joinableClass"

/** The number must match or the name be unique, so that a roster change since the preview links no other child. */
function requireStudent(students: Student[], choice: StudentChoice): Student {
	const student = students.find(
		(candidate) =>
			isSameStudentChoice(candidate, choice) ||
			isSameStudentChoice(toStudentChoice(candidate, students), choice),
	)
	if (!student)
		throw new AppError("roster-changed", `no active student with number ${choice.number} has that name`)
	return student
}

function buildNewLink(parent: User, classId: string, studentId: string, relation: Relation): ParentLink {
	return {
		...getParentFields(parent),
		id: getParentLinkId(parent.id, studentId),
		classId,
		studentId,
		relation,
		status: "unconfirmed",
		createdAt: Date.now(),
	}
}

/** The stored link when there is one, so that a retry neither resets its status nor notifies again. */
async function resolveLink(transaction: Transaction, newLink: ParentLink): Promise<ParentLink> {
	const studentLinks = await readLinks(transaction, newLink.classId, "studentId", newLink.studentId)
	const storedLink = studentLinks.find((link) => link.id === newLink.id)
	// The message reaches the caller, so it omits the student's ID.
	if (!storedLink && studentLinks.length >= MAX_PARENTS_PER_STUDENT)
		throw new AppError("too-many-parents", `the student has ${studentLinks.length} links`)
	return storedLink ?? newLink
}

async function saveLinks(
	transaction: Transaction,
	origin: RequestOrigin,
	classId: string,
	savedLinks: ParentLink[],
): Promise<void> {
	const ownLinks = await readLinks(transaction, classId, "parentId", origin.userId)
	const childCount = new Set([...ownLinks, ...savedLinks].map((link) => link.studentId)).size
	if (childCount > MAX_CHILDREN_PER_PARENT)
		throw new AppError("too-many-children", `child count ${childCount} exceeds ${MAX_CHILDREN_PER_PARENT}`)
	const linkRefs = savedLinks.map((link) => getLinkRef(classId, link.id))
	await applyOrderedUpdate(transaction, origin, linkRefs, () =>
		applyLinkChanges(transaction, classId, { savedLinks }),
	)
}

function notifyTeacher(schoolClass: JoinableClass, link: ParentLink, student: Student): Promise<void> {
	const studentLabel = getStudentLabel(student, schoolClass.students)
	return sendNotifications([schoolClass.teacherId], {
		id: `link_${link.id}_${link.createdAt}`,
		classId: schoolClass.id,
		senderId: link.parentId,
		channel: "notices",
		title: `New parent to confirm · ${formatClassName(schoolClass.name)}`,
		body: `${link.parentName} joined as ${formatRelationToStudent(link.relation, studentLabel)}`,
		path: `/classes/${schoolClass.id}/roster/students/${link.studentId}`,
	})
}

export const joinClass = defineCallable(joinClassSchema, async (input, user, origin) => {
	const classId = await resolveClassId(user, input.target)
	const result = await firestore.runTransaction(async (transaction) => {
		const schoolClass = await readJoinableClass(transaction, classId, user.id)
		const students = uniq(input.students.map((choice) => requireStudent(schoolClass.students, choice)))
		const children = await Promise.all(
			students.map(async (student) => ({
				student,
				link: await resolveLink(transaction, buildNewLink(user, classId, student.id, input.relation)),
			})),
		)
		const links = children.map((child) => child.link)
		await saveLinks(transaction, origin, classId, links)
		return { schoolClass, children }
	})
	await Promise.all(
		result.children.map(({ link, student }) => notifyTeacher(result.schoolClass, link, student)),
	)
})
