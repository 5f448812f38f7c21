import { range } from "es-toolkit"
import type { Observation } from "../../../domain/observations/observation"
import { addDays, MINUTE_MS, parseWallClock, toCalendarDate, toInstant } from "../../../domain/time"
import { DEMO_TIME_ZONE } from "../demoSchool"

export function isWeekend(date: string): boolean {
	return [0, 6].includes(parseWallClock(date).day())
}

function skipWeekend(date: string): string {
	return isWeekend(date) ? skipWeekend(addDays(date, -1)) : date
}

/** A time that is not after `nowMs`, `minuteCount` minutes before the end of the school day `schoolDayIndex` weekdays ago. */
export function getSchoolDayTime(
	nowMs: number,
	schoolDayIndex: number,
	minuteCount = 0,
): Pick<Observation, "date" | "createdAt"> {
	const latestDate = skipWeekend(toCalendarDate(nowMs, DEMO_TIME_ZONE))
	const date = range(schoolDayIndex).reduce((laterDate) => skipWeekend(addDays(laterDate, -1)), latestDate)
	const endMs = Math.min(nowMs, toInstant(`${date}T15:00`, DEMO_TIME_ZONE))
	return { date, createdAt: endMs - minuteCount * MINUTE_MS }
}
