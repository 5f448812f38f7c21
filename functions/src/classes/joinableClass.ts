import { sortBy } from "es-toolkit"
import type { Transaction } from "firebase-admin/firestore"
import type { User } from "../../../domain/auth/user"
import type { JoinTarget } from "../../../domain/classes/joinClass"
import { schoolClassSchema, type SchoolClass } from "../../../domain/classes/schoolClass"
import { parseDocument } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import type { Student } from "../../../domain/roster/student"
import { getClassRef } from "../admin"
import { assertClassMember, assertRole } from "../authorization"
import { getBlockedAccountRef } from "../roster/parentLinks"
import { readActiveStudents } from "../roster/students"
import { resolveInviteCode } from "./resolveInviteCode"

export type JoinableClass = SchoolClass & { students: Student[] }

export async function resolveClassId(user: User, target: JoinTarget): Promise<string> {
	assertRole(user, "parent")
	if ("code" in target) return resolveInviteCode(user.id, target.code, Date.now())
	await assertClassMember(user.id, target.classId)
	return target.classId
}

export async function readJoinableClass(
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
