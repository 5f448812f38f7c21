import { FieldValue } from "firebase-admin/firestore"
import { z } from "zod"
import { HOUR_MS } from "../../../domain/time"
import { firestore } from "../admin"

/** For each account and clock hour. */
const HOURLY_LIMITS = { requestCount: 120, impressionCount: 30, clickCount: 10, reportCount: 10 }
export type AdCounterName = keyof typeof HOURLY_LIMITS

/** Increments the account's counters and resolves with whether all are within their limits. They name no ad. */
export async function consumeAdQuota(
	userId: string,
	counterNames: AdCounterName[],
	nowMs: number,
): Promise<boolean> {
	const hourIndex = Math.floor(nowMs / HOUR_MS)
	const reference = firestore.collection("adRateLimits").doc(`${userId}_${hourIndex}`)
	const increments = Object.fromEntries(counterNames.map((name) => [name, FieldValue.increment(1)]))
	// Reading after the increment keeps concurrent requests within the limit without a transaction.
	await reference.set(
		{ ...increments, userId, expiresAt: new Date((hourIndex + 1) * HOUR_MS) },
		{ merge: true },
	)
	const counters = await reference.get()
	return counterNames.every((name) => z.int().parse(counters.get(name) ?? 0) <= HOURLY_LIMITS[name])
}
