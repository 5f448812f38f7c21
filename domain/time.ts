import dayjs from "dayjs"
import utc from "dayjs/plugin/utc"
import { memoize } from "es-toolkit/function/memoize"

dayjs.extend(utc)

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS
export const DAYS_PER_WEEK = 7

const CALENDAR_DATE_FORMAT = "YYYY-MM-DD"

/** Calendar dates; both ends are included. */
export interface DateRange {
	startDate: string
	endDate: string
}

// Zones are applied with Intl because the dayjs timezone plugin gives wrong results on Hermes.
const getZoneFormatter = memoize(
	(timeZone: string) =>
		new Intl.DateTimeFormat("en-US", {
			timeZone,
			hourCycle: "h23",
			year: "numeric",
			month: "2-digit",
			day: "2-digit",
			hour: "2-digit",
			minute: "2-digit",
		}),
)

/** The wall-clock time in `timeZone`, to the minute, as a dayjs value in UTC mode. */
export function toWallClock(instantMs: number, timeZone: string): dayjs.Dayjs {
	const parts = getZoneFormatter(timeZone).formatToParts(instantMs)
	const { year, month, day, hour, minute } = Object.fromEntries(parts.map((part) => [part.type, part.value]))
	return dayjs.utc(`${year}-${month}-${day}T${hour}:${minute}`)
}

/** Parses YYYY-MM-DD or YYYY-MM-DDTHH:mm independently of the device's time zone. */
export function parseWallClock(localDateTime: string): dayjs.Dayjs {
	return dayjs.utc(localDateTime)
}

export function toCalendarDate(instantMs: number, timeZone: string): string {
	return toWallClock(instantMs, timeZone).format(CALENDAR_DATE_FORMAT)
}

/** YYYY-MM-DDTHH:mm in `timeZone`. */
export function toLocalDateTime(instantMs: number, timeZone: string): string {
	return toWallClock(instantMs, timeZone).format("YYYY-MM-DDTHH:mm")
}

/**
 * The instant of YYYY-MM-DDTHH:mm, or of the start of YYYY-MM-DD, in `timeZone`. At a daylight-saving
 * change, a repeated time resolves to its first occurrence and a skipped time moves forward.
 */
export function toInstant(localDateTime: string, timeZone: string): number {
	const wallClockMs = parseWallClock(localDateTime).valueOf()
	const applyOffset = (sampleMs: number): number =>
		wallClockMs - (toWallClock(sampleMs, timeZone).valueOf() - sampleMs)
	const earlierOffsetMs = applyOffset(wallClockMs - DAY_MS)
	const candidates = [earlierOffsetMs, applyOffset(wallClockMs + DAY_MS)]
	return (
		candidates.find((candidateMs) => toWallClock(candidateMs, timeZone).valueOf() === wallClockMs) ??
		earlierOffsetMs
	)
}

export function addDays(calendarDate: string, dayCount: number): string {
	return parseWallClock(calendarDate).add(dayCount, "day").format(CALENDAR_DATE_FORMAT)
}

/** Positive when `endDate` is after `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
	return parseWallClock(endDate).diff(parseWallClock(startDate), "day")
}

/** The Monday of the week that contains `calendarDate`. */
export function getWeekStart(calendarDate: string): string {
	return addDays(calendarDate, -((parseWallClock(calendarDate).day() + 6) % 7))
}

/** In calendar days of `timeZone`: 0 for today and 1 for tomorrow. */
export function countDaysUntil(instantMs: number, timeZone: string, nowMs: number): number {
	return countDaysBetween(toCalendarDate(nowMs, timeZone), toCalendarDate(instantMs, timeZone))
}
