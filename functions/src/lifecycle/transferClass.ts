import { FieldValue, type Transaction } from "firebase-admin/firestore"
import { userSchema, type User } from "../../../domain/auth/user"
import { schoolClassSchema } from "../../../domain/classes/schoolClass"
import { parseDocument } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import {
	acceptTransferSchema,
	transferCodeInputSchema,
	transferPreviewSchema,
	type TransferPreview,
} from "../../../domain/lifecycle/classTransfer"
import { firestore, getClassCollection, getClassRef, getMembershipRef, getUserRef } from "../admin"
import { assertRole } from "../authorization"
import { defineCallable } from "../callable"
import { findClassCode } from "../classes/findClassCode"
import { getTeacherFields } from "../classes/teacherFields"
import { readDocument } from "../documents"
import { readNoticeDraftRefs, readTeacherMembership } from "./classTransactions"
import { deleteTransfer, getTransferCodeRef, readTransfer } from "./transferCodes"

/** The ID of the class that `code` transfers. */
async function resolveTransferCode(user: User, code: string): Promise<string> {
	const nowMs = Date.now()
	const transfer = await findClassCode(user.id, getTransferCodeRef(code), nowMs)
	if (!transfer) throw new AppError("transfer-code-not-found", "the transfer code does not exist")
	if (transfer.expiresAt <= nowMs)
		throw new AppError("transfer-code-expired", `the transfer code expired at ${transfer.expiresAt}`)
	return transfer.classId
}

export const previewTransfer = defineCallable(
	transferCodeInputSchema,
	async ({ code }, user): Promise<TransferPreview> => {
		assertRole(user, "teacher")
		const classId = await resolveTransferCode(user, code)
		const [schoolClass, students] = await Promise.all([
			readDocument(schoolClassSchema, getClassRef(classId)),
			getClassCollection(classId, "students").where("archived", "==", false).count().get(),
		])
		if (schoolClass.teacherId === user.id)
			throw new AppError("transfer-own-class", `user ${user.id} is the teacher of class ${classId}`)
		return transferPreviewSchema.parse({ ...schoolClass, studentCount: students.data().count })
	},
)

async function commitTransfer(
	transaction: Transaction,
	{ classId, code, userId }: { classId: string; code: string; userId: string },
): Promise<void> {
	const transfer = await readTransfer(transaction, classId)
	if (transfer?.code !== code)
		throw new AppError("transfer-code-not-found", `the transfer code is not current for class ${classId}`)
	const teacher = parseDocument(userSchema, await transaction.get(getUserRef(userId)))
	if (teacher.deletionRequestedAt !== null)
		throw new AppError("permission-denied", `user ${userId} is being deleted`)
	const schoolClass = parseDocument(schoolClassSchema, await transaction.get(getClassRef(classId)))
	const membership = await readTeacherMembership(transaction, classId, schoolClass.teacherId)
	const draftRefs = await readNoticeDraftRefs(transaction, classId)

	deleteTransfer(transaction, classId, transfer)
	transaction.update(getClassRef(classId), getTeacherFields(teacher))
	transaction.delete(getMembershipRef(classId, membership.userId))
	transaction.set(getMembershipRef(classId, userId), {
		...membership,
		userId,
		joinedAt: FieldValue.serverTimestamp(),
	})
	// A scheduled notice would otherwise be published in the name of a teacher who never saw it.
	for (const draftRef of draftRefs) transaction.update(draftRef, { scheduledAt: null, otherClassIds: [] })
}

/** Moves access in one transaction. `handleClassTransferred` then replaces the threads and notifies. */
export const acceptTransfer = defineCallable(acceptTransferSchema, async ({ classId, code }, user) => {
	assertRole(user, "teacher")
	const isReplay = (await getMembershipRef(classId, user.id).get()).exists
	if (isReplay) return

	await resolveTransferCode(user, code)
	await firestore.runTransaction((transaction) =>
		commitTransfer(transaction, { classId, code, userId: user.id }),
	)
})
