import type { DocumentSnapshot } from "firebase-admin/firestore"
import { onDocumentWritten } from "firebase-functions/firestore"
import { albumSchema } from "../../../domain/albums/album"
import { getPhotoMediaItem, photoSchema, type Photo } from "../../../domain/albums/photo"
import { formatClassName, schoolClassSchema } from "../../../domain/classes/schoolClass"
import { parseDocument } from "../../../domain/documents"
import { getClassCollection, getClassRef } from "../admin"
import { findDocument } from "../documents"
import { deleteItemFiles } from "../media/mediaFiles"
import { listParentIds, sendNotifications } from "../notifications/sendNotifications"
import { refreshAlbumSummary } from "./refreshAlbumSummary"

/** Null for a missing document and for a tombstone. */
function parsePhoto(snapshot: DocumentSnapshot | undefined): Photo | null {
	return snapshot?.exists && !snapshot.get("isDeleted") ? parseDocument(photoSchema, snapshot) : null
}

/** Photos committed at the same instant all count as first; the notification ID deduplicates them. */
async function isFirstOfBatch(classId: string, { batchId, uploadedAt }: Photo): Promise<boolean> {
	const earlierPhotos = await getClassCollection(classId, "photos")
		.where("batchId", "==", batchId)
		.where("uploadedAt", "<", new Date(uploadedAt))
		.limit(1)
		.get()
	return earlierPhotos.empty
}

async function sendBatchNotifications(classId: string, { albumId, batchId }: Photo): Promise<void> {
	const [schoolClass, album, parentIds] = await Promise.all([
		findDocument(schoolClassSchema, getClassRef(classId)),
		findDocument(albumSchema, getClassCollection(classId, "albums").doc(albumId)),
		listParentIds(classId),
	])
	if (!schoolClass || !album) return
	await sendNotifications(parentIds, {
		id: `photos_${batchId}`,
		classId,
		senderId: schoolClass.teacherId,
		channel: "notices",
		title: `New photos · ${formatClassName(schoolClass.name)}`,
		body: album.title,
		path: `/classes/${classId}/albums/${albumId}`,
	})
}

export const handlePhotoWritten = onDocumentWritten(
	{ document: "classes/{classId}/photos/{photoId}", retry: true },
	async ({ data, params: { classId, photoId } }) => {
		const photo = parsePhoto(data?.after)
		const previous = parsePhoto(data?.before)
		if (photo) {
			await refreshAlbumSummary({ classId, albumId: photo.albumId })
			if (await isFirstOfBatch(classId, photo)) await sendBatchNotifications(classId, photo)
		} else if (previous) {
			await refreshAlbumSummary({ classId, albumId: previous.albumId })
			await deleteItemFiles(getPhotoMediaItem(classId, photoId))
		}
	},
)
