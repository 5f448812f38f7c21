import type { DocumentReference, DocumentSnapshot, Transaction } from "firebase-admin/firestore"
import { hash } from "node:crypto"
import { requestTimeSchema, SupersededRequestError } from "../../../domain/requestOrder"
import { DAY_MS } from "../../../domain/time"
import { firestore } from "../admin"
import { deleteMatchingDocuments } from "../bulkWrites"
import { parseExistingDocuments, type DocumentWriter } from "../documents"

// A timeout does not cancel a request, so it can arrive after the one that the user made next. The time
// of an account's latest request for each target document is stored, and an earlier request is rejected.

/** Far longer than a network or a queue holds a request. */
const RETENTION_MS = DAY_MS

export interface RequestOrigin {
	userId: string
	/** Null for an unordered request, which is neither checked nor recorded. */
	requestedAt: number | null
}

/** The IDs are hashes, so that the documents name no account or student. */
export function getRequestTimeRefs(
	{ userId }: RequestOrigin,
	targetRefs: DocumentReference[],
): DocumentReference[] {
	return targetRefs.map(({ path }) =>
		firestore.collection("requestTimes").doc(hash("sha256", `${userId}/${path}`)),
	)
}

/** `snapshots` are those of `getRequestTimeRefs`. */
export function assertLatestRequest({ requestedAt }: RequestOrigin, snapshots: DocumentSnapshot[]): void {
	if (requestedAt === null) return
	const storedTimes = parseExistingDocuments(requestTimeSchema, snapshots).map((time) => time.requestedAt)
	const latestRequestedAt = Math.max(0, ...storedTimes)
	if (requestedAt < latestRequestedAt) throw new SupersededRequestError(requestedAt, latestRequestedAt)
}

/** For work that precedes a request's ordered transaction. */
export async function checkRequestOrder(origin: RequestOrigin, targetRef: DocumentReference): Promise<void> {
	assertLatestRequest(origin, await firestore.getAll(...getRequestTimeRefs(origin, [targetRef])))
}

/** `writer` must be the one that changes the targets. */
export function writeRequestTimes(
	writer: DocumentWriter,
	{ requestedAt }: RequestOrigin,
	snapshots: DocumentSnapshot[],
): void {
	if (requestedAt === null) return
	const expiresAt = new Date(Date.now() + RETENTION_MS)
	for (const { ref } of snapshots) writer.set(ref, { requestedAt: new Date(requestedAt), expiresAt })
}

type TargetUpdate<Result> = (transaction: Transaction) => Result | Promise<Result>

/** Runs `updateTargets`, unless the account has changed one of `targetRefs` with a later request. */
export async function applyOrderedUpdate<Result>(
	transaction: Transaction,
	origin: RequestOrigin,
	targetRefs: DocumentReference[],
	updateTargets: TargetUpdate<Result>,
): Promise<Result> {
	const snapshots = await transaction.getAll(...getRequestTimeRefs(origin, targetRefs))
	assertLatestRequest(origin, snapshots)
	const result = await updateTargets(transaction)
	writeRequestTimes(transaction, origin, snapshots)
	return result
}

export function runOrderedTransaction<Result>(
	origin: RequestOrigin,
	targetRefs: DocumentReference[],
	updateTargets: TargetUpdate<Result>,
): Promise<Result> {
	return firestore.runTransaction((transaction) =>
		applyOrderedUpdate(transaction, origin, targetRefs, updateTargets),
	)
}

export function deleteExpiredRequestTimes(nowMs: number): Promise<void> {
	return deleteMatchingDocuments(
		firestore.collection("requestTimes").where("expiresAt", "<=", new Date(nowMs)),
	)
}
