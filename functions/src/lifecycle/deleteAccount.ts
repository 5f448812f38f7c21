import { FieldValue } from "firebase-admin/firestore"
import { onDocumentUpdated } from "firebase-functions/firestore"
import { accountDeletionSchema } from "../../../domain/account/profile"
import { userSchema } from "../../../domain/auth/user"
import { membershipSchema } from "../../../domain/classes/membership"
import { parseDocument, parseDocuments } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import { firestore, getUserRef } from "../admin"
import { revokeAppleToken } from "../auth/appleTokens"
import { signInSettingsSecret } from "../auth/signInSettings"
import { assertAuthenticated, definePublicCallable } from "../callable"
import { buildMembershipsQuery } from "./accountQueries"
import { hideAccount } from "./hideAccount"

/** Ends all access atomically: every rule and callable checks a membership or `deletionRequestedAt`. */
function commitDeletionRequest(userId: string): Promise<void> {
	return firestore.runTransaction(async (transaction) => {
		const profile = await transaction.get(getUserRef(userId))
		if (!profile.exists) throw new AppError("permission-denied", `user ${userId} has no profile`)
		if (parseDocument(userSchema, profile).deletionRequestedAt !== null) return

		const memberships = await transaction.get(buildMembershipsQuery(userId))
		const hasActiveClass = parseDocuments(membershipSchema, memberships).some(
			({ role, isClassArchived }) => role === "teacher" && !isClassArchived,
		)
		if (hasActiveClass)
			throw new AppError("teacher-has-classes", `user ${userId} teaches an unarchived class`)

		transaction.update(profile.ref, { deletionRequestedAt: FieldValue.serverTimestamp() })
		for (const { ref } of memberships.docs) transaction.delete(ref)
	})
}

// defineCallable would reject a retry, because the first request deactivates the profile.
export const requestAccountDeletion = definePublicCallable(
	accountDeletionSchema,
	async (_input, { auth }) => {
		assertAuthenticated(auth)
		await commitDeletionRequest(auth.uid)
		await hideAccount(auth.uid)
	},
)

/**
 * Completes a request that failed after its commit: its device is signed out by then and cannot retry.
 * Apple's token is revoked here, so that the request does not wait for Apple.
 */
export const handleDeletionRequested = onDocumentUpdated(
	{ document: "users/{userId}", retry: true, secrets: [signInSettingsSecret] },
	async ({ data, params }) => {
		if (data?.before.get("deletionRequestedAt") !== null || data.after.get("deletionRequestedAt") === null)
			return
		await hideAccount(params.userId)
		await revokeAppleToken(params.userId)
	},
)
