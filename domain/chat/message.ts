import { z } from "zod"
import { attachmentSchema } from "../media/attachment"
import { buildTextSchema, idSchema, instantSchema, MAX_TEXT_LENGTH } from "../schemas"
import { threadScopeSchema } from "./thread"

const MAX_PREVIEW_CODE_POINTS = 120

export const messageTextSchema = buildTextSchema(MAX_TEXT_LENGTH)

export const messageSchema = z.object({
	id: idSchema,
	senderId: idSchema,
	/** Empty in a photo message. */
	text: z.string(),
	photo: attachmentSchema.nullable(),
	sentAt: instantSchema,
})
export type Message = z.infer<typeof messageSchema>
export type MessageContent = Pick<Message, "text" | "photo">

export const outgoingMessageSchema = threadScopeSchema.extend({
	messageId: idSchema,
	text: messageTextSchema,
	photo: attachmentSchema.nullable(),
})
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>

/** `lastReadAt` is the time of the newest message or missed call that the user has seen. */
export const readCursorSchema = z.object({ userId: idSchema, lastReadAt: instantSchema })
type ReadCursor = z.infer<typeof readCursorSchema>

export function getLastReadAt(cursors: ReadCursor[], userId: string): number {
	return cursors.find((cursor) => cursor.userId === userId)?.lastReadAt ?? 0
}

/** One line for the thread list and for notifications. */
export function formatMessagePreview({ text, photo }: MessageContent): string {
	if (photo) return "Photo"
	const codePoints = [...text.replace(/\s+/g, " ")]
	const ellipsis = codePoints.length > MAX_PREVIEW_CODE_POINTS ? "…" : ""
	return codePoints.slice(0, MAX_PREVIEW_CODE_POINTS).join("") + ellipsis
}
