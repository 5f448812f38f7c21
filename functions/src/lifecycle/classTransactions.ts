import type { DocumentReference, Transaction } from "firebase-admin/firestore"
import { membershipSchema, type Membership } from "../../../domain/classes/membership"
import { parseDocument } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import { getClassCollection, getMembershipRef } from "../admin"

/** Authorizes inside the transaction, so that a concurrent transfer or account deletion fails it. */
export async function readTeacherMembership(
	transaction: Transaction,
	classId: string,
	userId: string,
): Promise<Membership> {
	const snapshot = await transaction.get(getMembershipRef(classId, userId))
	if (snapshot.get("role") !== "teacher")
		throw new AppError("permission-denied", `user ${userId} is not the teacher of class ${classId}`)
	return parseDocument(membershipSchema, snapshot)
}

export async function readNoticeDraftRefs(
	transaction: Transaction,
	classId: string,
): Promise<DocumentReference[]> {
	const drafts = await transaction.get(getClassCollection(classId, "noticeDrafts").select())
	return drafts.docs.map((draft) => draft.ref)
}
