import {
	getPendingOpensAt,
	isFormClosed,
	type Correspondence,
	type CorrespondenceType,
} from "../../domain/correspondence/correspondence"
import type { ResponseRevision } from "../../domain/correspondence/response"
import { countDaysUntil, DAYS_PER_WEEK, toCalendarDate, toWallClock } from "../../domain/time"
import { formatShortDate, formatTime } from "../formatDate"
import { formatParentName } from "../formatParentNames"
import type { IconName } from "../iconName"
import type { Tone } from "../theme"

export const TYPE_APPEARANCES: Record<CorrespondenceType, { label: string; icon: IconName; tone: Tone }> = {
	survey: { label: "Survey", icon: "create", tone: "violet" },
	consultation: { label: "Consultation", icon: "calendar", tone: "blue" },
	afterschool: { label: "After-school", icon: "football", tone: "success" },
}

/** For use within a sentence: "today", "Fri" for the coming week, or "Jan 22". */
function formatDay(instantMs: number, timeZone: string, nowMs: number): string {
	const dayCount = countDaysUntil(instantMs, timeZone, nowMs)
	if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return toWallClock(instantMs, timeZone).format("ddd")
	const date = formatShortDate(toCalendarDate(instantMs, timeZone), toCalendarDate(nowMs, timeZone))
	return Math.abs(dayCount) <= 1 ? date.toLowerCase() : date
}

/** "today, 6:00 PM". */
export function formatDayAndTime(instantMs: number, timeZone: string, nowMs: number): string {
	return `${formatDay(instantMs, timeZone, nowMs)}, ${formatTime(instantMs, timeZone)}`
}

export function getDueStatus(
	form: Correspondence,
	timeZone: string,
	nowMs: number,
): { label: string; tone: Tone } {
	const dueDay = formatDay(form.dueAt, timeZone, nowMs)
	if (form.status === "draft") return { label: `Due ${dueDay}`, tone: "neutral" }
	if (isFormClosed(form, nowMs))
		return { label: form.dueAt > nowMs ? "Closed early" : `Closed ${dueDay}`, tone: "neutral" }
	const opensAt = getPendingOpensAt(form, nowMs)
	if (opensAt !== null) return { label: `Opens ${formatDay(opensAt, timeZone, nowMs)}`, tone: "blue" }
	const dayCount = countDaysUntil(form.dueAt, timeZone, nowMs)
	const laterTone = dayCount < DAYS_PER_WEEK ? "warning" : "neutral"
	return { label: `Due ${dueDay}`, tone: dayCount === 0 ? "danger" : laterTone }
}

/** "Jan 7, 2027, 3:45 PM (Asia/Seoul)". */
export function formatZonedTime(instantMs: number, timeZone: string): string {
	return `${toWallClock(instantMs, timeZone).format("MMM D, YYYY, h:mm A")} (${timeZone})`
}

/** "Signed by Sora Kim, mother". */
export function formatRevisionAction({ kind, authorName, relation, signature }: ResponseRevision): string {
	const author = relation ? formatParentName({ parentName: authorName, relation }) : authorName
	switch (kind) {
		case "submission":
			return `${signature ? "Signed" : "Submitted"} by ${author}`
		case "paper":
			return `Paper answer recorded by ${author}`
		case "withdrawal":
			return `Withdrawn by ${author}`
		case "void":
			return "Cancelled when the parent or student was removed"
	}
}
