import { randomUUID } from "node:crypto"
import type { User } from "../../../domain/auth/user"
import type { SchoolClass } from "../../../domain/classes/schoolClass"
import { getParentLinkId, type ParentLink } from "../../../domain/roster/parentLink"
import type { Student } from "../../../domain/roster/student"
import { FieldValue } from "firebase-admin/firestore"
import {
	firestore,
	getClassCollection,
	getClassRef,
	getMembershipRef,
	getUserRef,
} from "../../../functions/src/admin"
import type { Account } from "../../accounts/demoAccounts"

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
	await getClassCollection(classId, "students").doc(id).set(student)
	return { id, ...student }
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
		.set(getClassCollection(classId, "parentLinks").doc(getParentLinkId(parent.id, studentId)), link)
		.set(getMembershipRef(classId, parent.id), membership, { merge: true })
		.commit()
}
