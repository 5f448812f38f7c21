import { countBy, range } from "es-toolkit"
import { buildCampaign, buildCreative } from "../../../dev/seed/builders/campaignFields"
import { selectAd, shortlistCampaigns } from "../../../domain/ads/selection"
import { createSeededRandom } from "./seededRandom"

const MID_FLIGHT_MS = Date.parse("2030-03-06T00:00Z")
const OPEN_REQUEST = { category: null, excludedAdvertiserIds: [], excludedCampaignIds: [] }

function buildTenDayCampaign(overrides = {}) {
	const booking = { impressionGoal: 1000, cpmMinorUnits: 1000, currency: "USD" }
	return buildCampaign({
		id: "paid",
		advertiserId: "maple",
		startDate: "2030-03-01",
		endDate: "2030-03-10",
		booking,
		...overrides,
	})
}

function selectCampaignId(campaigns, request = {}, nowMs = MID_FLIGHT_MS) {
	return selectAd(campaigns, { ...OPEN_REQUEST, ...request }, nowMs, createSeededRandom(1))?.campaign.id
}

function countSelections(campaigns, getKey) {
	const getRandom = createSeededRandom(7)
	return countBy(range(3000), () => getKey(selectAd(campaigns, OPEN_REQUEST, MID_FLIGHT_MS, getRandom)))
}

it.each([
	["materials", "materials", "paid"],
	["materials", "trends", undefined],
	["materials", null, "paid"],
	[null, "trends", "paid"],
])("for campaign category %s under category %s selects %s", (campaignCategory, category, expectedId) => {
	expect(selectCampaignId([buildTenDayCampaign({ category: campaignCategory })], { category })).toBe(
		expectedId,
	)
})

it.each([{ excludedAdvertiserIds: ["maple"] }, { excludedCampaignIds: ["paid", "house"] }])(
	"respects %j",
	(request) => {
		const campaigns = [buildTenDayCampaign(), buildTenDayCampaign({ id: "house", booking: null })]

		expect(selectCampaignId(campaigns, request)).toBeUndefined()
	},
)

it.each([
	{ state: "draft" },
	{ state: "paused" },
	{ state: "ended" },
	{ takenDownCreativeIds: ["creative-1"] },
])("skips a campaign with %j", (overrides) => {
	expect(selectCampaignId([buildTenDayCampaign(overrides)])).toBeUndefined()
})

it.each([
	["2030-02-28T14:59Z", undefined],
	["2030-02-28T15:01Z", "paid"],
	["2030-03-10T14:59Z", "paid"],
	["2030-03-10T15:00Z", undefined],
])("applies the dates in the campaign's time zone: at %s selects %s", (instant, expectedId) => {
	expect(selectCampaignId([buildTenDayCampaign({ timeZone: "Asia/Seoul" })], {}, Date.parse(instant))).toBe(
		expectedId,
	)
})

it.each([
	[999, "paid"],
	[1000, undefined],
])("with %i of 1,000 impressions on the last day selects %s", (impressionCount, expectedId) => {
	expect(
		selectCampaignId([buildTenDayCampaign({ impressionCount })], {}, Date.parse("2030-03-10T23:00Z")),
	).toBe(expectedId)
})

it.each([
	[500, "paid"],
	[540, "house"],
])("with %i of 1,000 impressions at mid-flight selects the %s campaign", (impressionCount, expectedId) => {
	const campaigns = [
		buildTenDayCampaign({ id: "house", booking: null }),
		buildTenDayCampaign({ impressionCount }),
	]

	expect(selectCampaignId(campaigns)).toBe(expectedId)
})

it("selects campaigns in proportion to the impressions that their pace allows", () => {
	const campaigns = [
		buildTenDayCampaign({ id: "late", impressionCount: 235 }),
		buildTenDayCampaign({ impressionCount: 435 }),
	]

	expect(countSelections(campaigns, ({ campaign }) => campaign.id).late / 3000).toBeCloseTo(0.75, 1)
})

it("rotates evenly among the creatives that are not taken down", () => {
	const creatives = ["a", "b", "c"].map((id) => buildCreative({ id }))

	const counts = countSelections(
		[buildTenDayCampaign({ creatives, takenDownCreativeIds: ["b"] })],
		({ creative }) => creative.id,
	)

	expect(Object.keys(counts).sort()).toEqual(["a", "c"])
	expect(counts.a / 3000).toBeCloseTo(0.5, 1)
})

it("shortlists three paid campaigns and one house campaign out of 200", () => {
	const campaigns = range(200).map((index) =>
		buildTenDayCampaign({ id: `c${index}`, ...(index < 50 && { booking: null }) }),
	)

	const shortlist = shortlistCampaigns(campaigns, OPEN_REQUEST, MID_FLIGHT_MS, createSeededRandom(1))

	expect(shortlist.map(({ booking }) => booking !== null)).toEqual([true, true, true, false])
})
