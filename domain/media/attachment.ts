import { unionBy } from "es-toolkit/array/unionBy"
import { z } from "zod"
import { idSchema } from "../schemas"

export const MAX_ATTACHMENT_COUNT = 10

export const mediaKindSchema = z.enum(["photo", "video", "audio", "document"])
export type MediaKind = z.infer<typeof mediaKindSchema>

/** An item's reference to a media file, with what a list shows without reading that file. */
export const attachmentSchema = z.object({
	fileId: idSchema,
	thumbnailFileId: idSchema.nullable(),
	kind: mediaKindSchema,
	name: z.string().max(255),
	mime: z.string().max(255),
	sizeBytes: z.int(),
	durationSec: z.number().nullable(),
})
export type Attachment = z.infer<typeof attachmentSchema>

export const attachmentListSchema = z
	.array(attachmentSchema)
	.max(MAX_ATTACHMENT_COUNT, `Attach up to ${MAX_ATTACHMENT_COUNT} files`)

/** A restart can deliver an attachment to its draft a second time. */
export function appendAttachment(attachments: Attachment[], attachment: Attachment): Attachment[] {
	return unionBy(attachments, [attachment], ({ fileId }) => fileId)
}

export function getAttachmentFileIds({ fileId, thumbnailFileId }: Attachment): string[] {
	return thumbnailFileId === null ? [fileId] : [fileId, thumbnailFileId]
}

/** A photo without a thumbnail serves as its own. */
export function getThumbnailId({ fileId, thumbnailFileId }: Attachment): string {
	return thumbnailFileId ?? fileId
}
