import { range } from "es-toolkit/math/range"
import { z } from "zod"
import type { SchoolClass } from "../classes/schoolClass"
import { clockTimeSchema } from "../schemas"
import { addDays, parseWallClock, toCalendarDate, toInstant, toWallClock } from "../time"

export type OfficeHours = Pick<SchoolClass, "officeHoursStart" | "officeHoursEnd" | "officeDays">
type ZonedOfficeHours = OfficeHours & Pick<SchoolClass, "timeZone">

export const officeHoursFormSchema = z
	.object({
		isEnabled: z.boolean(),
		start: clockTimeSchema,
		end: clockTimeSchema,
		days: z.array(z.int().min(0).max(6)),
	})
	.refine(({ isEnabled, days }) => !isEnabled || days.length > 0, {
		path: ["days"],
		error: "Choose at least one day",
	})
	.refine(({ isEnabled, start, end }) => !isEnabled || start < end, {
		path: ["end"],
		error: "Choose a time after the start",
	})
export type OfficeHoursForm = z.infer<typeof officeHoursFormSchema>

/** Always true for a class without office hours. */
export function isWithinOfficeHours(
	{ officeHoursStart, officeHoursEnd, officeDays, timeZone }: ZonedOfficeHours,
	nowMs: number,
): boolean {
	if (officeHoursStart === null || officeHoursEnd === null) return true
	const wallClock = toWallClock(nowMs, timeZone)
	const clockTime = wallClock.format("HH:mm")
	return officeDays.includes(wallClock.day()) && clockTime >= officeHoursStart && clockTime < officeHoursEnd
}

/** The first start of office hours after `nowMs`, or null when there is none. */
export function findNextOfficeStart(
	{ officeHoursStart, officeDays, timeZone }: ZonedOfficeHours,
	nowMs: number,
): number | null {
	if (officeHoursStart === null) return null
	const today = toCalendarDate(nowMs, timeZone)
	const startInstants = range(8)
		.map((dayOffset) => addDays(today, dayOffset))
		.filter((date) => officeDays.includes(parseWallClock(date).day()))
		.map((date) => toInstant(`${date}T${officeHoursStart}`, timeZone))
	return startInstants.find((startMs) => startMs > nowMs) ?? null
}
