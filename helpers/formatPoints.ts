import type { PointDetails } from "../domain/points/pointEntry"
import type { Subtotal } from "../domain/points/pointSummary"
import { parseWallClock } from "../domain/time"

/** "3" or "−1", with a typographic minus sign. */
export function formatTotal(total: number): string {
	return total.toLocaleString("en-US").replace("-", "−")
}

/** "+3" or "−1". */
export function formatAmount(amount: number): string {
	return amount > 0 ? `+${formatTotal(amount)}` : formatTotal(amount)
}

/** "3 points" or "−1 point". */
export function formatPoints(total: number): string {
	return `${formatTotal(total)} ${Math.abs(total) === 1 ? "point" : "points"}`
}

/** "+2 for Teamwork". */
export function formatAward({ amount, reason }: Pick<PointDetails, "amount" | "reason">): string {
	return `${formatAmount(amount)} for ${reason}`
}

/** Axis labels for consecutive weeks, with the month on its first week: "Nov 23", "30", "Dec 7". */
export function formatWeekLabels(weeks: Subtotal[]): string[] {
	return weeks.map(({ key }, index) => {
		const monday = parseWallClock(key)
		return monday.format(index === 0 || monday.date() <= 7 ? "MMM D" : "D")
	})
}

/** The text alternative of a chart of `weeks`. */
export function formatWeeklyPoints(weeks: Subtotal[]): string {
	const descriptions = weeks.map(
		({ key, earned, deducted }) =>
			`Week of ${parseWallClock(key).format("MMM D")}: ${earned} earned${deducted > 0 ? `, ${deducted} taken away` : ""}.`,
	)
	return ["Points by week.", ...descriptions].join(" ")
}
