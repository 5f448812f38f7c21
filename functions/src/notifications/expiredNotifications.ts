import { DAY_MS } from "../../../domain/time"
import { firestore } from "../admin"
import { deleteMatchingDocuments } from "../bulkWrites"

const RETENTION_MS = 14 * DAY_MS

export function deleteExpiredNotifications(nowMs: number): Promise<void> {
	return deleteMatchingDocuments(
		firestore.collectionGroup("notificationRequests").where("createdAt", "<", new Date(nowMs - RETENTION_MS)),
	)
}
