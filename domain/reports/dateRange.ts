import { addDays, getWeekStart } from "../time"

/** Calendar dates; both ends are included. */
export interface DateRange {
	startDate: string
	endDate: string
}

export interface LabeledDateRange extends DateRange {
	label: string
}

/** Bounds that match every item, so that a query has the same shape with and without a range. */
export const UNBOUNDED_RANGE: DateRange = { startDate: "0000-01-01", endDate: "9999-12-31" }

export function toQueryRange(range: DateRange | null): DateRange {
	const { startDate, endDate } = range ?? UNBOUNDED_RANGE
	return { startDate, endDate }
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
	return startDate <= date && date <= endDate
}

function getMonthStart(calendarDate: string): string {
	return `${calendarDate.slice(0, "YYYY-MM".length)}-01`
}

export function listRangePresets(today: string): LabeledDateRange[] {
	const weekStart = getWeekStart(today)
	const lastMonthEnd = addDays(getMonthStart(today), -1)
	return [
		{ label: "This week", startDate: weekStart, endDate: today },
		{ label: "Last week", startDate: addDays(weekStart, -7), endDate: addDays(weekStart, -1) },
		{ label: "This month", startDate: getMonthStart(today), endDate: today },
		{ label: "Last month", startDate: getMonthStart(lastMonthEnd), endDate: lastMonthEnd },
		{ label: "Last 90 days", startDate: addDays(today, -89), endDate: today },
	]
}
