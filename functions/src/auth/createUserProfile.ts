import { FieldValue } from "firebase-admin/firestore"
import { z } from "zod"
import { resolveIdentity } from "../../../domain/auth/identity"
import { displayNameSchema, userSchema, type Session } from "../../../domain/auth/user"
import { AppError } from "../../../domain/failures"
import { getUserRef } from "../admin"
import { definePublicCallable } from "../callable"
import { createIfAbsent, readDocument } from "../documents"

/** Creates the profile at the first sign-in. The role comes from the verified token only. */
export const createUserProfile = definePublicCallable(
	z.unknown(),
	async (_input, { auth }): Promise<Session> => {
		if (!auth) throw new AppError("unauthenticated", "the request has no ID token")
		const userRef = getUserRef(auth.uid)
		await createIfAbsent(userRef, {
			...resolveIdentity(auth.token),
			// Empty when the provider shares no name; the app then asks for one.
			displayName: displayNameSchema.safeParse(auth.token.name).data ?? "",
			photoFileId: null,
			isSoundEnabled: true,
			isOperator: false,
			createdAt: FieldValue.serverTimestamp(),
			deletionRequestedAt: null,
		})
		const user = await readDocument(userSchema, userRef)
		if (user.deletionRequestedAt !== null)
			throw new AppError("sign-in-failed", `user ${user.id} is being deleted`)
		return { userId: user.id, role: user.role }
	},
)
