import { onDocumentCreated, onDocumentWritten } from "firebase-functions/firestore"
import { formatMessagePreview, messageSchema } from "../../../domain/chat/message"
import { parseDocument } from "../../../domain/documents"
import { notifyPeer } from "./notifyPeer"
import { syncThread } from "./syncThreads"
import { refreshThreadSummary } from "./threadSummary"

export const syncThreadWithParentLink = onDocumentWritten(
	{ document: "classes/{classId}/parentLinks/{linkId}", retry: true },
	({ params }) => syncThread(params.classId, params.linkId),
)

export const handleMessageCreated = onDocumentCreated(
	{ document: "classes/{classId}/threads/{threadId}/messages/{messageId}", retry: true },
	async ({ data, params }) => {
		if (!data) return
		const message = parseDocument(messageSchema, data)
		await Promise.all([
			refreshThreadSummary(params),
			notifyPeer(params, {
				id: `message_${message.id}`,
				senderId: message.senderId,
				channel: "chat",
				body: formatMessagePreview(message),
				sentAt: message.sentAt,
			}),
		])
	},
)

export const handleReadCursorWritten = onDocumentWritten(
	{ document: "classes/{classId}/threads/{threadId}/readCursors/{userId}", retry: true },
	({ params }) => refreshThreadSummary(params),
)
