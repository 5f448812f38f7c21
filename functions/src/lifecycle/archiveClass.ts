import type { Transaction } from "firebase-admin/firestore"
import { classInviteSchema } from "../../../domain/classes/inviteCode"
import { parseDocument } from "../../../domain/documents"
import { classScopeSchema } from "../../../domain/schemas"
import { getClassCollection, getClassRef } from "../admin"
import { defineCallable } from "../callable"
import {
	getClassInviteRef,
	getInviteCodeRef,
	prepareCodeRenewal,
	writeCodeRenewal,
} from "../classes/inviteCodes"
import { closeOpenCorrespondence } from "../correspondence/lifecycle"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { readNoticeDraftRefs, readTeacherMembership } from "./classTransactions"
import { dropActiveCall } from "./conversations"
import { deleteTransfer, readTransfer } from "./transferCodes"

/** It reads and then writes, so call it after the transaction's other reads and before its other writes. */
async function setArchivedFlags(transaction: Transaction, classId: string, archived: boolean): Promise<void> {
	const memberships = await transaction.get(getClassCollection(classId, "memberships").select())
	transaction.update(getClassRef(classId), { archived })
	for (const { ref } of memberships.docs) transaction.update(ref, { isClassArchived: archived })
}

export const archiveClass = defineCallable(classScopeSchema, async ({ classId }, user, origin) => {
	await runOrderedTransaction(origin, [getClassRef(classId)], async (transaction) => {
		const { isClassArchived } = await readTeacherMembership(transaction, classId, user.id)
		if (isClassArchived) return
		const [invite, transfer, draftRefs] = await Promise.all([
			transaction.get(getClassInviteRef(classId)),
			readTransfer(transaction, classId),
			readNoticeDraftRefs(transaction, classId),
		])

		await setArchivedFlags(transaction, classId, true)
		if (invite.exists)
			transaction.delete(invite.ref).delete(getInviteCodeRef(parseDocument(classInviteSchema, invite).code))
		if (transfer) deleteTransfer(transaction, classId, transfer)
		for (const draftRef of draftRefs) transaction.update(draftRef, { scheduledAt: null })
	})
	await Promise.all([closeOpenCorrespondence(classId), dropActiveCall(user.id, classId)])
})

/** The class gets a new invite code. Its forms stay closed. */
export const restoreClass = defineCallable(classScopeSchema, ({ classId }, user, origin) =>
	runOrderedTransaction(origin, [getClassRef(classId)], async (transaction) => {
		const { isClassArchived } = await readTeacherMembership(transaction, classId, user.id)
		if (!isClassArchived) return
		const renewal = await prepareCodeRenewal(transaction, classId)

		await setArchivedFlags(transaction, classId, false)
		writeCodeRenewal(transaction, renewal)
	}),
)
