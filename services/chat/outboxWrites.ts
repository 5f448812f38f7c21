import { doc, getDoc, serverTimestamp, setDoc } from "firebase/firestore/lite"
import { outgoingMessageSchema, type OutgoingMessage } from "../../domain/chat/message"
import { getThreadMediaItem } from "../../domain/chat/thread"
import { toFailure } from "../../domain/failures"
import type { ServiceContext } from "../context"
import { releaseAttachment, uploadAttachment } from "../media/attachments"
import type { OutboxWrite } from "../outbox/outboxWrite"

/**
 * Takes one round trip where `createIfAbsent` takes two. The rules deny every update of a message, so a
 * repeated send changes nothing, and the REST client has no offline queue of its own.
 */
async function sendMessage(
	{ restFirestore, userId }: ServiceContext,
	{ classId, threadId, messageId, text, photo }: OutgoingMessage,
): Promise<void> {
	const messageRef = doc(restFirestore, "classes", classId, "threads", threadId, "messages", messageId)
	try {
		await setDoc(messageRef, { senderId: userId, text, photo, sentAt: serverTimestamp() })
	} catch (error) {
		const isAlreadySent =
			toFailure(error).reason === "permission-denied" && (await getDoc(messageRef)).exists()
		if (!isAlreadySent) throw error
	}
}

export const sendMessageWrite: OutboxWrite<OutgoingMessage> = {
	kind: "sendMessage",
	noun: "message",
	partition: "chat",
	schema: outgoingMessageSchema,
	getContent: ({ text, photo }) => ({ text, attachment: photo }),
	async upload(context, message, onProgress) {
		if (message.photo) await uploadAttachment(context, message.photo, getThreadMediaItem(message), onProgress)
	},
	send: sendMessage,
	async release(context, { photo }) {
		if (photo) await releaseAttachment(context, photo)
	},
}

export const chatOutboxWrites: OutboxWrite[] = [sendMessageWrite]
