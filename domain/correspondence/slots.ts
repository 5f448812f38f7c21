import { groupBy } from "es-toolkit/array/groupBy"
import { sortBy } from "es-toolkit/array/sortBy"
import { z } from "zod"
import { calendarDateSchema, clockTimeSchema } from "../schemas"
import { MINUTE_MS, toCalendarDate, toInstant, toWallClock } from "../time"
import type { Slot } from "./correspondence"

export const MAX_SLOT_COUNT = 200
export const MIN_SLOT_DURATION_MIN = 5
export const MAX_SLOT_DURATION_MIN = 120
export const MAX_BREAK_MIN = 60

export const slotDurationSchema = z.int().min(MIN_SLOT_DURATION_MIN).max(MAX_SLOT_DURATION_MIN)

export const slotPlanSchema = z
	.object({
		dates: z.array(calendarDateSchema).min(1, "Choose at least one day"),
		startTime: clockTimeSchema,
		endTime: clockTimeSchema,
		durationMin: slotDurationSchema,
		/** The gap after each slot. */
		breakMin: z.int().min(0).max(MAX_BREAK_MIN),
		/** A daily interval without slots, such as lunch. */
		hasLongBreak: z.boolean(),
		longBreakStartTime: clockTimeSchema,
		longBreakEndTime: clockTimeSchema,
	})
	.refine((plan) => plan.endTime > plan.startTime, { path: ["endTime"], error: "End after the start" })
	.refine((plan) => !plan.hasLongBreak || plan.longBreakEndTime > plan.longBreakStartTime, {
		path: ["longBreakEndTime"],
		error: "End after the start",
	})
export type SlotPlan = z.infer<typeof slotPlanSchema>

export const DEFAULT_SLOT_PLAN: SlotPlan = {
	dates: [],
	startTime: "15:00",
	endTime: "17:00",
	durationMin: 15,
	breakMin: 0,
	hasLongBreak: false,
	longBreakStartTime: "12:00",
	longBreakEndTime: "13:00",
}

export function getSlotEndAt({ startAt, durationMin }: Slot): number {
	return startAt + durationMin * MINUTE_MS
}

export function hasSlotOverlap(first: Slot, second: Slot): boolean {
	return first.startAt < getSlotEndAt(second) && second.startAt < getSlotEndAt(first)
}

export function hasOverlappingSlots(slots: Slot[]): boolean {
	return slots.some((slot, index) => slots.slice(index + 1).some((other) => hasSlotOverlap(slot, other)))
}

function generateDaySlots(plan: SlotPlan, date: string, timeZone: string): Slot[] {
	const getInstant = (clockTime: string): number => toInstant(`${date}T${clockTime}`, timeZone)
	const dayEndAt = getInstant(plan.endTime)
	const breakStartAt = getInstant(plan.longBreakStartTime)
	const breakEndAt = getInstant(plan.longBreakEndTime)
	const durationMs = plan.durationMin * MINUTE_MS
	const slots: Slot[] = []
	let startAt = getInstant(plan.startTime)
	while (startAt + durationMs <= dayEndAt) {
		if (plan.hasLongBreak && startAt < breakEndAt && startAt + durationMs > breakStartAt) {
			startAt = breakEndAt
		} else {
			slots.push({ id: `slot-${startAt}`, startAt, durationMin: plan.durationMin, isBooked: false })
			startAt += durationMs + plan.breakMin * MINUTE_MS
		}
	}
	return slots
}

export function generateSlots(plan: SlotPlan, timeZone: string): Slot[] {
	return sortBy(
		plan.dates.flatMap((date) => generateDaySlots(plan, date, timeZone)),
		["startAt"],
	)
}

export function groupSlotsByDate(slots: Slot[], timeZone: string): { date: string; slots: Slot[] }[] {
	const slotsByDate = groupBy(sortBy(slots, ["startAt"]), (slot) => toCalendarDate(slot.startAt, timeZone))
	return Object.entries(slotsByDate).map(([date, daySlots]) => ({ date, slots: daySlots }))
}

/** "Tue, Jan 19, 3:45 PM". */
export function formatSlot({ startAt }: Slot, timeZone: string): string {
	return toWallClock(startAt, timeZone).format("ddd, MMM D, h:mm A")
}
