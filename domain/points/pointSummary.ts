import { difference } from "es-toolkit/array/difference"
import { sortBy } from "es-toolkit/array/sortBy"
import { union } from "es-toolkit/array/union"
import { range } from "es-toolkit/math/range"
import { sumBy } from "es-toolkit/math/sumBy"
import { z } from "zod"
import { idSchema } from "../schemas"
import { addDays, DAYS_PER_WEEK, getWeekStart } from "../time"
import type { PointEntry } from "./pointEntry"

/** The points of one week or reason. `earned` and `deducted` are both magnitudes. */
export const subtotalSchema = z.object({ key: z.string(), earned: z.int(), deducted: z.int() })
export type Subtotal = z.infer<typeof subtotalSchema>

/** A week's key is its Monday; a reason's key is its text. Both lists are sorted by key. */
const pointSummarySchema = z.object({ weeks: z.array(subtotalSchema), reasons: z.array(subtotalSchema) })
export type PointSummary = z.infer<typeof pointSummarySchema>

/** Only a device's last award can be undone, and the outbox sends one award at a time. */
const MAX_RECENT_AWARD_COUNT = 20

export const studentPointSummarySchema = pointSummarySchema.extend({
	studentId: idSchema,
	/** The latest awards that the subtotals include. */
	recentAwardIds: z.array(idSchema),
})
export type StudentPointSummary = z.infer<typeof studentPointSummarySchema>

export const EMPTY_POINT_SUMMARY: PointSummary = { weeks: [], reasons: [] }

/** An edited entry is in both lists: its previous value is removed and its next value is added. */
export interface EntryDiff {
	removedEntries: PointEntry[]
	addedEntries: PointEntry[]
}

export function filterEntryDiff(diff: EntryDiff, isIncluded: (entry: PointEntry) => boolean): EntryDiff {
	return {
		removedEntries: diff.removedEntries.filter(isIncluded),
		addedEntries: diff.addedEntries.filter(isIncluded),
	}
}

export function getNetAmount({ earned, deducted }: Subtotal): number {
	return earned - deducted
}

export function getSummaryTotal({ weeks }: PointSummary): number {
	return sumBy(weeks, getNetAmount)
}

/** Drops empty subtotals, whose keys would reveal an entry that is no longer shared. */
function mergeSubtotals(subtotals: Subtotal[]): Subtotal[] {
	const subtotalsByKey = new Map<string, Subtotal>()
	for (const { key, earned, deducted } of subtotals) {
		const previous = subtotalsByKey.get(key) ?? { earned: 0, deducted: 0 }
		subtotalsByKey.set(key, { key, earned: previous.earned + earned, deducted: previous.deducted + deducted })
	}
	return sortBy([...subtotalsByKey.values()], ["key"]).filter(
		({ earned, deducted }) => earned !== 0 || deducted !== 0,
	)
}

export function mergeSummaries(summaries: PointSummary[]): PointSummary {
	return {
		weeks: mergeSubtotals(summaries.flatMap((summary) => summary.weeks)),
		reasons: mergeSubtotals(summaries.flatMap((summary) => summary.reasons)),
	}
}

function summarizeEntry({ amount, reason, date }: PointEntry, sign: 1 | -1): PointSummary {
	const amounts = { earned: sign * Math.max(amount, 0), deducted: sign * Math.max(-amount, 0) }
	return { weeks: [{ key: getWeekStart(date), ...amounts }], reasons: [{ key: reason, ...amounts }] }
}

export function applyEntryDiff(
	summary: PointSummary,
	{ removedEntries, addedEntries }: EntryDiff,
): PointSummary {
	return mergeSummaries([
		summary,
		...removedEntries.map((entry) => summarizeEntry(entry, -1)),
		...addedEntries.map((entry) => summarizeEntry(entry, 1)),
	])
}

export function buildEmptyStudentSummary(studentId: string): StudentPointSummary {
	return { ...EMPTY_POINT_SUMMARY, studentId, recentAwardIds: [] }
}

/** Applies the entries of `diff` that belong to the summary's student. */
export function updateStudentSummary(summary: StudentPointSummary, diff: EntryDiff): StudentPointSummary {
	const studentDiff = filterEntryDiff(diff, (entry) => entry.studentId === summary.studentId)
	const listAwardIds = (entries: PointEntry[]): string[] => entries.map((entry) => entry.awardId)
	const keptIds = difference(summary.recentAwardIds, listAwardIds(studentDiff.removedEntries))
	return {
		...applyEntryDiff(summary, studentDiff),
		studentId: summary.studentId,
		recentAwardIds: union(keptIds, listAwardIds(studentDiff.addedEntries)).slice(-MAX_RECENT_AWARD_COUNT),
	}
}

export function summarizeEntries(entries: PointEntry[]): PointSummary {
	return applyEntryDiff(EMPTY_POINT_SUMMARY, { removedEntries: [], addedEntries: entries })
}

/** The `weekCount` consecutive weeks that end with the week of `lastDate`, including those without points. */
export function listRecentWeeks({ weeks }: PointSummary, lastDate: string, weekCount: number): Subtotal[] {
	return range(1 - weekCount, 1).map((weekOffset) => {
		const key = addDays(getWeekStart(lastDate), weekOffset * DAYS_PER_WEEK)
		return weeks.find((week) => week.key === key) ?? { key, earned: 0, deducted: 0 }
	})
}

/** Largest magnitude first. */
export function sortReasons({ reasons }: PointSummary): Subtotal[] {
	return sortBy(reasons, [(reason) => -Math.abs(getNetAmount(reason))])
}
