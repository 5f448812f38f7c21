import type { DocumentReference, Query, QueryDocumentSnapshot } from "firebase-admin/firestore"
import { logger } from "firebase-functions"
import { hash } from "node:crypto"
import { z } from "zod"
import { parseDocument } from "../../../domain/documents"
import { DAY_MS, HOUR_MS } from "../../../domain/time"
import { firestore } from "../admin"
import { deleteMatchingDocuments, updateMatchingDocuments } from "../bulkWrites"
import { formatErrorChain, revokeRefreshToken } from "./openIdConnect"

// Apple requires that a deleted account's token is revoked. The token is stored for that purpose only.

/** A sign-in that has reached no profile by then is abandoned. */
const UNASSIGNED_LIFETIME_MS = HOUR_MS
/** Leaves 14 days for backups to expire, within the 30 in which an account's data is erased. */
const RETRY_PERIOD_MS = 14 * DAY_MS

/** A token has either the `userId` of its account or a `revokeAt`. */
const appleTokens = firestore.collection("appleTokens")
const appleTokenSchema = z.object({ refreshToken: z.string() })

const appleIdentitySchema = z.object({ "apple.com": z.tuple([z.string()]) })

/** Keyed by Apple's subject, because Firebase Auth assigns the user ID only after the code exchange. */
function getAppleTokenRef(subject: string): DocumentReference {
	return appleTokens.doc(hash("sha256", subject))
}

export function storeAppleToken(subject: string, refreshToken: string): Promise<void> {
	const tokenRef = getAppleTokenRef(subject)
	const revokeAt = new Date(Date.now() + UNASSIGNED_LIFETIME_MS)
	return firestore.runTransaction(async (transaction) => {
		const isAssigned = typeof (await transaction.get(tokenRef)).get("userId") === "string"
		if (isAssigned) transaction.update(tokenRef, { refreshToken })
		else transaction.set(tokenRef, { refreshToken, userId: null, revokeAt })
	})
}

/** Keeps the token until the account is deleted. `identities` is that claim of a verified Firebase ID token. */
export async function assignAppleToken(userId: string, identities: unknown): Promise<void> {
	const subject = appleIdentitySchema.safeParse(identities).data?.["apple.com"][0]
	if (subject === undefined) return
	await firestore.runTransaction(async (transaction) => {
		const token = await transaction.get(getAppleTokenRef(subject))
		if (token.exists) transaction.update(token.ref, { userId, revokeAt: null })
	})
}

/** A failure is logged, and leaves the token for the next attempt. */
async function revokeStoredToken(snapshot: QueryDocumentSnapshot): Promise<void> {
	try {
		await revokeRefreshToken("apple", parseDocument(appleTokenSchema, snapshot).refreshToken)
		// The precondition keeps the token of a sign-in since the read.
		await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime })
	} catch (error) {
		logger.error(`revocation of Apple token ${snapshot.id} failed: ${formatErrorChain(error)}`)
	}
}

async function revokeMatchingTokens(query: Query): Promise<void> {
	await Promise.all((await query.get()).docs.map(revokeStoredToken))
}

export function revokeAppleToken(userId: string): Promise<void> {
	return revokeMatchingTokens(appleTokens.where("userId", "==", userId))
}

/** Hands a token that is still unrevoked to `revokeDueAppleTokens`, so that it delays no account's purge. */
export function unassignAppleToken(userId: string, revokeAt: number): Promise<void> {
	return updateMatchingDocuments(appleTokens.where("userId", "==", userId), {
		userId: null,
		revokeAt: new Date(revokeAt),
	})
}

/** Revokes the tokens that have no account, and deletes those whose retry period has ended. */
export async function revokeDueAppleTokens(nowMs: number): Promise<void> {
	await revokeMatchingTokens(appleTokens.where("revokeAt", "<=", new Date(nowMs)))
	await deleteMatchingDocuments(appleTokens.where("revokeAt", "<=", new Date(nowMs - RETRY_PERIOD_MS)))
}
