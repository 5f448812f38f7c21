import {
	buildEmptyStudentSummary,
	filterEntryDiff,
	getSummaryTotal,
	type EntryDiff,
	type PointSummary,
} from "../../domain/points/pointSummary"
import type { ReportScope } from "../../domain/reports/reportScope"
import { deriveResult, useSubscription, type QueryResult } from "../../hooks/useSubscription"
import { pointSummarySubscription } from "../../services/points/studentPoints"
import { useClassPoints } from "../points/useClassPoints"

export interface StudentPoints {
	summary: QueryResult<PointSummary>
	total: number | undefined
	/** The student's queued awards and undos. Empty in the parent's view. */
	pendingDiff: EntryDiff
}

export function useStudentPoints(scope: ReportScope): StudentPoints {
	const isTeacherView = scope.audience === "teacher"
	const classPoints = useClassPoints()
	const stored = useSubscription(pointSummarySubscription, scope)
	const pendingDiff = filterEntryDiff(
		classPoints.pendingDiff,
		(entry) => isTeacherView && entry.studentId === scope.studentId,
	)
	const storedSummary = stored.data === null ? buildEmptyStudentSummary(scope.studentId) : stored.data
	const summary = storedSummary && isTeacherView ? classPoints.applyOutbox(storedSummary) : storedSummary
	// The teacher's total comes from the same source as the grid's, so the two cannot differ.
	const total = isTeacherView
		? classPoints.getTotals(scope.studentId)?.allTime
		: summary && getSummaryTotal(summary)
	return { summary: deriveResult([stored], summary), total, pendingDiff }
}
