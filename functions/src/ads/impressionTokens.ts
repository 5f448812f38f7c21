import type { Precondition } from "firebase-admin/firestore"
import { randomUUID } from "node:crypto"
import { z } from "zod"
import { adContentSchema, TOKEN_LIFETIME_MS } from "../../../domain/ads/serving"
import { parseDocument } from "../../../domain/documents"
import { instantSchema } from "../../../domain/schemas"
import { getTokenRef } from "./references"

/** One served ad. It names no user and holds nothing of the request. */
const impressionTokenSchema = z.object({
	ad: adContentSchema,
	timeZone: z.string(),
	/** True when the ad was served to an operator. */
	isPreview: z.boolean(),
	hasImpression: z.boolean(),
	hasClick: z.boolean(),
	hasReport: z.boolean(),
	expiresAt: instantSchema,
})
export type ImpressionToken = z.infer<typeof impressionTokenSchema>

export async function createImpressionToken(
	fields: Pick<ImpressionToken, "ad" | "timeZone" | "isPreview">,
	nowMs: number,
): Promise<string> {
	const token = randomUUID()
	await getTokenRef(token).create({
		...fields,
		hasImpression: false,
		hasClick: false,
		hasReport: false,
		expiresAt: new Date(nowMs + TOKEN_LIFETIME_MS),
	})
	return token
}

/** Null for a forged or expired token. An update with `precondition` fails if the token was used since. */
export async function findValidToken(
	token: string,
	nowMs: number,
): Promise<(ImpressionToken & { precondition: Precondition }) | null> {
	const snapshot = await getTokenRef(token).get()
	if (!snapshot.exists) return null
	const fields = parseDocument(impressionTokenSchema, snapshot)
	return nowMs < fields.expiresAt
		? { ...fields, precondition: { lastUpdateTime: snapshot.updateTime } }
		: null
}
