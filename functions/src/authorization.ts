import type { Role, User } from "../../domain/auth/user"
import { membershipSchema, type Membership } from "../../domain/classes/membership"
import { AppError } from "../../domain/failures"
import { getMembershipRef } from "./admin"
import { findDocument } from "./documents"

export function assertRole(user: Pick<User, "role">, role: Role): void {
	if (user.role !== role) throw new AppError("permission-denied", `role is ${user.role}, expected ${role}`)
}

/** The user's membership, also in an archived class. */
async function requireMembership(userId: string, classId: string): Promise<Membership> {
	const membership = await findDocument(membershipSchema, getMembershipRef(classId, userId))
	if (!membership)
		throw new AppError("permission-denied", `user ${userId} is not a member of class ${classId}`)
	return membership
}

/** Asserts that the user may write in the class: a member, with `role` if given, of an unarchived class. */
export async function assertClassMember(userId: string, classId: string, role?: Role): Promise<Membership> {
	const membership = await requireMembership(userId, classId)
	if (role) assertRole(membership, role)
	if (membership.isClassArchived) throw new AppError("class-archived", `class ${classId} is archived`)
	return membership
}

export function assertClassTeacher(userId: string, classId: string): Promise<Membership> {
	return assertClassMember(userId, classId, "teacher")
}

export function assertOperator({ id, isOperator }: User): void {
	if (!isOperator) throw new AppError("permission-denied", `user ${id} is not an operator`)
}
