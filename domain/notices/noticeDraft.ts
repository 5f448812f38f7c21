import { z } from "zod"
import { idSchema, instantSchema } from "../schemas"
import { noticeSchema } from "./notice"

export const MAX_OTHER_CLASS_COUNT = 20

/** An unpublished notice, stored under the ID that the notice will have. */
export const noticeDraftSchema = noticeSchema
	.pick({ id: true, title: true, body: true, attachments: true })
	.extend({
		/** The teacher's other classes that get a copy at publication. */
		otherClassIds: z.array(idSchema),
		/** When the server publishes the draft; null while it waits for the teacher. */
		scheduledAt: instantSchema.nullable(),
		updatedAt: instantSchema,
	})
export type NoticeDraft = z.infer<typeof noticeDraftSchema>

/** Whether the draft was scheduled for the server time of its own write, to be published without delay. */
export function isImmediateDraft({ scheduledAt, updatedAt }: NoticeDraft): boolean {
	return scheduledAt === updatedAt
}
