import { addImpression, EMPTY_AD_HISTORY, listExcludedCampaignIds } from "../../../domain/ads/adHistory"
import { isBannerInView } from "../../../domain/ads/viewability"

function buildHistory(tokens) {
	return tokens.reduce(
		(history, token) => addImpression(history, { campaignId: "c1", token, date: "2030-03-01" }),
		EMPTY_AD_HISTORY,
	)
}

it.each([
	[["a", "b"], "2030-03-01", []],
	[["a", "b", "b"], "2030-03-01", []],
	[["a", "b", "c"], "2030-03-01", ["c1"]],
	[["a", "b", "c"], "2030-03-02", []],
])("after impressions %j on 2030-03-01, a request on %s excludes %j", (tokens, today, expectedIds) => {
	expect(listExcludedCampaignIds(buildHistory(tokens), today)).toEqual(expectedIds)
})

it("drops the impressions of earlier days", () => {
	const impression = { campaignId: "c2", token: "z", date: "2030-03-02" }

	expect(addImpression(buildHistory(["a"]), impression).impressions).toEqual([impression])
})

it.each([
	[{ top: 750, height: 100 }, true],
	[{ top: 751, height: 100 }, false],
	[{ top: 50, height: 100 }, true],
	[{ top: 49, height: 100 }, false],
	[{ top: 400, height: 0 }, false],
])("isBannerInView for %j in a viewport from 100 to 800 is %s", (banner, expected) => {
	expect(isBannerInView(banner, { top: 100, height: 700 })).toBe(expected)
})
