import { summarizeAreas, type ObservationSummary } from "../../domain/observations/observationSummary"
import type { ReportScope } from "../../domain/reports/reportScope"
import { useSubscription, type QueryResult } from "../../hooks/useSubscription"
import {
	observationSummarySubscription,
	sharedObservationSummarySubscription,
} from "../../services/observations/summarySubscriptions"
import { useQueuedObservations } from "./useQueuedObservations"

/** The student's note and record counts. The teacher's include what is queued in the outbox. */
export function useObservationSummary(scope: ReportScope): QueryResult<ObservationSummary> {
	const { classId, studentId, audience } = scope
	const { data: stored, ...result } = useSubscription(
		audience === "parent" ? sharedObservationSummarySubscription : observationSummarySubscription,
		{ classId, studentId },
	)
	const queuedItems = useQueuedObservations(scope)
	if (stored === undefined) return { ...result, data: undefined }

	const queuedNotes = queuedItems.filter((item) => item.type === "note")
	const queuedRecords = queuedItems.filter((item) => item.type === "record")
	const areas = summarizeAreas(queuedNotes, stored?.areas)
	const recordCount = (stored?.recordCount ?? 0) + queuedRecords.length
	return { ...result, data: { studentId, areas, recordCount } }
}
