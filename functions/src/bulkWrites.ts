import { chunk } from "es-toolkit"
import type { DocumentData, DocumentReference, Query, QuerySnapshot } from "firebase-admin/firestore"
import { firestore } from "./admin"

const DELETE_BATCH_SIZE = 400
const MAX_CONCURRENT_UPDATES = 100

/** Deletes the matching documents, but not their subcollections. It holds one batch in memory. */
export async function deleteMatchingDocuments(query: Query): Promise<void> {
	let page: QuerySnapshot
	do {
		page = await query.select().limit(DELETE_BATCH_SIZE).get()
		if (page.empty) return
		const batch = firestore.batch()
		for (const document of page.docs) batch.delete(document.ref)
		await batch.commit()
	} while (page.size === DELETE_BATCH_SIZE)
}

export async function updateMatchingDocuments(query: Query, fields: DocumentData): Promise<void> {
	const snapshot = await query.select().get()
	for (const documents of chunk(snapshot.docs, MAX_CONCURRENT_UPDATES))
		await Promise.all(documents.map(({ ref }) => ref.update(fields)))
}

/**
 * Deletes the root last, so that an interrupted deletion can be found and repeated. It loops because
 * the triggers of the deleted documents can write a summary into a collection that was already emptied.
 */
export async function deleteDocumentTree(rootRef: DocumentReference): Promise<void> {
	let collections = await rootRef.listCollections()
	while (collections.length > 0) {
		for (const collection of collections) await firestore.recursiveDelete(collection)
		collections = await rootRef.listCollections()
	}
	await rootRef.delete()
}
