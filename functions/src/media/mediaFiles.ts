import { difference } from "es-toolkit"
import type { DocumentReference, Query } from "firebase-admin/firestore"
import { getItemPath, mediaFileSchema, type MediaItem } from "../../../domain/media/mediaFile"
import { firestore } from "../admin"
import { findDocument } from "../documents"

export const mediaFiles = firestore.collection("mediaFiles")

/** Deletes the chunks first, so that an interrupted deletion can still be found and repeated. */
export async function deleteMediaFile(fileRef: DocumentReference): Promise<void> {
	await firestore.recursiveDelete(fileRef.collection("chunks"))
	await fileRef.delete()
}

export async function deleteMatchingFiles(query: Query): Promise<void> {
	for (const file of (await query.select().get()).docs) await deleteMediaFile(file.ref)
}

/** Deletes every file that names `item`. */
export function deleteItemFiles({ classId, itemCollection, itemId }: MediaItem): Promise<void> {
	return deleteMatchingFiles(
		mediaFiles
			.where("classId", "==", classId)
			.where("itemCollection", "==", itemCollection)
			.where("itemId", "==", itemId),
	)
}

/**
 * Deletes the files in `previousFileIds` that are not in `currentFileIds` and that name `item`. An ID found
 * in an item may belong to someone else's file.
 */
export async function deleteDetachedFiles(
	item: MediaItem,
	previousFileIds: string[],
	currentFileIds: string[] = [],
): Promise<void> {
	for (const fileId of difference(previousFileIds, currentFileIds)) {
		const file = await findDocument(mediaFileSchema, mediaFiles.doc(fileId))
		if (file && getItemPath(file) === getItemPath(item)) await deleteMediaFile(mediaFiles.doc(fileId))
	}
}
