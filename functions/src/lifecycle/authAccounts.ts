import { getAuth } from "firebase-admin/auth"
import { z } from "zod"
import { adminApp } from "../admin"

const userNotFoundSchema = z.object({ code: z.literal("auth/user-not-found") })

/** An interrupted purge, or the operator, may already have deleted the account. */
function ignoreUserNotFound(error: unknown): void {
	if (!userNotFoundSchema.safeParse(error).success) throw error
}

export function revokeRefreshTokens(userId: string): Promise<void> {
	return getAuth(adminApp).revokeRefreshTokens(userId).catch(ignoreUserNotFound)
}

export function deleteAuthAccount(userId: string): Promise<void> {
	return getAuth(adminApp).deleteUser(userId).catch(ignoreUserNotFound)
}
