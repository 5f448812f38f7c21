import { FieldValue } from "firebase-admin/firestore"
import { adEventSchema, TOKEN_LIFETIME_MS, type AdEvent } from "../../../domain/ads/serving"
import type { User } from "../../../domain/auth/user"
import { toCalendarDate } from "../../../domain/time"
import { firestore } from "../admin"
import { defineCallable } from "../callable"
import { retryOnConflict } from "../writeConflicts"
import { consumeAdQuota, type AdCounterName } from "./adRateLimits"
import { findValidToken, type ImpressionToken } from "./impressionTokens"
import { getCampaignRef, getStatisticRef, getTokenRef } from "./references"

/** A click implies its impression. The list is empty for a replay. */
function listUncountedEvents(
	{ hasImpression, hasClick }: ImpressionToken,
	kind: AdEvent["kind"],
): AdCounterName[] {
	const counterNames: AdCounterName[] = []
	if (!hasImpression) counterNames.push("impressionCount")
	if (kind === "click" && !hasClick) counterNames.push("clickCount")
	return counterNames
}

/** Resolves with whether the event changed a count. */
export function countAdEvent(
	event: AdEvent,
	user: Pick<User, "id" | "isOperator">,
	nowMs: number,
): Promise<boolean> {
	return retryOnConflict(async () => {
		const token = await findValidToken(event.token, nowMs)
		if (!token || token.isPreview || user.isOperator) return false
		const counterNames = listUncountedEvents(token, event.kind)
		if (counterNames.length === 0 || !(await consumeAdQuota(user.id, counterNames, nowMs))) return false

		const { campaignId, creative } = token.ad
		// An event can follow the campaign's last day, where the report has no date for it.
		const servedAt = token.expiresAt - TOKEN_LIFETIME_MS
		const date = toCalendarDate(servedAt, token.timeZone)
		const counts = {
			impressionCount: FieldValue.increment(counterNames.includes("impressionCount") ? 1 : 0),
			clickCount: FieldValue.increment(counterNames.includes("clickCount") ? 1 : 0),
		}
		const delivery = {
			...counts,
			creativeCounts: { [creative.id]: { ...counts, headline: creative.headline } },
		}
		await firestore
			.batch()
			.update(
				getTokenRef(event.token),
				{ hasImpression: true, hasClick: event.kind === "click" },
				token.precondition,
			)
			.set(getCampaignRef(campaignId), delivery, { merge: true })
			.set(getStatisticRef(campaignId, date), { ...delivery, date }, { merge: true })
			.commit()
		return true
	})
}

export const recordAdEvent = defineCallable(adEventSchema, (event, user) =>
	countAdEvent(event, user, Date.now()),
)
