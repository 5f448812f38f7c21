import { callLogSchema } from "../../../domain/calls/callLog"
import {
	formatMessagePreview,
	getLastReadAt,
	messageSchema,
	readCursorSchema,
} from "../../../domain/chat/message"
import { threadSchema, type LastMessage, type ThreadScope } from "../../../domain/chat/thread"
import { parseDocument, parseDocuments } from "../../../domain/documents"
import { retryOnConflict } from "../writeConflicts"
import { getThreadRef } from "./threads"

async function findLastMessage(scope: ThreadScope): Promise<LastMessage | null> {
	const [messages, calls] = await Promise.all([
		getThreadRef(scope).collection("messages").orderBy("sentAt", "desc").limit(1).get(),
		getThreadRef(scope).collection("callLogs").orderBy("startedAt", "desc").limit(1).get(),
	])
	const [message] = parseDocuments(messageSchema, messages)
	const [call] = parseDocuments(callLogSchema, calls)
	if (call && call.startedAt > (message?.sentAt ?? 0)) {
		const kind = call.status === "missed" ? "missedCall" : "call"
		return { kind, senderId: call.callerId, preview: "Voice call", sentAt: call.startedAt }
	}
	if (!message) return null
	const { senderId, sentAt } = message
	return { kind: message.photo ? "photo" : "text", senderId, preview: formatMessagePreview(message), sentAt }
}

async function countUnread(scope: ThreadScope, senderId: string, lastReadAt: number): Promise<number> {
	// A cursor has whole milliseconds, and a server timestamp has microseconds.
	const unreadSince = new Date(lastReadAt + 1)
	const [messages, missedCalls] = await Promise.all([
		getThreadRef(scope)
			.collection("messages")
			.where("senderId", "==", senderId)
			.where("sentAt", ">=", unreadSince)
			.count()
			.get(),
		getThreadRef(scope)
			.collection("callLogs")
			.where("callerId", "==", senderId)
			.where("status", "==", "missed")
			.where("startedAt", ">=", unreadSince)
			.count()
			.get(),
	])
	return messages.data().count + missedCalls.data().count
}

async function writeSummary(scope: ThreadScope): Promise<void> {
	const threadRef = getThreadRef(scope)
	const snapshot = await threadRef.get()
	if (!snapshot.exists) return
	const { teacherId, parentId } = parseDocument(threadSchema, snapshot)
	const cursors = parseDocuments(readCursorSchema, await threadRef.collection("readCursors").get())
	const [lastMessage, teacherUnreadCount, parentUnreadCount] = await Promise.all([
		findLastMessage(scope),
		countUnread(scope, parentId, getLastReadAt(cursors, teacherId)),
		countUnread(scope, teacherId, getLastReadAt(cursors, parentId)),
	])
	await threadRef.update(
		{
			lastMessage: lastMessage && { ...lastMessage, sentAt: new Date(lastMessage.sentAt) },
			teacherUnreadCount,
			parentUnreadCount,
		},
		// A transaction would lock the counted messages and delay the next send.
		{ lastUpdateTime: snapshot.updateTime },
	)
}

/** Recomputes a thread's last message and unread counts from its current contents. Idempotent. */
export function refreshThreadSummary(scope: ThreadScope): Promise<void> {
	return retryOnConflict(() => writeSummary(scope))
}
