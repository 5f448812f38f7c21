import { toDecimalText, type Currency } from "../domain/ads/money"
import type { EventCounts } from "../domain/ads/statistics"

/** 125000 in USD becomes "$1,250.00". */
export function formatMoney(minorUnits: number, currency: Currency): string {
	return Number(toDecimalText(minorUnits, currency)).toLocaleString("en-US", { style: "currency", currency })
}

/** "1.25%". */
export function formatClickThroughRate({ impressionCount, clickCount }: EventCounts): string {
	return `${(impressionCount === 0 ? 0 : (100 * clickCount) / impressionCount).toFixed(2)}%`
}
