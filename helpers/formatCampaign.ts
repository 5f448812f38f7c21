import { toDecimalText, type Currency } from "../domain/ads/money"
import type { EventCounts } from "../domain/ads/statistics"
import { parseWallClock, type DateRange } from "../domain/time"
import { formatFullDate } from "./formatDate"

/** 125000 in USD becomes "$1,250.00". */
export function formatMoney(minorUnits: number, currency: Currency): string {
	return Number(toDecimalText(minorUnits, currency)).toLocaleString("en-US", { style: "currency", currency })
}

/** "1.25%". */
export function formatClickThroughRate({ impressionCount, clickCount }: EventCounts): string {
	return `${(impressionCount === 0 ? 0 : (100 * clickCount) / impressionCount).toFixed(2)}%`
}

/** "Jan 4 – Feb 2, 2027", with both years when they differ. */
export function formatCampaignDates({ startDate, endDate }: DateRange): string {
	if (startDate === endDate) return formatFullDate(endDate)
	const start = parseWallClock(startDate)
	const isSameYear = start.isSame(parseWallClock(endDate), "year")
	return `${isSameYear ? start.format("MMM D") : formatFullDate(startDate)} – ${formatFullDate(endDate)}`
}
