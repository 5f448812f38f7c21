import { FieldValue } from "firebase-admin/firestore"
import type { z } from "zod"
import { userSchema } from "../../../domain/auth/user"
import { parseDocuments } from "../../../domain/documents"
import { instantSchema } from "../../../domain/schemas"
import { HOUR_MS } from "../../../domain/time"
import { firestore, getClassRef, getUserRef } from "../admin"
import { revokeDueAppleTokens, unassignAppleToken } from "../auth/appleTokens"
import { deleteDocumentTree, deleteMatchingDocuments, updateMatchingDocuments } from "../bulkWrites"
import { getCodeRateLimitRef } from "../classes/findClassCode"
import { deleteMatchingFiles, mediaFiles } from "../media/mediaFiles"
import { buildThreadsQuery, listTaughtClassIds } from "./accountQueries"
import { deleteAuthAccount } from "./authAccounts"
import { deleteMatchingThreads } from "./conversations"
import { hideAccount } from "./hideAccount"
import { runPurges } from "./runPurges"

/** An ID token lasts an hour, and could create a new profile once the deactivated one is gone. */
const MIN_REQUEST_AGE_MS = 2 * HOUR_MS

const deletedUserSchema = userSchema.extend({ deletionRequestedAt: instantSchema })

async function deleteClass(classId: string): Promise<void> {
	await deleteMatchingDocuments(firestore.collection("inviteCodes").where("classId", "==", classId))
	await deleteMatchingDocuments(
		firestore.collectionGroup("notificationRequests").where("classId", "==", classId),
	)
	await deleteMatchingFiles(mediaFiles.where("classId", "==", classId))
	await deleteDocumentTree(getClassRef(classId))
}

/** Reads go first, because the trigger of an existing read adds its reader to the summary. */
async function deleteNoticeReads(userId: string): Promise<void> {
	await deleteMatchingDocuments(firestore.collectionGroup("noticeReads").where("userId", "==", userId))
	await updateMatchingDocuments(
		firestore.collectionGroup("noticeReadSummaries").where("readerIds", "array-contains", userId),
		{ readerIds: FieldValue.arrayRemove(userId) },
	)
}

/** Every step is idempotent and the profile is deleted last, so the next run resumes after a failure. */
async function purgeAccount(user: z.infer<typeof deletedUserSchema>): Promise<void> {
	await unassignAppleToken(user.id, user.deletionRequestedAt)
	// Repeated for what a concurrent request or trigger wrote after the deletion request.
	await hideAccount(user.id)
	for (const classId of await listTaughtClassIds(user.id)) await deleteClass(classId)
	await deleteMatchingThreads(buildThreadsQuery(user))
	await deleteNoticeReads(user.id)
	// The remaining files belong to a transferred class, an article or a campaign.
	await updateMatchingDocuments(mediaFiles.where("ownerId", "==", user.id), { ownerId: null })
	await deleteMatchingDocuments(firestore.collection("adRateLimits").where("userId", "==", user.id))
	await getCodeRateLimitRef(user.id).delete()
	await deleteAuthAccount(user.id)
	await deleteDocumentTree(getUserRef(user.id))
}

export async function purgeDeletedAccounts(nowMs: number): Promise<void> {
	const snapshot = await firestore
		.collection("users")
		.where("deletionRequestedAt", "<=", new Date(nowMs - MIN_REQUEST_AGE_MS))
		.get()
	const purges = parseDocuments(deletedUserSchema, snapshot).map((user) => ({
		label: `user ${user.id}`,
		requestedAt: user.deletionRequestedAt,
		run: () => purgeAccount(user),
	}))
	try {
		await runPurges(purges, nowMs)
	} finally {
		await revokeDueAppleTokens(nowMs)
	}
}
