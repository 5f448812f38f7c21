import { orderBy } from "es-toolkit/array/orderBy"
import { unionBy } from "es-toolkit/array/unionBy"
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

export const MAX_PINNED_NOTICE_COUNT = 5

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
	isPinned: z.boolean(),
	publishedAt: instantSchema,
	/** When the current version was published. */
	notifiedAt: instantSchema,
	editedAt: instantSchema.nullable(),
})
export type Notice = z.infer<typeof noticeSchema>

export const noticeScopeSchema = z.object({ classId: idSchema, noticeId: idSchema })
export type NoticeScope = z.infer<typeof noticeScopeSchema>

export const setNoticePinnedSchema = noticeScopeSchema.extend({ isPinned: z.boolean() })

export function getNoticeMediaItem({ classId, noticeId }: NoticeScope): MediaItem {
	return { classId, itemCollection: "notices", itemId: noticeId }
}

/** The document of a newly published notice. `serverTimestamp` is the sentinel of the SDK that writes it. */
export function buildNewNoticeData(
	{ title, body, attachments }: NoticeContent,
	serverTimestamp: unknown,
): Record<string, unknown> {
	return {
		title,
		body,
		attachments,
		version: 1,
		isPinned: false,
		publishedAt: serverTimestamp,
		notifiedAt: serverTimestamp,
		editedAt: null,
	}
}

/** Pinned notices first, also those older than the loaded `page`; newest first within each group. */
export function mergePinnedNotices(page: Notice[], pinnedNotices: Notice[]): Notice[] {
	const notices = unionBy(page, pinnedNotices, (notice) => notice.id)
	return orderBy(notices, ["isPinned", "publishedAt"], ["desc", "desc"])
}
