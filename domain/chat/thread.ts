import { z } from "zod"
import type { Membership } from "../classes/membership"
import type { MediaItem } from "../media/mediaFile"
import { parentLinkSchema, relationSchema } from "../roster/parentLink"
import { idSchema, instantSchema } from "../schemas"

export const threadScopeSchema = z.object({ classId: idSchema, threadId: idSchema })
export type ThreadScope = z.infer<typeof threadScopeSchema>

/** The newest message or call of a thread. */
export const lastMessageSchema = z.object({
	kind: z.enum(["text", "photo", "call", "missedCall"]),
	senderId: idSchema,
	preview: z.string(),
	sentAt: instantSchema,
})
export type LastMessage = z.infer<typeof lastMessageSchema>

export const threadSchema = z.object({
	id: idSchema,
	classId: idSchema,
	teacherId: idSchema,
	parentId: idSchema,
	studentId: idSchema,
	parentName: z.string(),
	parentPhotoFileId: idSchema.nullable(),
	relation: relationSchema,
	linkStatus: parentLinkSchema.shape.status,
	/** False while the parent is unlinked or the class has another teacher. Nobody can open it then. */
	isActive: z.boolean(),
	lastMessage: lastMessageSchema.nullable(),
	/** Unread messages and missed calls. */
	teacherUnreadCount: z.int(),
	parentUnreadCount: z.int(),
})
export type Thread = z.infer<typeof threadSchema>

export function getThreadLinkPath({ classId, threadId }: ThreadScope): string {
	return `/classes/${classId}/threads/${threadId}`
}

export function getThreadMediaItem({ classId, threadId }: ThreadScope): MediaItem {
	return { classId, itemCollection: "threads", itemId: threadId }
}

/** The participant who is not `userId`. */
export function getPeerId(thread: Thread, userId: string): string {
	return userId === thread.teacherId ? thread.parentId : thread.teacherId
}

export function getUnreadCount(thread: Thread, userId: string): number {
	return userId === thread.teacherId ? thread.teacherUnreadCount : thread.parentUnreadCount
}

/** The membership is checked too, because `isActive` follows an unlinking only after a trigger has run. */
export function canAccessThread(thread: Thread, { userId, role, studentIds }: Membership): boolean {
	const isParticipant =
		role === "teacher"
			? userId === thread.teacherId
			: userId === thread.parentId && studentIds.includes(thread.studentId)
	return thread.isActive && isParticipant
}
