import { runTransaction, type DocumentData, type DocumentReference } from "firebase/firestore"

/**
 * Creates a document once. A replayed setDoc would overwrite later edits or a tombstone, and offline it
 * would wait in the SDK's own queue, where it cannot be discarded.
 */
export function createIfAbsent(reference: DocumentReference, data: DocumentData): Promise<void> {
	return runTransaction(
		reference.firestore,
		async (transaction) => {
			if (!(await transaction.get(reference)).exists()) transaction.set(reference, data)
		},
		// The second attempt covers a race with an earlier send; the outbox retries network failures.
		{ maxAttempts: 2 },
	)
}
