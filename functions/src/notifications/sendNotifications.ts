import { uniq } from "es-toolkit"
import {
	FieldValue,
	type DocumentData,
	type DocumentReference,
	type WriteBatch,
} from "firebase-admin/firestore"
import type { NotificationRequest } from "../../../domain/notifications/notificationRequest"
import { getClassCollection, getUserRef } from "../admin"
import { createIfAbsent } from "../documents"

export type NotificationContent = Omit<NotificationRequest, "createdAt" | "isSilent"> & { isSilent?: boolean }

export function getNotificationRef(userId: string, id: string): DocumentReference {
	return getUserRef(userId).collection("notificationRequests").doc(id)
}

function toRequestDocument({ id, isSilent = false, ...content }: NotificationContent): DocumentData {
	return { ...content, isSilent, createdAt: FieldValue.serverTimestamp() }
}

/** Writes one request for each recipient. A recipient gets each `id` once, so derive it from the event. */
export async function sendNotifications(recipientIds: string[], content: NotificationContent): Promise<void> {
	const request = toRequestDocument(content)
	await Promise.all(
		uniq(recipientIds).map((userId) => createIfAbsent(getNotificationRef(userId, content.id), request)),
	)
}

/** For a change that a repeated request cannot detect, so that it is never committed without its notifications. */
export function addNotifications(
	batch: WriteBatch,
	recipientIds: string[],
	content: NotificationContent,
): void {
	for (const userId of recipientIds)
		batch.set(getNotificationRef(userId, content.id), toRequestDocument(content))
}

export async function listParentIds(classId: string): Promise<string[]> {
	const snapshot = await getClassCollection(classId, "memberships")
		.where("role", "==", "parent")
		.select()
		.get()
	return snapshot.docs.map((membership) => membership.id)
}
