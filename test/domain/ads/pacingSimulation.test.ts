import { range, sum, sumBy } from "es-toolkit"
import { buildCampaign } from "../../../dev/seed/builders/campaignFields"
import { addImpression, EMPTY_AD_HISTORY, listExcludedCampaignIds } from "../../../domain/ads/adHistory"
import { selectAd, shortlistCampaigns } from "../../../domain/ads/selection"
import { addDays, HOUR_MS } from "../../../domain/time"
import { createSeededRandom } from "./seededRandom"

const FIRST_DATE = "2030-04-01"
const DAY_COUNT = 30
const CAMPAIGN_COUNT = 20
const DEVICE_COUNT = 200
const VIEWABLE_FRACTION = 0.7
const REQUESTS_PER_BOOKED_IMPRESSION = 3
const CATEGORIES = [null, null, "materials", "trends"]
const HOUR_WEIGHTS = [0, 0, 0, 0, 0, 1, 3, 8, 9, 4, 3, 3, 6, 4, 3, 7, 9, 8, 7, 10, 12, 9, 4, 1]

function buildCampaigns(getRandomInt) {
	return range(CAMPAIGN_COUNT).map((index) =>
		buildCampaign({
			id: `campaign-${index}`,
			advertiserId: `advertiser-${index}`,
			category: CATEGORIES[getRandomInt(CATEGORIES.length)],
			startDate: addDays(FIRST_DATE, getRandomInt(9)),
			endDate: addDays(FIRST_DATE, DAY_COUNT - 1 - getRandomInt(9)),
			booking: { impressionGoal: 200 + getRandomInt(1300), cpmMinorUnits: 1000, currency: "USD" },
		}),
	)
}

/** Requests in each hour: none at night, half as many at weekends, and ±40% from day to day. */
function buildHourlyTraffic(requestCount, getRandom) {
	const weights = range(DAY_COUNT).flatMap((dayIndex) => {
		const dayWeight = (dayIndex % 7 >= 5 ? 0.5 : 1) * (0.6 + 0.8 * getRandom())
		return HOUR_WEIGHTS.map((hourWeight) => hourWeight * dayWeight)
	})
	const totalWeight = sum(weights)
	return weights.map((weight) => Math.round((requestCount * weight) / totalWeight))
}

/** Serves as the server does, but from an index that is up to an hour old. */
function simulateDelivery(seed) {
	const getRandom = createSeededRandom(seed)
	const getRandomInt = (count) => Math.floor(getRandom() * count)
	const campaigns = buildCampaigns(getRandomInt)
	const devices = range(DEVICE_COUNT).map((index) => ({
		history: EMPTY_AD_HISTORY,
		hiddenIds: index % 5 === 0 ? [`advertiser-${getRandomInt(CAMPAIGN_COUNT)}`] : [],
	}))
	const midFlightCounts = new Map()

	function serveRequest(index, date, nowMs) {
		const device = devices[getRandomInt(DEVICE_COUNT)]
		const request = {
			category: CATEGORIES[getRandomInt(CATEGORIES.length)],
			excludedAdvertiserIds: device.hiddenIds,
			excludedCampaignIds: listExcludedCampaignIds(device.history, date),
		}
		const shortlist = shortlistCampaigns(index, request, nowMs, getRandom).map(
			(candidate) => candidate.campaign,
		)
		const campaign = selectAd(shortlist, request, nowMs, getRandom)?.campaign
		if (!campaign || getRandom() > VIEWABLE_FRACTION) return
		campaign.impressionCount += 1
		device.history = addImpression(device.history, { campaignId: campaign.id, token: String(nowMs), date })
		if (nowMs < (campaign.startAt + campaign.endAt) / 2)
			midFlightCounts.set(campaign.id, campaign.impressionCount)
	}

	const totalGoal = sumBy(campaigns, ({ booking }) => booking.impressionGoal)
	for (const [hourIndex, requestCount] of buildHourlyTraffic(
		totalGoal * REQUESTS_PER_BOOKED_IMPRESSION,
		getRandom,
	).entries()) {
		const index = campaigns.map((campaign) => ({ ...campaign, campaign }))
		const date = addDays(FIRST_DATE, Math.floor(hourIndex / 24))
		const hourStartMs = Date.parse(FIRST_DATE) + hourIndex * HOUR_MS
		for (const requestIndex of range(requestCount))
			serveRequest(index, date, hourStartMs + (requestIndex / requestCount) * HOUR_MS)
	}

	return campaigns.map(({ id, booking, impressionCount }) => ({
		id,
		goalRatio: impressionCount / booking.impressionGoal,
		midFlightPaceRatio: (midFlightCounts.get(id) ?? 0) / (booking.impressionGoal / 2),
	}))
}

describe.each([101, 202])("30 days of uneven traffic for 20 campaigns, seed %i", (seed) => {
	let results
	beforeAll(() => {
		results = simulateDelivery(seed)
	})

	it("delivers each campaign within 2% of its goal", () => {
		expect(results.filter(({ goalRatio }) => Math.abs(goalRatio - 1) > 0.02)).toEqual([])
	})

	it("keeps each campaign within 10% of even pace at mid-flight", () => {
		expect(results.filter(({ midFlightPaceRatio }) => Math.abs(midFlightPaceRatio - 1) > 0.1)).toEqual([])
	})
})
