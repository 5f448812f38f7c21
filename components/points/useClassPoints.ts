import { useMemo } from "react"
import type { OutboxItem } from "../../domain/outbox/outboxItem"
import {
	calculateTotals,
	EMPTY_CLASS_POINT_SUMMARY,
	getPendingDiff,
	type PointTotals,
} from "../../domain/points/classPointSummary"
import type { AwardRequest } from "../../domain/points/pointAward"
import {
	updateStudentSummary,
	type EntryDiff,
	type PointSummary,
	type StudentPointSummary,
} from "../../domain/points/pointSummary"
import { getWeekStart } from "../../domain/time"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useToday } from "../../hooks/useToday"
import { usePendingWrites } from "../../hooks/usePendingWrites"
import { useSubscription, type QueryResult } from "../../hooks/useSubscription"
import { awardPointsWrite, revokeAwardWrite } from "../../services/points/outboxWrites"
import { classPointSummarySubscription } from "../../services/points/pointSubscriptions"

interface ClassPoints {
	summary: QueryResult<unknown>
	/** Includes queued awards and undos. Undefined until `summary` has loaded. */
	getTotals: (studentId: string) => PointTotals | undefined
	pendingDiff: EntryDiff
	/** Does not use `pendingDiff`, because a student's saved summary can be older than the class's. */
	applyOutbox: (studentSummary: StudentPointSummary) => PointSummary
	/** Awards in the outbox that the summary does not include, with the rejected ones. */
	awardItems: OutboxItem<AwardRequest>[]
	undoItems: OutboxItem<AwardRequest>[]
}

function listActivePayloads(items: OutboxItem<AwardRequest>[]): AwardRequest[] {
	return items.filter((item) => item.status !== "failed").map((item) => item.payload)
}

/** The teacher's totals: the server's summary with the outbox applied on top. Reads nothing for a parent. */
export function useClassPoints(): ClassPoints {
	const { classId, timeZone, isTeacher } = useCurrentClass()
	const weekStart = getWeekStart(useToday())
	const summary = useSubscription(classPointSummarySubscription, isTeacher ? { classId } : null)
	const storedSummary = summary.data ?? EMPTY_CLASS_POINT_SUMMARY
	const awardItems = usePendingWrites(awardPointsWrite, classId, storedSummary.recentAwardIds)
	const undoItems = usePendingWrites(revokeAwardWrite, classId, [])
	const requests = useMemo(
		() => ({ awards: listActivePayloads(awardItems), undoneAwards: listActivePayloads(undoItems) }),
		[awardItems, undoItems],
	)
	const pendingDiff = useMemo(
		() => getPendingDiff(storedSummary, requests, timeZone),
		[storedSummary, requests, timeZone],
	)

	function applyOutbox(studentSummary: StudentPointSummary): PointSummary {
		return updateStudentSummary(studentSummary, getPendingDiff(studentSummary, requests, timeZone))
	}

	function getTotals(studentId: string): PointTotals | undefined {
		if (summary.data === undefined) return undefined
		return calculateTotals(storedSummary, pendingDiff, { studentId, weekStart })
	}

	return { summary, getTotals, pendingDiff, applyOutbox, awardItems, undoItems }
}
