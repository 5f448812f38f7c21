import { serverTimestamp } from "firebase/firestore/lite"
import { getPhotoMediaItem, photoUploadSchema, type PhotoUpload } from "../../domain/albums/photo"
import { getItemPath } from "../../domain/media/mediaFile"
import { releaseAttachment, uploadAttachment } from "../media/attachments"
import { createIfAbsent } from "../outbox/createIfAbsent"
import type { OutboxWrite } from "../outbox/outboxWrite"

export const photoUploadWrite: OutboxWrite<PhotoUpload> = {
	kind: "albumPhoto",
	noun: "photo",
	partition: "albumPhotos",
	concurrency: 3,
	schema: photoUploadSchema,
	getContent: ({ attachment }) => ({ attachment }),
	upload: (context, { classId, id, attachment }, onProgress) =>
		uploadAttachment(context, attachment, getPhotoMediaItem(classId, id), onProgress),
	send: (context, { classId, id, ...photo }) =>
		createIfAbsent(context, getItemPath(getPhotoMediaItem(classId, id)), {
			...photo,
			uploadedAt: serverTimestamp(),
		}),
	release: (context, { attachment }) => releaseAttachment(context, attachment),
}

export const albumOutboxWrites: OutboxWrite[] = [photoUploadWrite]
