import { readServingIndex } from "../../functions/src/ads/servingIndex"

export const OPEN_AD_REQUEST = { category: null, excludedAdvertiserIds: [], excludedCampaignIds: [] }

/** Calls `requestAd` with every other test's campaign excluded, and again if one was added meanwhile. */
export async function requestIsolatedAd(campaignId, requestAd, overrides = {}) {
	const request = { ...OPEN_AD_REQUEST, ...overrides }
	for (;;) {
		const otherIds = (await readServingIndex()).map(({ id }) => id).filter((id) => id !== campaignId)
		const ad = await requestAd({
			...request,
			excludedCampaignIds: [...request.excludedCampaignIds, ...otherIds],
		})
		if (ad === null || ad.campaignId === campaignId) return ad
	}
}
