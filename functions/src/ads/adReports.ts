import { FieldValue } from "firebase-admin/firestore"
import { reportAdSchema, resolveAdReportSchema } from "../../../domain/ads/adReport"
import { adCampaignSchema } from "../../../domain/ads/campaign"
import { listServableCreatives } from "../../../domain/ads/campaignStatus"
import { AppError } from "../../../domain/failures"
import { firestore } from "../admin"
import { assertOperator } from "../authorization"
import { defineCallable } from "../callable"
import { readDocument } from "../documents"
import { retryOnConflict } from "../writeConflicts"
import { consumeAdQuota } from "./adRateLimits"
import { findValidToken } from "./impressionTokens"
import { getAdReportRef, getCampaignRef, getTokenRef } from "./references"
import { rebuildServingIndex } from "./servingIndex"

/** Counts one report for each served ad. */
export const reportAd = defineCallable(reportAdSchema, (input, user) =>
	retryOnConflict(async () => {
		const nowMs = Date.now()
		const token = await findValidToken(input.token, nowMs)
		if (!token) throw new AppError("not-found", "the impression token is unknown or expired")
		if (token.hasReport) return
		if (!(await consumeAdQuota(user.id, ["reportCount"], nowMs)))
			throw new AppError("too-many-ad-reports", "the hourly limit of reportCount is exceeded")

		const report = {
			...token.ad,
			reasonCounts: { [input.reason]: FieldValue.increment(1) },
			reportCount: FieldValue.increment(1),
			lastReportedAt: new Date(nowMs),
		}
		await firestore
			.batch()
			.update(getTokenRef(input.token), { hasReport: true }, token.precondition)
			.set(getAdReportRef(token.ad.campaignId, token.ad.creative.id), report, { merge: true })
			.commit()
	}),
)

/** Pauses a launched campaign that has no other creative, so that its status shows that it is not running. */
async function takeDownCreative(campaignId: string, creativeId: string): Promise<void> {
	const campaign = await readDocument(adCampaignSchema, getCampaignRef(campaignId))
	const isLastCreative = listServableCreatives(campaign).every(({ id }) => id === creativeId)
	await getCampaignRef(campaignId).update({
		takenDownCreativeIds: FieldValue.arrayUnion(creativeId),
		...(isLastCreative && campaign.state === "launched" && { state: "paused" }),
	})
	await rebuildServingIndex(Date.now())
}

export const resolveAdReport = defineCallable(
	resolveAdReportSchema,
	async ({ campaignId, creativeId, resolution }, user) => {
		assertOperator(user)
		if (resolution === "takeDown") await takeDownCreative(campaignId, creativeId)
		await getAdReportRef(campaignId, creativeId).delete()
	},
)
