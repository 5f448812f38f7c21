import type { CollectionReference } from "firebase-admin/firestore"
import { hash, randomBytes } from "node:crypto"
import { z } from "zod"
import { signInStartSchema } from "../../../domain/account/signInProtocol"
import { parseDocument } from "../../../domain/documents"
import { instantSchema } from "../../../domain/schemas"
import { MINUTE_MS } from "../../../domain/time"
import { firestore } from "../admin"
import { deleteMatchingDocuments } from "../bulkWrites"

const ATTEMPT_LIFETIME_MS = 15 * MINUTE_MS
const CODE_LIFETIME_MS = 2 * MINUTE_MS

const signInAttempts = firestore.collection("signInAttempts")
const signInCodes = firestore.collection("signInCodes")

/** A sign-in that awaits the provider's response. */
const signInAttemptSchema = signInStartSchema.extend({
	codeVerifier: z.string(),
	rawNonce: z.string(),
	expiresAt: instantSchema,
})
type SignInAttempt = z.infer<typeof signInAttemptSchema>

/** A sign-in that awaits its device. `authorizationResponse` is the provider's response as a query string. */
const authorizedAttemptSchema = signInAttemptSchema.extend({
	state: z.string(),
	authorizationResponse: z.string(),
})
export type AuthorizedAttempt = z.infer<typeof authorizedAttemptSchema>

/** Returns the record's random key. Only its hash is stored, which is also always a valid document ID. */
async function storeRecord(
	collection: CollectionReference,
	record: object,
	lifetimeMs: number,
): Promise<string> {
	const key = randomBytes(32).toString("base64url")
	await collection
		.doc(hash("sha256", key))
		.create({ ...record, expiresAt: new Date(Date.now() + lifetimeMs) })
	return key
}

/** Reads and deletes a record atomically, so that each key works once. */
function consumeRecord<Data>(
	collection: CollectionReference,
	schema: z.ZodType<Data>,
	key: string,
): Promise<Data | null> {
	return firestore.runTransaction(async (transaction) => {
		const snapshot = await transaction.get(collection.doc(hash("sha256", key)))
		if (!snapshot.exists) return null
		transaction.delete(snapshot.ref)
		return parseDocument(schema, snapshot)
	})
}

/** Returns the OAuth `state` that identifies the attempt. */
export function storeAttempt(attempt: Omit<SignInAttempt, "expiresAt">): Promise<string> {
	return storeRecord(signInAttempts, attempt, ATTEMPT_LIFETIME_MS)
}

export function consumeAttempt(state: string): Promise<SignInAttempt | null> {
	return consumeRecord(signInAttempts, signInAttemptSchema, state)
}

export function issueSignInCode(attempt: AuthorizedAttempt): Promise<string> {
	return storeRecord(signInCodes, attempt, CODE_LIFETIME_MS)
}

export function consumeSignInCode(code: string): Promise<AuthorizedAttempt | null> {
	return consumeRecord(signInCodes, authorizedAttemptSchema, code)
}

export async function deleteExpiredSignInRecords(nowMs: number): Promise<void> {
	await deleteMatchingDocuments(signInAttempts.where("expiresAt", "<=", new Date(nowMs)))
	await deleteMatchingDocuments(signInCodes.where("expiresAt", "<=", new Date(nowMs)))
}
