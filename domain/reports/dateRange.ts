import { addDays, getWeekStart, type DateRange } from "../time"

export interface LabeledDateRange extends DateRange {
	label: string
}

/** The date parameters of a student's queries. A null range matches every date. */
export function toDateBounds(range: DateRange | null): { startDate: string | null; endDate: string | null } {
	return { startDate: range?.startDate ?? null, endDate: range?.endDate ?? null }
}

export function isDateInRange(date: string, range: DateRange | null): boolean {
	return range === null || (range.startDate <= date && date <= range.endDate)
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
