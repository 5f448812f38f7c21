import { z } from "zod"
import { attachmentListSchema } from "../media/attachment"
import type { MediaItem } from "../media/mediaFile"
import {
	buildRequiredTextSchema,
	buildTextSchema,
	idSchema,
	instantSchema,
	MAX_TEXT_LENGTH,
	MAX_TITLE_LENGTH,
} from "../schemas"

export const noticeContentSchema = z.object({
	title: buildRequiredTextSchema(MAX_TITLE_LENGTH, "Enter a title"),
	body: buildTextSchema(MAX_TEXT_LENGTH),
	attachments: attachmentListSchema,
})
export type NoticeContent = z.infer<typeof noticeContentSchema>

export const noticeSchema = z.object({
	id: idSchema,
	title: z.string(),
	body: z.string(),
	attachments: attachmentListSchema,
	/** Starts at 1 and increases with each edit that notifies parents. A read counts for one version. */
	version: z.int(),
	publishedAt: instantSchema,
	editedAt: instantSchema.nullable(),
})
export type Notice = z.infer<typeof noticeSchema>

export const noticeScopeSchema = z.object({ classId: idSchema, noticeId: idSchema })
export type NoticeScope = z.infer<typeof noticeScopeSchema>

export function getNoticeMediaItem({ classId, noticeId }: NoticeScope): MediaItem {
	return { classId, itemCollection: "notices", itemId: noticeId }
}
