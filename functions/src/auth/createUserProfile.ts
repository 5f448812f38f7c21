import { FieldValue } from "firebase-admin/firestore"
import { createUserProfileSchema } from "../../../domain/account/profile"
import { selectDisplayName } from "../../../domain/account/providerClaims"
import { resolveIdentity } from "../../../domain/auth/identity"
import { userSchema, type Session } from "../../../domain/auth/user"
import { AppError } from "../../../domain/failures"
import { getUserRef } from "../admin"
import { assertAuthenticated, definePublicCallable } from "../callable"
import { createIfAbsent, readDocument } from "../documents"
import { assignAppleToken } from "./appleTokens"

/** Creates the profile at the first sign-in. The role comes from the verified token only. */
export const createUserProfile = definePublicCallable(
	createUserProfileSchema,
	async ({ fallbackName }, { auth }): Promise<Session> => {
		assertAuthenticated(auth)
		const userRef = getUserRef(auth.uid)
		await createIfAbsent(userRef, {
			...resolveIdentity(auth.token),
			// Empty when the provider shares no name; the app then asks for one.
			displayName: selectDisplayName([auth.token.name, fallbackName]),
			photoFileId: null,
			isSoundEnabled: true,
			isOperator: false,
			createdAt: FieldValue.serverTimestamp(),
			deletionRequestedAt: null,
		})
		const user = await readDocument(userSchema, userRef)
		if (user.deletionRequestedAt !== null)
			throw new AppError("account-being-deleted", `user ${user.id} is being deleted`)
		await assignAppleToken(user.id, auth.token.firebase.identities)
		return { userId: user.id, role: user.role }
	},
)
