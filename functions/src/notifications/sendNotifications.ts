import { uniq } from "es-toolkit"
import { FieldValue, type DocumentReference } from "firebase-admin/firestore"
import type { NotificationRequest } from "../../../domain/notifications/notificationRequest"
import { getClassCollection, getUserRef } from "../admin"
import { createIfAbsent } from "../documents"

export type NotificationContent = Omit<NotificationRequest, "createdAt" | "isSilent"> & { isSilent?: boolean }

export function getNotificationRef(userId: string, id: string): DocumentReference {
	return getUserRef(userId).collection("notificationRequests").doc(id)
}

/** Writes one request for each recipient. A recipient gets each `id` once, so derive it from the event. */
export async function sendNotifications(
	recipientIds: string[],
	{ id, isSilent = false, ...content }: NotificationContent,
): Promise<void> {
	const request = { ...content, isSilent, createdAt: FieldValue.serverTimestamp() }
	await Promise.all(
		uniq(recipientIds).map((userId) => createIfAbsent(getNotificationRef(userId, id), request)),
	)
}

export async function listParentIds(classId: string): Promise<string[]> {
	const snapshot = await getClassCollection(classId, "memberships")
		.where("role", "==", "parent")
		.select()
		.get()
	return snapshot.docs.map((membership) => membership.id)
}
