import { randomUUID } from "node:crypto"
import type { Message } from "../../../domain/chat/message"
import type { ThreadScope } from "../../../domain/chat/thread"
import { getParentLinkId, parentLinkSchema } from "../../../domain/roster/parentLink"
import { buildNewThread } from "../../../functions/src/chat/syncThreads"
import { getThreadId, getThreadRef } from "../../../functions/src/chat/threads"
import { refreshThreadSummary } from "../../../functions/src/chat/threadSummary"
import { createIfAbsent, readDocument } from "../../../functions/src/documents"
import { getLinkRef } from "../../../functions/src/roster/parentLinks"
import { writeDocuments } from "./writeDocuments"

export type MessageSeed = Pick<Message, "senderId"> & Partial<Message>

/** Writes the thread of an existing parent link without waiting for its trigger. */
export async function seedThread(
	classId: string,
	{ teacherId, parentId, studentId }: { teacherId: string; parentId: string; studentId: string },
): Promise<ThreadScope> {
	const linkId = getParentLinkId(parentId, studentId)
	const scope = { classId, threadId: getThreadId(teacherId, linkId) }
	const link = await readDocument(parentLinkSchema, getLinkRef(classId, linkId))
	// A transaction would deadlock with the trigger's until the emulator's lock timeout.
	await createIfAbsent(getThreadRef(scope), buildNewThread(teacherId, link))
	return scope
}

/** Writes messages, oldest first, and the thread's summary. By default they are a second apart and end now. */
export async function seedMessages(scope: ThreadScope, messages: MessageSeed[]): Promise<void> {
	const firstSentAt = Date.now() - messages.length * 1000
	const datedMessages = messages.map((message, index) => ({ sentAt: firstSentAt + index * 1000, ...message }))
	await writeDocuments(
		datedMessages.map(({ id = randomUUID(), sentAt, ...fields }) => [
			getThreadRef(scope).collection("messages").doc(id),
			{ text: "", photo: null, ...fields, sentAt: new Date(sentAt) },
		]),
	)
	await refreshThreadSummary(scope)
}

export async function seedReadCursor(scope: ThreadScope, userId: string, lastReadAt: number): Promise<void> {
	await getThreadRef(scope)
		.collection("readCursors")
		.doc(userId)
		.set({ userId, lastReadAt: new Date(lastReadAt) })
}
