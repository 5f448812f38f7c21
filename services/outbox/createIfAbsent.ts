import { doc, type DocumentData } from "firebase/firestore/lite"
import type { ServiceContext } from "../context"
import { runRestTransaction } from "./runRestTransaction"

/**
 * Creates a document once. A replayed setDoc would overwrite later edits or a tombstone.
 * A server timestamp in `data` must come from firebase/firestore/lite.
 */
export function createIfAbsent(context: ServiceContext, path: string, data: DocumentData): Promise<void> {
	const reference = doc(context.restFirestore, path)
	return runRestTransaction(context, async (transaction) => {
		if (!(await transaction.get(reference)).exists()) transaction.set(reference, data)
	})
}
