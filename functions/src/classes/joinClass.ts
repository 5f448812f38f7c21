import { sortBy } from "es-toolkit"
import type { Transaction } from "firebase-admin/firestore"
import type { User } from "../../../domain/auth/user"
import {
	classPreviewSchema,
	joinClassSchema,
	joinTargetSchema,
	type ClassPreview,
	type JoinTarget,
} from "../../../domain/classes/joinClass"
import { formatClassName, schoolClassSchema, type SchoolClass } from "../../../domain/classes/schoolClass"
import { parseDocument } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import {
	formatRelationToStudent,
	getParentLinkId,
	MAX_CHILDREN_PER_PARENT,
	MAX_PARENTS_PER_STUDENT,
	type ParentLink,
} from "../../../domain/roster/parentLink"
import { getStudentLabel, type Student } from "../../../domain/roster/student"
import { firestore, getClassRef } from "../admin"
import { assertClassMember, assertRole } from "../authorization"
import { defineCallable } from "../callable"
import { sendNotifications } from "../notifications/sendNotifications"
import { applyLinkChanges, getBlockedAccountRef, getParentFields, readLinks } from "../roster/parentLinks"
import { readActiveStudents } from "../roster/students"
import { resolveInviteCode } from "./resolveInviteCode"

async function resolveClassId(user: User, target: JoinTarget): Promise<string> {
	assertRole(user, "parent")
	if ("code" in target) return resolveInviteCode(user.id, target.code, Date.now())
	await assertClassMember(user.id, target.classId)
	return target.classId
}

async function readJoinableClass(
	transaction: Transaction,
	classId: string,
	parentId: string,
): Promise<SchoolClass & { students: Student[] }> {
	const [classSnapshot, block, students] = await Promise.all([
		transaction.get(getClassRef(classId)),
		transaction.get(getBlockedAccountRef(classId, parentId)),
		readActiveStudents(transaction, classId),
	])
	if (!classSnapshot.exists || classSnapshot.get("archived"))
		throw new AppError("invite-code-not-found", `class ${classId} is deleted or archived`)
	if (block.exists) throw new AppError("account-blocked", `user ${parentId} is blocked in class ${classId}`)
	return { ...parseDocument(schoolClassSchema, classSnapshot), students: sortBy(students, ["number"]) }
}

/** The stored link when there is one, so that a retry neither resets its status nor notifies again. */
async function resolveLink(transaction: Transaction, newLink: ParentLink): Promise<ParentLink> {
	const studentLinks = await readLinks(transaction, newLink.classId, "studentId", newLink.studentId)
	const storedLink = studentLinks.find((link) => link.id === newLink.id)
	if (!storedLink && studentLinks.length >= MAX_PARENTS_PER_STUDENT)
		throw new AppError("too-many-parents", `student ${newLink.studentId} has ${studentLinks.length} links`)
	return storedLink ?? newLink
}

function requireStudentLabel(students: Student[], studentId: string): string {
	const student = students.find(({ id }) => id === studentId)
	if (!student) throw new AppError("student-not-found", `student ${studentId} is not active`)
	return getStudentLabel(student, students)
}

function notifyTeacher(schoolClass: SchoolClass, link: ParentLink, studentLabel: string): Promise<void> {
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

export const previewClass = defineCallable(joinTargetSchema, async (target, user): Promise<ClassPreview> => {
	const classId = await resolveClassId(user, target)
	return classPreviewSchema.parse(
		await firestore.runTransaction((transaction) => readJoinableClass(transaction, classId, user.id), {
			readOnly: true,
		}),
	)
})

export const joinClass = defineCallable(joinClassSchema, async ({ target, studentIds, relation }, user) => {
	const classId = await resolveClassId(user, target)
	const newLinks = studentIds.map((studentId): ParentLink => ({
		...getParentFields(user),
		id: getParentLinkId(user.id, studentId),
		classId,
		studentId,
		relation,
		status: "unconfirmed",
		createdAt: Date.now(),
	}))

	const { schoolClass, savedLinks } = await firestore.runTransaction(async (transaction) => {
		const schoolClass = await readJoinableClass(transaction, classId, user.id)
		for (const studentId of studentIds) requireStudentLabel(schoolClass.students, studentId)
		const ownLinks = await readLinks(transaction, classId, "parentId", user.id)
		const childCount = new Set([...ownLinks, ...newLinks].map((link) => link.studentId)).size
		if (childCount > MAX_CHILDREN_PER_PARENT)
			throw new AppError("too-many-children", `child count ${childCount} exceeds ${MAX_CHILDREN_PER_PARENT}`)
		const savedLinks = await Promise.all(newLinks.map((link) => resolveLink(transaction, link)))
		await applyLinkChanges(transaction, classId, { savedLinks })
		return { schoolClass, savedLinks }
	})

	await Promise.all(
		savedLinks.map((link) =>
			notifyTeacher(schoolClass, link, requireStudentLabel(schoolClass.students, link.studentId)),
		),
	)
})
