import { limit, orderBy, query, where } from "firebase/firestore"
import { albumSchema, albumSummarySchema, type AlbumScope } from "../../domain/albums/album"
import { photoSchema } from "../../domain/albums/photo"
import { getAttachmentFileIds } from "../../domain/media/attachment"
import type { ClassScope } from "../../domain/schemas"
import { getClassCollection, getClassDocument } from "../references"
import {
	defineDocumentSubscription,
	defineListSubscription,
	type PageLimit,
} from "../subscriptions/firestoreSubscriptions"

export const albumsSubscription = defineListSubscription(
	"albums",
	albumSchema,
	(context, { classId, limitCount }: ClassScope & PageLimit) =>
		query(
			getClassCollection(context, classId, "albums"),
			orderBy("date", "desc"),
			orderBy("createdAt", "desc"),
			limit(limitCount),
		),
)

export const albumSubscription = defineDocumentSubscription(
	"album",
	albumSchema,
	(context, { classId, albumId }: AlbumScope) => getClassDocument(context, classId, "albums", albumId),
)

export const albumSummarySubscription = defineDocumentSubscription(
	"albumSummary",
	albumSummarySchema,
	(context, { classId, albumId }: AlbumScope) =>
		getClassDocument(context, classId, "albumSummaries", albumId),
)

export const albumPhotosSubscription = defineListSubscription(
	"albumPhotos",
	photoSchema,
	(context, { classId, albumId, limitCount }: AlbumScope & PageLimit) =>
		query(
			getClassCollection(context, classId, "photos"),
			where("albumId", "==", albumId),
			orderBy("sortKey", "desc"),
			limit(limitCount),
		),
	{ getFileIds: (photos) => photos.flatMap((photo) => getAttachmentFileIds(photo.attachment)) },
)
