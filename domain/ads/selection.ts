import { partition } from "es-toolkit/array/partition"
import { sortBy } from "es-toolkit/array/sortBy"
import { clamp } from "es-toolkit/math/clamp"
import type { z } from "zod"
import { adCampaignSchema, type AdCampaign } from "./campaign"
import { getCampaignStatus, listServableCreatives } from "./campaignStatus"
import type { AdCreative } from "./creative"
import type { AdRequest } from "./serving"

/** A campaign may run this far ahead of even pace, so that low traffic at the end does not leave it short. */
const MAX_PACE_RATIO = 1.07
const PAID_SHORTLIST_SIZE = 3

export const adCandidateSchema = adCampaignSchema.pick({
	id: true,
	advertiserId: true,
	category: true,
	startAt: true,
	endAt: true,
	booking: true,
	impressionCount: true,
})
export type AdCandidate = z.infer<typeof adCandidateSchema>

/** Returns a number from 0, inclusive, to 1, exclusive. */
type RandomSource = () => number

/** The fraction of the campaign's dates that has passed, from 0 to 1. */
export function getElapsedFraction({ startAt, endAt }: AdCandidate, nowMs: number): number {
	return clamp((nowMs - startAt) / (endAt - startAt), 0, 1)
}

/** For a paid campaign, the impressions that its pace allows now. House campaigns have equal weights. */
function getSelectionWeight(candidate: AdCandidate, nowMs: number): number {
	if (!candidate.booking) return 1
	const allowedFraction = Math.min(1, getElapsedFraction(candidate, nowMs) * MAX_PACE_RATIO)
	return candidate.booking.impressionGoal * allowedFraction - candidate.impressionCount
}

function isEligible(candidate: AdCandidate, request: AdRequest, nowMs: number): boolean {
	return (
		nowMs >= candidate.startAt &&
		nowMs < candidate.endAt &&
		(request.category === null || candidate.category === null || candidate.category === request.category) &&
		!request.excludedAdvertiserIds.includes(candidate.advertiserId) &&
		!request.excludedCampaignIds.includes(candidate.id) &&
		getSelectionWeight(candidate, nowMs) > 0
	)
}

/** Draws up to PAID_SHORTLIST_SIZE eligible paid campaigns by weight, followed by one house campaign. */
export function shortlistCampaigns<Candidate extends AdCandidate>(
	candidates: Candidate[],
	request: AdRequest,
	nowMs: number,
	getRandom: RandomSource,
): Candidate[] {
	// Sorting by an exponential variate whose rate is the weight is weighted sampling without replacement.
	const draws = candidates
		.filter((candidate) => isEligible(candidate, request, nowMs))
		.map((candidate) => ({
			candidate,
			rank: -Math.log(1 - getRandom()) / getSelectionWeight(candidate, nowMs),
		}))
	const ranked = sortBy(draws, ["rank"]).map(({ candidate }) => candidate)
	const [paid, house] = partition(ranked, (candidate) => candidate.booking !== null)
	return [...paid.slice(0, PAID_SHORTLIST_SIZE), ...house.slice(0, 1)]
}

/** Whether the campaign can be served now or once its dates begin. */
export function isServable(campaign: AdCampaign, nowMs: number): boolean {
	const status = getCampaignStatus(campaign, nowMs)
	return (status === "active" || status === "scheduled") && listServableCreatives(campaign).length > 0
}

export function selectAd(
	campaigns: AdCampaign[],
	request: AdRequest,
	nowMs: number,
	getRandom: RandomSource,
): { campaign: AdCampaign; creative: AdCreative } | null {
	const servableCampaigns = campaigns.filter((campaign) => isServable(campaign, nowMs))
	const [campaign] = shortlistCampaigns(servableCampaigns, request, nowMs, getRandom)
	if (!campaign) return null
	// Rotation is random, because a turn that advanced with impressions would stall on a broken image.
	const creatives = listServableCreatives(campaign)
	const creative = creatives[Math.floor(getRandom() * creatives.length)]
	return creative ? { campaign, creative } : null
}
