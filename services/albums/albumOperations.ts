import { deleteDoc, serverTimestamp, setDoc, updateDoc, writeBatch } from "firebase/firestore"
import type { AlbumDetails, AlbumScope } from "../../domain/albums/album"
import type { ServiceContext } from "../context"
import { addDraftDeletion } from "../itemDrafts"
import { getClassDocument } from "../references"

interface AlbumInput extends AlbumScope {
	details: AlbumDetails
}

export function createAlbum(
	context: ServiceContext,
	{ classId, albumId, details }: AlbumInput,
): Promise<void> {
	return setDoc(getClassDocument(context, classId, "albums", albumId), {
		...details,
		createdAt: serverTimestamp(),
	})
}

export function updateAlbum(
	context: ServiceContext,
	{ classId, albumId, details }: AlbumInput,
): Promise<void> {
	return updateDoc(getClassDocument(context, classId, "albums", albumId), details)
}

export const deleteAlbum = addDraftDeletion(
	(context, { classId, albumId }: AlbumScope) =>
		deleteDoc(getClassDocument(context, classId, "albums", albumId)),
	({ albumId }) => albumId,
)

export function removePhotos(
	context: ServiceContext,
	{ classId, photoIds }: { classId: string; photoIds: string[] },
): Promise<void> {
	const batch = writeBatch(context.firestore)
	for (const photoId of photoIds)
		batch.set(getClassDocument(context, classId, "photos", photoId), { isDeleted: true })
	return batch.commit()
}
