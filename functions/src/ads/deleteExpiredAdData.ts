import { firestore } from "../admin"
import { deleteMatchingDocuments } from "../bulkWrites"

export async function deleteExpiredAdData(nowMs: number): Promise<void> {
	await deleteMatchingDocuments(
		firestore.collection("impressionTokens").where("expiresAt", "<=", new Date(nowMs)),
	)
	await deleteMatchingDocuments(
		firestore.collection("adRateLimits").where("expiresAt", "<=", new Date(nowMs)),
	)
}
