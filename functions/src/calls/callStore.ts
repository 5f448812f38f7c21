import type { DocumentData, Transaction } from "firebase-admin/firestore"
import { activeCallSchema, type Peer } from "../../../domain/calls/activeCall"
import {
	callLogSchema,
	getCallDocumentPath,
	getCallScope,
	isCallActive,
	type CallLog,
	type CallScope,
} from "../../../domain/calls/callLog"
import { parseDocument, toNullableDate } from "../../../domain/documents"
import { firestore } from "../admin"
import { parseOptionalDocument } from "../documents"

export const activeCalls = firestore.collection("activeCalls")

export function toCallDocument({ id, ...call }: CallLog): DocumentData {
	return {
		...call,
		startedAt: new Date(call.startedAt),
		connectedAt: toNullableDate(call.connectedAt),
		endedAt: toNullableDate(call.endedAt),
		expiresAt: toNullableDate(call.expiresAt),
		recordings: call.recordings.map((recording) => ({
			...recording,
			startedAt: new Date(recording.startedAt),
			endedAt: toNullableDate(recording.endedAt),
		})),
	}
}

export async function findCall(transaction: Transaction, scope: CallScope): Promise<CallLog | null> {
	return parseOptionalDocument(
		callLogSchema,
		await transaction.get(firestore.doc(getCallDocumentPath(scope))),
	)
}

export async function findUserCall(transaction: Transaction, userId: string): Promise<CallLog | null> {
	const snapshot = await transaction.get(activeCalls.doc(userId))
	return snapshot.exists ? findCall(transaction, parseDocument(activeCallSchema, snapshot)) : null
}

/** Writes a new call. A ringing one makes both participants busy and rings the callee. */
export function insertCall(transaction: Transaction, call: CallLog, caller: Peer): void {
	const scope = getCallScope(call)
	transaction.create(firestore.doc(getCallDocumentPath(scope)), toCallDocument(call))
	if (!isCallActive(call)) return
	transaction.set(activeCalls.doc(call.callerId), { ...scope, incomingCaller: null })
	transaction.set(activeCalls.doc(call.calleeId), { ...scope, incomingCaller: caller })
}

/** Writes a change to a call. Its end frees both participants and deletes their signals. */
export function saveCall(transaction: Transaction, previous: CallLog, call: CallLog): void {
	if (call === previous) return
	const scope = getCallScope(call)
	const callRef = firestore.doc(getCallDocumentPath(scope))
	transaction.set(callRef, toCallDocument(call))
	if (call.status === previous.status) return
	if (call.status === "connected") {
		transaction.set(activeCalls.doc(call.calleeId), { ...scope, incomingCaller: null })
		return
	}
	for (const userId of [call.callerId, call.calleeId]) {
		transaction.delete(activeCalls.doc(userId)).delete(callRef.collection("signals").doc(userId))
	}
}

/** Applies `transform` atomically. Resolves with the result, or with null when the call does not exist. */
export function modifyCall(scope: CallScope, transform: (call: CallLog) => CallLog): Promise<CallLog | null> {
	return firestore.runTransaction(async (transaction) => {
		const previous = await findCall(transaction, scope)
		if (!previous) return null
		const call = transform(previous)
		saveCall(transaction, previous, call)
		return call
	})
}
