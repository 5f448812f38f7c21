import dayjs from "dayjs"
import type { OfficeHours } from "../domain/chat/officeHours"
import { countDaysUntil, toWallClock } from "../domain/time"
import { formatClockTime, formatTime } from "./formatDate"

/** Days of the week in display order, with 0 for Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0]

export function formatWeekday(day: number): string {
	return dayjs().day(day).format("ddd")
}

function isContiguousRange(days: number[]): boolean {
	const indexes = days.map((day) => WEEKDAYS.indexOf(day))
	return Math.max(...indexes) - Math.min(...indexes) + 1 === days.length
}

/** "Mon–Fri, 8:30 AM–5:00 PM", or null for a class without office hours. */
export function formatOfficeHours({
	officeHoursStart,
	officeHoursEnd,
	officeDays,
}: OfficeHours): string | null {
	if (officeHoursStart === null || officeHoursEnd === null) return null
	const days = WEEKDAYS.filter((day) => officeDays.includes(day))
	const names = days.map(formatWeekday)
	const isRange = days.length > 2 && isContiguousRange(days)
	const dayText = isRange ? `${names[0]}–${names.at(-1)}` : names.join(", ")
	return `${dayText}, ${formatClockTime(officeHoursStart)}–${formatClockTime(officeHoursEnd)}`
}

/** "Back tomorrow at 8:30 AM". `startMs` is at most seven days after `nowMs`. */
export function formatReturnTime(startMs: number, timeZone: string, nowMs: number): string {
	const dayCount = countDaysUntil(startMs, timeZone, nowMs)
	const weekday = toWallClock(startMs, timeZone).format("dddd")
	const dayNames: Record<number, string> = { 0: "today", 1: "tomorrow", 7: `next ${weekday}` }
	return `Back ${dayNames[dayCount] ?? weekday} at ${formatTime(startMs, timeZone)}`
}
