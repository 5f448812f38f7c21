import { chunk } from "es-toolkit"
import type { DocumentData, DocumentReference } from "firebase-admin/firestore"
import { firestore } from "../../../functions/src/admin"

const BATCH_SIZE = 400

export type DocumentWrite = [reference: DocumentReference, data: DocumentData]

/** Sets any number of documents, in order and in batches. */
export async function writeDocuments(writes: DocumentWrite[]): Promise<void> {
	for (const batchWrites of chunk(writes, BATCH_SIZE)) {
		const batch = firestore.batch()
		for (const [reference, data] of batchWrites) batch.set(reference, data)
		await batch.commit()
	}
}
