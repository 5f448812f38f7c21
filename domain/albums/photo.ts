import { z } from "zod"
import { attachmentSchema, getThumbnailId } from "../media/attachment"
import type { MediaItem } from "../media/mediaFile"
import { idSchema, instantSchema } from "../schemas"

export const MAX_BATCH_PHOTO_COUNT = 50

export const photoSchema = z.object({
	id: idSchema,
	albumId: idSchema,
	/** Shared by the photos picked together. Parents get one notification for each. */
	batchId: idSchema,
	/** The batch's start in epoch ms minus the photo's index: descending, the newest batch leads in picked order. */
	sortKey: z.int(),
	attachment: attachmentSchema,
	uploadedAt: instantSchema,
})
export type Photo = z.infer<typeof photoSchema>

export const photoUploadSchema = photoSchema.omit({ uploadedAt: true }).extend({ classId: idSchema })
export type PhotoUpload = z.infer<typeof photoUploadSchema>

export function getPhotoMediaItem(classId: string, photoId: string): MediaItem {
	return { classId, itemCollection: "photos", itemId: photoId }
}

export function getPhotoThumbnailId({ attachment }: Pick<Photo, "attachment">): string {
	return getThumbnailId(attachment)
}
