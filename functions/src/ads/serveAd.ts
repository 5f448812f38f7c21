import { adCampaignSchema, type AdCampaign } from "../../../domain/ads/campaign"
import { selectAd, shortlistCampaigns } from "../../../domain/ads/selection"
import { adRequestSchema, toAdContent, type AdRequest, type ServedAd } from "../../../domain/ads/serving"
import type { User } from "../../../domain/auth/user"
import { firestore } from "../admin"
import { defineCallable } from "../callable"
import { parseExistingDocuments } from "../documents"
import { consumeAdQuota } from "./adRateLimits"
import { createImpressionToken } from "./impressionTokens"
import { getCampaignRef } from "./references"
import { readServingIndex } from "./servingIndex"

/** The index may be minutes old, so it only narrows the choice to a few campaigns that are then read. */
async function readShortlistedCampaigns(request: AdRequest, nowMs: number): Promise<AdCampaign[]> {
	const shortlist = shortlistCampaigns(await readServingIndex(), request, nowMs, Math.random)
	if (shortlist.length === 0) return []
	const snapshots = await firestore.getAll(...shortlist.map(({ id }) => getCampaignRef(id)))
	return parseExistingDocuments(adCampaignSchema, snapshots)
}

/** `user` decides only the rate limit and whether the token counts; selection never receives it. */
export async function handleAdRequest(
	request: AdRequest,
	user: Pick<User, "id" | "isOperator">,
	nowMs: number,
): Promise<ServedAd | null> {
	const [isWithinLimit, campaigns] = await Promise.all([
		consumeAdQuota(user.id, ["requestCount"], nowMs),
		readShortlistedCampaigns(request, nowMs),
	])
	const selection = isWithinLimit ? selectAd(campaigns, request, nowMs, Math.random) : null
	if (!selection) return null

	const { campaign, creative } = selection
	const ad = toAdContent(campaign, creative)
	const token = await createImpressionToken(
		{ ad, timeZone: campaign.timeZone, isPreview: user.isOperator },
		nowMs,
	)
	return { ...ad, token, campaignCategory: campaign.category, isHouse: campaign.booking === null }
}

export const serveAd = defineCallable(adRequestSchema, (request, user) =>
	handleAdRequest(request, user, Date.now()),
)
