import { onDocumentDeleted } from "firebase-functions/firestore"
import { getClassCollection } from "../admin"
import { deleteMatchingDocuments } from "../bulkWrites"

/** Each photo's own trigger then deletes its files and the album's summary. */
export const handleAlbumDeleted = onDocumentDeleted(
	{ document: "classes/{classId}/albums/{albumId}", retry: true },
	({ params: { classId, albumId } }) =>
		deleteMatchingDocuments(getClassCollection(classId, "photos").where("albumId", "==", albumId)),
)
