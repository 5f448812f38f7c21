import { getProfileMediaItem } from "../../../domain/account/profile"
import { userSchema } from "../../../domain/auth/user"
import { firestore, getClassCollection, getUserRef } from "../admin"
import { deleteMatchingDocuments, updateMatchingDocuments } from "../bulkWrites"
import { findDocument } from "../documents"
import { deleteItemFiles } from "../media/mediaFiles"
import { buildMembershipsQuery, buildThreadsQuery, listTaughtClassIds } from "./accountQueries"
import { removeAuthoredRevisions, voidAccountResponses } from "./accountResponses"
import { revokeRefreshTokens } from "./authAccounts"
import { dropActiveCall } from "./conversations"

/** Links go first, because confirming, archiving or blocking one writes the other documents. */
async function deleteParentLinks(parentId: string): Promise<void> {
	await deleteMatchingDocuments(firestore.collectionGroup("parentLinks").where("parentId", "==", parentId))
	await Promise.all([
		deleteMatchingDocuments(
			firestore.collectionGroup("archivedParentLinks").where("parentId", "==", parentId),
		),
		deleteMatchingDocuments(firestore.collectionGroup("blockedAccounts").where("parentId", "==", parentId)),
		deleteMatchingDocuments(buildMembershipsQuery(parentId)),
	])
}

/** Nobody can read a class that has no memberships. */
async function hideTaughtClasses(teacherId: string): Promise<void> {
	const classIds = await listTaughtClassIds(teacherId)
	await Promise.all(
		classIds.map((classId) => deleteMatchingDocuments(getClassCollection(classId, "memberships"))),
	)
}

/**
 * Makes an account whose deletion was requested invisible to everyone. Idempotent. It runs within the
 * request timeout, so it leaves messages, files and class contents to the purge.
 */
export async function hideAccount(userId: string): Promise<void> {
	const user = await findDocument(userSchema, getUserRef(userId))
	// A late event can follow the purge, or a new sign-up under the same ID.
	if (!user || user.deletionRequestedAt === null) return

	await dropActiveCall(userId)
	if (user.role === "teacher") {
		await hideTaughtClasses(userId)
	} else {
		await deleteParentLinks(userId)
		await voidAccountResponses(userId, user.deletionRequestedAt)
	}
	// Threads are deactivated first, because a message's trigger notifies while its thread is active.
	await updateMatchingDocuments(buildThreadsQuery(user), { isActive: false })
	await Promise.all([
		removeAuthoredRevisions(user),
		deleteMatchingDocuments(
			firestore.collectionGroup("notificationRequests").where("senderId", "==", userId),
		),
		deleteItemFiles(getProfileMediaItem(userId)),
		revokeRefreshTokens(userId),
	])
}
