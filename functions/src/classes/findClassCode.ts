import type { DocumentReference } from "firebase-admin/firestore"
import { z } from "zod"
import { MAX_FAILED_CODES_PER_HOUR } from "../../../domain/classes/inviteCode"
import { parseDocument } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import { idSchema, instantSchema } from "../../../domain/schemas"
import { HOUR_MS } from "../../../domain/time"
import { firestore } from "../admin"
import { parseOptionalDocument } from "../documents"

const classCodeSchema = z.object({ classId: idSchema, expiresAt: instantSchema })
const rateLimitSchema = z.object({ failureTimes: z.array(instantSchema) })

export function getCodeRateLimitRef(userId: string): DocumentReference {
	return firestore.collection("inviteRateLimits").doc(userId)
}

/** Reads an invite or transfer code. One transaction counts failures, so parallel guesses count too. */
export function findClassCode(
	userId: string,
	codeRef: DocumentReference,
	nowMs: number,
): Promise<z.infer<typeof classCodeSchema> | null> {
	const rateLimitRef = getCodeRateLimitRef(userId)
	return firestore.runTransaction(async (transaction) => {
		const rateLimit = await transaction.get(rateLimitRef)
		const storedTimes = parseOptionalDocument(rateLimitSchema, rateLimit)?.failureTimes ?? []
		const recentTimes = storedTimes.filter((failedAt) => failedAt > nowMs - HOUR_MS)
		if (recentTimes.length >= MAX_FAILED_CODES_PER_HOUR)
			throw new AppError(
				"invite-rate-limited",
				`user ${userId} has ${recentTimes.length} failed codes in an hour`,
			)

		const codeSnapshot = await transaction.get(codeRef)
		if (codeSnapshot.exists) return parseDocument(classCodeSchema, codeSnapshot)
		transaction.set(rateLimitRef, {
			userId,
			failureTimes: [...recentTimes, nowMs].map((failedAt) => new Date(failedAt)),
		})
		return null
	})
}
