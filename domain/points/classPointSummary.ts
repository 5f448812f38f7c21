import { unionBy } from "es-toolkit/array/unionBy"
import { without } from "es-toolkit/array/without"
import { sumBy } from "es-toolkit/math/sumBy"
import { z } from "zod"
import { idSchema } from "../schemas"
import { buildAwardEntries, type AwardRequest, type PointAward } from "./pointAward"
import type { PointEntry } from "./pointEntry"
import {
	applyEntryDiff,
	EMPTY_POINT_SUMMARY,
	filterEntryDiff,
	getNetAmount,
	getSummaryTotal,
	subtotalSchema,
	type EntryDiff,
	type StudentPointSummary,
} from "./pointSummary"

/** More than a device can send in the 30 s for which the outbox keeps an acknowledged item. */
const MAX_RECENT_AWARD_COUNT = 200

const studentTotalSchema = z.object({
	studentId: idSchema,
	total: z.int(),
	/** The last week in which the student has points. */
	latestWeek: subtotalSchema.nullable(),
})
type StudentTotal = z.infer<typeof studentTotalSchema>

/** Everything that the grid shows, in one document. */
export const classPointSummarySchema = z.object({
	totals: z.array(studentTotalSchema),
	/** The latest awards that `totals` includes. */
	recentAwardIds: z.array(idSchema),
})
type ClassPointSummary = z.infer<typeof classPointSummarySchema>

export const CLASS_POINT_SUMMARY_ID = "current"
export const EMPTY_CLASS_POINT_SUMMARY: ClassPointSummary = { totals: [], recentAwardIds: [] }

export interface PointTotals {
	allTime: number
	thisWeek: number
	/** Without deductions. */
	earnedThisWeek: number
}

export function toStudentTotal(summary: StudentPointSummary): StudentTotal {
	return {
		studentId: summary.studentId,
		total: getSummaryTotal(summary),
		latestWeek: summary.weeks.at(-1) ?? null,
	}
}

export function updateClassSummary(
	{ totals, recentAwardIds }: ClassPointSummary,
	award: PointAward,
	changedSummaries: StudentPointSummary[],
): ClassPointSummary {
	const otherAwardIds = without(recentAwardIds, award.id)
	return {
		totals: unionBy(changedSummaries.map(toStudentTotal), totals, ({ studentId }) => studentId),
		recentAwardIds:
			award.entries.length > 0 ? [...otherAwardIds, award.id].slice(-MAX_RECENT_AWARD_COUNT) : otherAwardIds,
	}
}

/** What the awards and undos in the outbox change, beyond what `summary` already includes. */
export function getPendingDiff(
	summary: ClassPointSummary | StudentPointSummary,
	{ awards, undoneAwards }: { awards: AwardRequest[]; undoneAwards: AwardRequest[] },
	timeZone: string,
): EntryDiff {
	const isIncluded = ({ awardId }: AwardRequest): boolean => summary.recentAwardIds.includes(awardId)
	const isUndone = ({ awardId }: AwardRequest): boolean =>
		undoneAwards.some((undone) => undone.awardId === awardId)
	const buildEntries = (award: AwardRequest): PointEntry[] =>
		buildAwardEntries(award, timeZone, award.awardedAt)
	return {
		removedEntries: undoneAwards.filter(isIncluded).flatMap(buildEntries),
		addedEntries: awards.filter((award) => !isIncluded(award) && !isUndone(award)).flatMap(buildEntries),
	}
}

export function calculateTotals(
	summary: ClassPointSummary,
	pendingDiff: EntryDiff,
	{ studentId, weekStart }: { studentId: string; weekStart: string },
): PointTotals {
	const stored = summary.totals.find((candidate) => candidate.studentId === studentId)
	const pending = applyEntryDiff(
		EMPTY_POINT_SUMMARY,
		filterEntryDiff(pendingDiff, (entry) => entry.studentId === studentId),
	)
	const weeks = stored?.latestWeek ? [stored.latestWeek, ...pending.weeks] : pending.weeks
	const currentWeeks = weeks.filter((week) => week.key === weekStart)
	return {
		allTime: (stored?.total ?? 0) + getSummaryTotal(pending),
		thisWeek: sumBy(currentWeeks, getNetAmount),
		earnedThisWeek: sumBy(currentWeeks, (week) => week.earned),
	}
}
