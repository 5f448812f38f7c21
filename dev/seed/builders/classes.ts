import { FieldValue } from "firebase-admin/firestore"
import { randomUUID } from "node:crypto"
import type { User } from "../../../domain/auth/user"
import type { ClassInvite } from "../../../domain/classes/inviteCode"
import type { SchoolClass } from "../../../domain/classes/schoolClass"
import { getParentLinkId, type ParentLink } from "../../../domain/roster/parentLink"
import type { Student } from "../../../domain/roster/student"
import { DAY_MS } from "../../../domain/time"
import { firestore, getClassRef, getMembershipRef, getUserRef } from "../../../functions/src/admin"
import { generateCode, getClassInviteRef, getInviteCodeRef } from "../../../functions/src/classes/inviteCodes"
import { getBlockedAccountRef, getLinkRef } from "../../../functions/src/roster/parentLinks"
import { getStudentRef } from "../../../functions/src/roster/students"
import type { Account } from "../../accounts/demoAccounts"
import { writeDocuments } from "./writeDocuments"

export async function seedUser(
	account: Account,
	overrides: Partial<Pick<User, "isOperator" | "isSoundEnabled">> = {},
): Promise<Account> {
	await getUserRef(account.id).set({
		role: account.role,
		authProvider: account.role === "teacher" ? "education" : "kakao",
		displayName: account.name,
		photoFileId: null,
		isSoundEnabled: true,
		isOperator: false,
		createdAt: new Date(),
		deletionRequestedAt: null,
		...overrides,
	})
	return account
}

/** Writes a class with its teacher's membership and returns the class ID. */
export async function seedClass(
	teacher: Account,
	{ id: classId = randomUUID(), ...overrides }: Partial<Omit<SchoolClass, "createdAt">> = {},
): Promise<string> {
	const schoolClass = {
		teacherId: teacher.id,
		teacherName: teacher.name,
		teacherPhotoFileId: null,
		name: "3-2",
		school: "Riverside Elementary",
		year: new Date().getFullYear(),
		grade: 3,
		timeZone: "Asia/Seoul",
		officeHoursStart: null,
		officeHoursEnd: null,
		officeDays: [1, 2, 3, 4, 5],
		archived: false,
		createdAt: new Date(),
		...overrides,
	}
	const membership = {
		userId: teacher.id,
		classId,
		role: "teacher",
		studentIds: [],
		confirmedStudentIds: [],
		isClassArchived: schoolClass.archived,
		joinedAt: new Date(),
	}
	await firestore
		.batch()
		.set(getClassRef(classId), schoolClass)
		.set(getMembershipRef(classId, teacher.id), membership)
		.commit()
	return classId
}

export async function seedStudent(
	classId: string,
	{ id = randomUUID(), ...fields }: Pick<Student, "name" | "number"> & Partial<Student>,
): Promise<Student> {
	const student = { archived: false, ...fields }
	await getStudentRef(classId, id).set(student)
	return { id, ...student }
}

export async function seedStudents(classId: string, students: Student[]): Promise<void> {
	await writeDocuments(students.map(({ id, ...student }) => [getStudentRef(classId, id), student]))
}

/** Links a parent to a student and updates the parent's membership. */
export async function seedParentLink(
	classId: string,
	parent: Account,
	studentId: string,
	{ relation = "mother", status = "confirmed" }: Partial<Pick<ParentLink, "relation" | "status">> = {},
): Promise<void> {
	const link = {
		classId,
		studentId,
		parentId: parent.id,
		parentName: parent.name,
		parentPhotoFileId: null,
		relation,
		status,
		createdAt: new Date(),
	}
	const membership = {
		userId: parent.id,
		classId,
		role: "parent",
		studentIds: FieldValue.arrayUnion(studentId),
		confirmedStudentIds:
			status === "confirmed" ? FieldValue.arrayUnion(studentId) : FieldValue.arrayRemove(studentId),
		isClassArchived: false,
		joinedAt: new Date(),
	}
	await firestore
		.batch()
		.set(getLinkRef(classId, getParentLinkId(parent.id, studentId)), link)
		.set(getMembershipRef(classId, parent.id), membership, { merge: true })
		.commit()
}

/** Gives the class an invite code and returns the code. */
export async function seedInviteCode(
	classId: string,
	{ code = generateCode(), expiresAt = Date.now() + DAY_MS }: Partial<ClassInvite> = {},
): Promise<string> {
	await firestore
		.batch()
		.set(getInviteCodeRef(code), { classId, expiresAt: new Date(expiresAt) })
		.set(getClassInviteRef(classId), { code, expiresAt: new Date(expiresAt) })
		.commit()
	return code
}

export async function seedBlockedAccount(
	classId: string,
	parent: Pick<Account, "id" | "name">,
	blockedAt = Date.now(),
): Promise<void> {
	await getBlockedAccountRef(classId, parent.id).set({
		parentId: parent.id,
		parentName: parent.name,
		blockedAt: new Date(blockedAt),
	})
}
