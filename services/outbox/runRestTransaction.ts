import { runTransaction, type Transaction } from "firebase/firestore/lite"
import { retryAfterRejection } from "../../helpers/retryAfterRejection"
import type { ServiceContext } from "../context"

/**
 * The realtime client awaits a transaction's commit on its only task queue, without a timeout, so one
 * stalled commit would block every listener and retry. The REST client has a queue for each transaction.
 */
export function runRestTransaction(
	{ restFirestore }: ServiceContext,
	readAndWrite: (transaction: Transaction) => Promise<void>,
): Promise<void> {
	return retryAfterRejection(() => runTransaction(restFirestore, readAndWrite, { maxAttempts: 1 }))
}
