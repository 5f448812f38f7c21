import { range } from "es-toolkit/math/range"
import { addDays, countDaysBetween, toCalendarDate, type DateRange } from "../time"
import type { AdCampaign, Booking } from "./campaign"
import { getElapsedFraction } from "./selection"
import { EMPTY_DELIVERY, type DailyStatistic, type EventCounts } from "./statistics"

const IMPRESSIONS_PER_CPM = 1000
const REPORT_DAY_COUNT = 31
/** As a fraction of the goal. */
const PACE_TOLERANCE = 0.05

interface CreativeTotal extends EventCounts {
	id: string
	headline: string
}

export function countBillableImpressions({ impressionGoal }: Booking, impressionCount: number): number {
	return Math.min(impressionCount, impressionGoal)
}

/** In minor units, rounded down. */
export function calculateAmountDue(booking: Booking, impressionCount: number): number {
	return Math.floor(
		(countBillableImpressions(booking, impressionCount) * booking.cpmMinorUnits) / IMPRESSIONS_PER_CPM,
	)
}

export function isBehindPace(campaign: AdCampaign, nowMs: number): boolean {
	if (!campaign.booking) return false
	return (
		campaign.impressionCount / campaign.booking.impressionGoal <
		getElapsedFraction(campaign, nowMs) - PACE_TOLERANCE
	)
}

/** The campaign's dates up to today in periods of REPORT_DAY_COUNT days, latest first. */
export function listReportPeriods({ startDate, endDate, timeZone }: AdCampaign, nowMs: number): DateRange[] {
	const today = toCalendarDate(nowMs, timeZone)
	const lastDayIndex = countDaysBetween(startDate, today < endDate ? today : endDate)
	return range(lastDayIndex, -1, -REPORT_DAY_COUNT).map((endIndex) => ({
		startDate: addDays(startDate, Math.max(0, endIndex - REPORT_DAY_COUNT + 1)),
		endDate: addDays(startDate, endIndex),
	}))
}

/** One entry for each date of the range, with zeros where nothing was counted. */
export function fillDailyStatistics(
	statistics: DailyStatistic[],
	{ startDate, endDate }: DateRange,
): DailyStatistic[] {
	return range(countDaysBetween(startDate, endDate) + 1).map((dayIndex) => {
		const date = addDays(startDate, dayIndex)
		return statistics.find((statistic) => statistic.date === date) ?? { ...EMPTY_DELIVERY, date }
	})
}

/** The current creatives, followed by removed ones that were shown. */
export function listCreativeTotals({ creatives, creativeCounts }: AdCampaign): CreativeTotal[] {
	const current = creatives.map(({ id, headline }) => ({
		impressionCount: 0,
		clickCount: 0,
		...creativeCounts[id],
		id,
		headline,
	}))
	const removed = Object.entries(creativeCounts)
		.filter(([id]) => !creatives.some((creative) => creative.id === id))
		.map(([id, counts]) => ({ ...counts, id }))
	return [...current, ...removed]
}
