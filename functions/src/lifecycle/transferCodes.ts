import type { DocumentReference, Transaction } from "firebase-admin/firestore"
import { AppError } from "../../../domain/failures"
import {
	classTransferSchema,
	TRANSFER_CODE_LENGTH,
	TRANSFER_CODE_LIFETIME_DAYS,
	type ClassTransfer,
} from "../../../domain/lifecycle/classTransfer"
import { classScopeSchema } from "../../../domain/schemas"
import { DAY_MS } from "../../../domain/time"
import { firestore, getClassCollection } from "../admin"
import { defineCallable } from "../callable"
import { generateCode } from "../classes/inviteCodes"
import { parseOptionalDocument } from "../documents"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { readTeacherMembership } from "./classTransactions"

export function getTransferCodeRef(code: string): DocumentReference {
	return firestore.collection("transferCodes").doc(code)
}

function getClassTransferRef(classId: string): DocumentReference {
	return getClassCollection(classId, "settings").doc("transfer")
}

export async function readTransfer(transaction: Transaction, classId: string): Promise<ClassTransfer | null> {
	return parseOptionalDocument(classTransferSchema, await transaction.get(getClassTransferRef(classId)))
}

/** The transaction fails if another class has `code`. */
export function writeTransfer(transaction: Transaction, classId: string, transfer: ClassTransfer): void {
	const expiresAt = new Date(transfer.expiresAt)
	transaction.create(getTransferCodeRef(transfer.code), { classId, expiresAt })
	transaction.set(getClassTransferRef(classId), { code: transfer.code, expiresAt })
}

export function deleteTransfer(transaction: Transaction, classId: string, { code }: ClassTransfer): void {
	transaction.delete(getTransferCodeRef(code)).delete(getClassTransferRef(classId))
}

/** Keeps an unexpired code, so that a retry does not invalidate the one that the teacher has shared. */
export const createTransferCode = defineCallable(classScopeSchema, ({ classId }, user, origin) =>
	runOrderedTransaction(origin, [getClassTransferRef(classId)], async (transaction) => {
		const { isClassArchived } = await readTeacherMembership(transaction, classId, user.id)
		if (isClassArchived) throw new AppError("class-archived", `class ${classId} is archived`)
		const nowMs = Date.now()
		const previous = await readTransfer(transaction, classId)
		if (previous && previous.expiresAt > nowMs) return

		if (previous) transaction.delete(getTransferCodeRef(previous.code))
		writeTransfer(transaction, classId, {
			code: generateCode(TRANSFER_CODE_LENGTH),
			expiresAt: nowMs + TRANSFER_CODE_LIFETIME_DAYS * DAY_MS,
		})
	}),
)

export const cancelTransferCode = defineCallable(classScopeSchema, ({ classId }, user, origin) =>
	runOrderedTransaction(origin, [getClassTransferRef(classId)], async (transaction) => {
		await readTeacherMembership(transaction, classId, user.id)
		const transfer = await readTransfer(transaction, classId)
		if (transfer) deleteTransfer(transaction, classId, transfer)
	}),
)
