import { useMemo } from "react"
import { computeCoverage, type StudentCoverage } from "../../domain/notes/coverage"
import type { LabeledStudent } from "../../domain/roster/student"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { usePendingWrites } from "../../hooks/usePendingWrites"
import { useStudents } from "../../hooks/useStudents"
import { deriveResult, useSubscription, type QueryResult } from "../../hooks/useSubscription"
import { noteWrite } from "../../services/notes/outboxWrites"
import { observationSummariesSubscription } from "../../services/observations/summarySubscriptions"
import { useToday } from "../../hooks/useToday"

export type CoveredStudent = LabeledStudent & StudentCoverage

/** Reads one summary for each student, however many notes there are. Queued notes count at once. */
export function useCoverage(): QueryResult<CoveredStudent[]> {
	const { classId } = useCurrentClass()
	const today = useToday()
	const roster = useStudents()
	const summaries = useSubscription(observationSummariesSubscription, { classId })
	const pendingWrites = usePendingWrites(noteWrite, classId, [])
	const rows = useMemo(() => {
		const pendingNotes = pendingWrites
			.filter(({ status }) => status !== "failed")
			.map(({ payload }) => payload.observation)
		return roster.data && summaries.data && computeCoverage(roster.data, summaries.data, pendingNotes, today)
	}, [roster.data, summaries.data, pendingWrites, today])
	return deriveResult([roster, summaries], rows)
}
