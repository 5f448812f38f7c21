import type { AdCampaign } from "../domain/ads/campaign"
import {
	calculateAmountDue,
	countBillableImpressions,
	listCreativeTotals,
} from "../domain/ads/campaignReport"
import { toDecimalText } from "../domain/ads/money"
import type { DailyStatistic, EventCounts } from "../domain/ads/statistics"
import { buildCsv } from "./csv"
import { formatClickThroughRate } from "./formatCampaign"

type CsvRow = (string | number)[]

/** The headline, with the creative's number when another has the same one, as in a test of two images. */
function formatCreativeLabel(campaign: AdCampaign, creativeId: string, headline: string): string {
	const creatives = listCreativeTotals(campaign)
	const isDuplicate = creatives.some((other) => other.id !== creativeId && other.headline === headline)
	return isDuplicate
		? `${headline} (creative ${creatives.findIndex(({ id }) => id === creativeId) + 1})`
		: headline
}

function buildCountRow(date: string, label: string, counts: EventCounts): CsvRow {
	return [date, label, counts.impressionCount, counts.clickCount, formatClickThroughRate(counts)]
}

function buildBillingRows({ booking, impressionCount }: AdCampaign): CsvRow[] {
	if (!booking) return []
	return [
		["Impression goal", booking.impressionGoal],
		["Billable impressions", countBillableImpressions(booking, impressionCount)],
		["Currency", booking.currency],
		["Price per 1,000 impressions", toDecimalText(booking.cpmMinorUnits, booking.currency)],
		["Amount due", toDecimalText(calculateAmountDue(booking, impressionCount), booking.currency)],
	]
}

/** The advertiser's statement: the booking, one row for each day and creative, and the totals. */
export function buildCampaignCsv(campaign: AdCampaign, statistics: DailyStatistic[]): string {
	return buildCsv([
		["Advertiser", campaign.advertiserName],
		["Campaign", campaign.name],
		["First day", campaign.startDate],
		["Last day", campaign.endDate],
		["Time zone", campaign.timeZone],
		...buildBillingRows(campaign),
		[],
		["Date", "Creative", "Impressions", "Clicks", "Click-through rate"],
		...statistics.flatMap(({ date, creativeCounts }) =>
			Object.entries(creativeCounts).map(([id, counts]) =>
				buildCountRow(date, formatCreativeLabel(campaign, id, counts.headline), counts),
			),
		),
		...listCreativeTotals(campaign).map((total) =>
			buildCountRow("Total", formatCreativeLabel(campaign, total.id, total.headline), total),
		),
		buildCountRow("Total", "All creatives", campaign),
	])
}
