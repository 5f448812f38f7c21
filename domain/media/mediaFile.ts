import { z } from "zod"
import { idSchema, instantSchema } from "../schemas"

/** 512 KiB is 683 KiB in base64, within Firestore's 1 MiB document limit. */
export const CHUNK_SIZE_BYTES = 512 * 1024

/** The item that a file belongs to. Read access to the item grants read access to the file. */
export const mediaItemSchema = z.object({
	/** Null for an item in a top-level collection. */
	classId: idSchema.nullable(),
	itemCollection: z.enum([
		"notices",
		"correspondence",
		"photos",
		"progressNotes",
		"classRecords",
		"threads",
		"users",
		"articles",
		"adCampaigns",
	]),
	itemId: idSchema,
})
export type MediaItem = z.infer<typeof mediaItemSchema>

export const mediaFileSchema = mediaItemSchema.extend({
	id: idSchema,
	/** Null once the uploader's account is deleted. */
	ownerId: idSchema.nullable(),
	name: z.string(),
	mime: z.string(),
	sizeBytes: z.int(),
	isComplete: z.boolean(),
	createdAt: instantSchema,
})
export type MediaFile = z.infer<typeof mediaFileSchema>

export const removeMediaFileSchema = z.object({ fileId: idSchema })

export function countChunks(sizeBytes: number): number {
	return Math.ceil(sizeBytes / CHUNK_SIZE_BYTES)
}

export function getItemPath({ classId, itemCollection, itemId }: MediaItem): string {
	return classId === null ? `${itemCollection}/${itemId}` : `classes/${classId}/${itemCollection}/${itemId}`
}
