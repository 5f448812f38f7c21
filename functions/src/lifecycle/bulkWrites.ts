import { chunk, invariant } from "es-toolkit"
import type { DocumentData, DocumentReference, Query } from "firebase-admin/firestore"
import { firestore } from "../admin"

const MAX_CONCURRENT_UPDATES = 100

/** The class ID of a document in one of a class's own collections. */
export function getOwningClassId({ parent, path }: DocumentReference): string {
	invariant(parent.parent, `document ${path} is not in a class`)
	return parent.parent.id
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
