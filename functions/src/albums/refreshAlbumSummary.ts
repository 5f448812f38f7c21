import type { AlbumScope } from "../../../domain/albums/album"
import { getPhotoThumbnailId, photoSchema } from "../../../domain/albums/photo"
import { parseDocuments } from "../../../domain/documents"
import { firestore, getClassCollection } from "../admin"

/** Recounts the photos, so that repeated or reordered events give the same summary. */
export function refreshAlbumSummary({ classId, albumId }: AlbumScope): Promise<void> {
	const summaryRef = getClassCollection(classId, "albumSummaries").doc(albumId)
	const photos = getClassCollection(classId, "photos")
		.where("albumId", "==", albumId)
		.orderBy("sortKey", "desc")
	return firestore.runTransaction(async (transaction) => {
		// Locking the summary orders concurrent recounts. The photos are read without locks, to not block uploads.
		await transaction.get(summaryRef)
		const [aggregate, firstPage] = await Promise.all([photos.count().get(), photos.limit(1).get()])
		const [cover] = parseDocuments(photoSchema, firstPage)
		if (cover)
			transaction.set(summaryRef, {
				photoCount: aggregate.data().count,
				coverFileId: getPhotoThumbnailId(cover),
			})
		else transaction.delete(summaryRef)
	})
}
