import { buildCampaign } from "../../dev/seed/builders/campaignFields"
import { sumDeliveries } from "../../domain/ads/statistics"
import { buildCampaignCsv } from "../../helpers/campaignCsv"
import { formatMoney } from "../../helpers/formatCampaign"

function buildStatistic(date, counts) {
	return {
		date,
		...counts,
		creativeCounts: { "creative-1": { ...counts, headline: "Winter reading boxes" } },
	}
}

it("lists the booking, each day and the totals, and bills no more than the goal", () => {
	const statistics = [
		buildStatistic("2030-03-01", { impressionCount: 400, clickCount: 4 }),
		buildStatistic("2030-03-02", { impressionCount: 650, clickCount: 13 }),
	]
	const campaign = buildCampaign({
		...sumDeliveries(statistics),
		name: "=Books, boxed",
		startDate: "2030-03-01",
		endDate: "2030-03-02",
		booking: { impressionGoal: 1000, cpmMinorUnits: 1250, currency: "USD" },
	})

	expect(buildCampaignCsv(campaign, statistics).split("\r\n")).toEqual([
		"\ufeffAdvertiser,Maple Street Books",
		`Campaign,"'=Books, boxed"`,
		"First day,2030-03-01",
		"Last day,2030-03-02",
		"Time zone,UTC",
		"Impression goal,1000",
		"Billable impressions,1000",
		"Currency,USD",
		'"Price per 1,000 impressions",12.50',
		"Amount due,12.50",
		"",
		"Date,Creative,Impressions,Clicks,Click-through rate",
		"2030-03-01,Winter reading boxes,400,4,1.00%",
		"2030-03-02,Winter reading boxes,650,13,2.00%",
		"Total,Winter reading boxes,1050,17,1.62%",
		"Total,All creatives,1050,17,1.62%",
	])
})

it("numbers creatives that have the same headline", () => {
	const statistics = [buildStatistic("2030-03-01", { impressionCount: 400, clickCount: 4 })]
	const [creative] = buildCampaign().creatives
	const campaign = buildCampaign({
		...sumDeliveries(statistics),
		creatives: [{ ...creative, id: "creative-0" }, creative],
	})

	expect(buildCampaignCsv(campaign, statistics).split("\r\n").slice(-4, -1)).toEqual([
		"2030-03-01,Winter reading boxes (creative 2),400,4,1.00%",
		"Total,Winter reading boxes (creative 1),0,0,0.00%",
		"Total,Winter reading boxes (creative 2),400,4,1.00%",
	])
})

it.each([
	[125_005, "USD", "$1,250.05"],
	[125_005, "KRW", "₩125,005"],
])("formats %i minor units of %s as %s", (minorUnits, currency, expectedText) => {
	expect(formatMoney(minorUnits, currency)).toBe(expectedText)
})
