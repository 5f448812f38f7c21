import { chunk } from "es-toolkit"
import { randomUUID } from "node:crypto"
import type { Message } from "../../../domain/chat/message"
import { getThreadId, type ThreadScope } from "../../../domain/chat/thread"
import { getParentLinkId } from "../../../domain/roster/parentLink"
import { firestore } from "../../../functions/src/admin"
import { syncThread } from "../../../functions/src/chat/syncThreads"
import { getThreadRef } from "../../../functions/src/chat/threads"
import { refreshThreadSummary } from "../../../functions/src/chat/threadSummary"

const BATCH_SIZE = 500

export type MessageSeed = Pick<Message, "senderId"> & Partial<Message>

/** Writes the thread of an existing parent link without waiting for its trigger. */
export async function seedThread(
	classId: string,
	{ teacherId, parentId, studentId }: { teacherId: string; parentId: string; studentId: string },
): Promise<ThreadScope> {
	const linkId = getParentLinkId(parentId, studentId)
	await syncThread(classId, linkId)
	return { classId, threadId: getThreadId(teacherId, linkId) }
}

/** Writes messages, oldest first, and the thread's summary. By default they are a second apart and end now. */
export async function seedMessages(scope: ThreadScope, messages: MessageSeed[]): Promise<void> {
	const firstSentAt = Date.now() - messages.length * 1000
	const datedMessages = messages.map((message, index) => ({ sentAt: firstSentAt + index * 1000, ...message }))
	for (const batchMessages of chunk(datedMessages, BATCH_SIZE)) {
		const batch = firestore.batch()
		for (const { id = randomUUID(), sentAt, ...fields } of batchMessages) {
			batch.set(getThreadRef(scope).collection("messages").doc(id), {
				text: "",
				photo: null,
				...fields,
				sentAt: new Date(sentAt),
			})
		}
		await batch.commit()
	}
	await refreshThreadSummary(scope)
}

export async function seedReadCursor(scope: ThreadScope, userId: string, lastReadAt: number): Promise<void> {
	await getThreadRef(scope)
		.collection("readCursors")
		.doc(userId)
		.set({ userId, lastReadAt: new Date(lastReadAt) })
}
