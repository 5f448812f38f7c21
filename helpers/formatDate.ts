import { countDaysBetween, parseWallClock, toCalendarDate, toWallClock, type DateRange } from "../domain/time"

const TIME_FORMAT = "h:mm A"
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" }

/** "3:45 PM". */
export function formatTime(instantMs: number, timeZone: string): string {
	return toWallClock(instantMs, timeZone).format(TIME_FORMAT)
}

/** "15:45" becomes "3:45 PM". */
export function formatClockTime(clockTime: string): string {
	return parseWallClock(`2000-01-01T${clockTime}`).format(TIME_FORMAT)
}

/** "Jan 19, 2027". */
export function formatFullDate(calendarDate: string): string {
	return parseWallClock(calendarDate).format("MMM D, YYYY")
}

/** "Jan 4 – Feb 2, 2027", with both years when they differ. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
	if (startDate === endDate) return formatFullDate(endDate)
	const start = parseWallClock(startDate)
	const isSameYear = start.isSame(parseWallClock(endDate), "year")
	return `${isSameYear ? start.format("MMM D") : formatFullDate(startDate)} – ${formatFullDate(endDate)}`
}

function formatRelativeDate(calendarDate: string, today: string, pattern: string): string {
	const date = parseWallClock(calendarDate)
	const isCurrentYear = date.year() === parseWallClock(today).year()
	return (
		RELATIVE_DAY_NAMES[countDaysBetween(today, calendarDate)] ??
		date.format(isCurrentYear ? pattern : `${pattern}, YYYY`)
	)
}

/** "Today", "Yesterday", "Tomorrow" or "Jan 4", with the year when it differs from today's. */
export function formatShortDate(calendarDate: string, today: string): string {
	return formatRelativeDate(calendarDate, today, "MMM D")
}

/** As formatShortDate, with the weekday: "Tuesday, Jan 19". */
export function formatDayHeading(calendarDate: string, today: string): string {
	return formatRelativeDate(calendarDate, today, "dddd, MMM D")
}

/** "Today, 8:10 AM" or "Jan 4, 3:00 PM". */
export function formatDateTime(instantMs: number, timeZone: string, nowMs: number): string {
	const date = formatShortDate(toCalendarDate(instantMs, timeZone), toCalendarDate(nowMs, timeZone))
	return `${date}, ${formatTime(instantMs, timeZone)}`
}

/** Minutes and seconds: "4:07". */
export function formatDuration(durationSec: number): string {
	const wholeSeconds = Math.floor(durationSec)
	return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`
}

/** "America/Los Angeles". */
export function formatTimeZone(timeZone: string): string {
	return timeZone.replaceAll("_", " ")
}

export function getDeviceTimeZone(): string {
	return Intl.DateTimeFormat().resolvedOptions().timeZone
}
