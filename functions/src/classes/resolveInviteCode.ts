import { z } from "zod"
import { MAX_FAILED_CODES_PER_HOUR } from "../../../domain/classes/inviteCode"
import { parseDocument } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import { idSchema, instantSchema } from "../../../domain/schemas"
import { HOUR_MS } from "../../../domain/time"
import { firestore } from "../admin"
import { getInviteCodeRef } from "./inviteCodes"

const codeDocumentSchema = z.object({ classId: idSchema, expiresAt: instantSchema })
const rateLimitSchema = z.object({ failureTimes: z.array(instantSchema) })

/** The ID of the class that `code` opens. One transaction counts failures, so parallel guesses count too. */
export async function resolveInviteCode(userId: string, code: string, nowMs: number): Promise<string> {
	const rateLimitRef = firestore.collection("inviteRateLimits").doc(userId)
	const invite = await firestore.runTransaction(async (transaction) => {
		const rateLimit = await transaction.get(rateLimitRef)
		const storedTimes = rateLimit.exists ? parseDocument(rateLimitSchema, rateLimit).failureTimes : []
		const recentTimes = storedTimes.filter((failedAt) => failedAt > nowMs - HOUR_MS)
		if (recentTimes.length >= MAX_FAILED_CODES_PER_HOUR)
			throw new AppError(
				"invite-rate-limited",
				`user ${userId} has ${recentTimes.length} failed codes in an hour`,
			)

		const codeSnapshot = await transaction.get(getInviteCodeRef(code))
		if (codeSnapshot.exists) return parseDocument(codeDocumentSchema, codeSnapshot)
		transaction.set(rateLimitRef, {
			userId,
			failureTimes: [...recentTimes, nowMs].map((failedAt) => new Date(failedAt)),
		})
		return null
	})
	if (!invite) throw new AppError("invite-code-not-found", `code ${code} does not exist`)
	if (invite.expiresAt <= nowMs)
		throw new AppError("invite-code-expired", `code ${code} expired at ${invite.expiresAt}`)
	return invite.classId
}
