import { sortBy, uniq } from "es-toolkit"
import type { Transaction } from "firebase-admin/firestore"
import type { User } from "../../../domain/auth/user"
import {
	classPreviewSchema,
	isSameStudentChoice,
	joinClassSchema,
	joinTargetSchema,
	type ClassPreview,
	type JoinTarget,
	type StudentChoice,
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
import { applyOrderedUpdate } from "../requestOrder/requestOrder"
import {
	applyLinkChanges,
	getBlockedAccountRef,
	getLinkRef,
	getParentFields,
	readLinks,
} from "../roster/parentLinks"
import { readActiveStudents } from "../roster/students"
import { resolveInviteCode } from "./resolveInviteCode"

type JoinableClass = SchoolClass & { students: Student[] }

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
): Promise<JoinableClass> {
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
	// The message reaches the caller, so it omits the student's ID.
	if (!storedLink && studentLinks.length >= MAX_PARENTS_PER_STUDENT)
		throw new AppError("too-many-parents", `the student has ${studentLinks.length} links`)
	return storedLink ?? newLink
}

/** Both the name and the number must match, so that a renumbering since the preview links no other child. */
function requireStudent(students: Student[], choice: StudentChoice): Student {
	const student = students.find((candidate) => isSameStudentChoice(candidate, choice))
	if (!student)
		throw new AppError("roster-changed", `no active student with number ${choice.number} has that name`)
	return student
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

export const previewClass = defineCallable(joinTargetSchema, async (target, user): Promise<ClassPreview> => {
	const classId = await resolveClassId(user, target)
	const [schoolClass, ownLinks] = await firestore.runTransaction(
		(transaction) =>
			Promise.all([
				readJoinableClass(transaction, classId, user.id),
				readLinks(transaction, classId, "parentId", user.id),
			]),
		{ readOnly: true },
	)
	const students = schoolClass.students.map(({ id, name, number }) => ({
		name,
		number,
		isLinked: ownLinks.some((link) => link.studentId === id),
	}))
	return classPreviewSchema.parse({ ...schoolClass, students })
})

export const joinClass = defineCallable(
	joinClassSchema,
	async ({ target, students: choices, relation }, user, origin) => {
		const classId = await resolveClassId(user, target)
		const buildLink = (studentId: string): ParentLink => ({
			...getParentFields(user),
			id: getParentLinkId(user.id, studentId),
			classId,
			studentId,
			relation,
			status: "unconfirmed",
			createdAt: Date.now(),
		})

		const { schoolClass, children } = await firestore.runTransaction(async (transaction) => {
			const schoolClass = await readJoinableClass(transaction, classId, user.id)
			const students = uniq(choices.map((choice) => requireStudent(schoolClass.students, choice)))
			const ownLinks = await readLinks(transaction, classId, "parentId", user.id)
			const children = await Promise.all(
				students.map(async (student) => ({
					student,
					link: await resolveLink(transaction, buildLink(student.id)),
				})),
			)
			const savedLinks = children.map((child) => child.link)
			const childCount = new Set([...ownLinks, ...savedLinks].map((link) => link.studentId)).size
			if (childCount > MAX_CHILDREN_PER_PARENT)
				throw new AppError(
					"too-many-children",
					`child count ${childCount} exceeds ${MAX_CHILDREN_PER_PARENT}`,
				)
			const linkRefs = savedLinks.map((link) => getLinkRef(classId, link.id))
			await applyOrderedUpdate(transaction, origin, linkRefs, () =>
				applyLinkChanges(transaction, classId, { savedLinks }),
			)
			return { schoolClass, children }
		})

		await Promise.all(children.map(({ link, student }) => notifyTeacher(schoolClass, link, student)))
	},
)
