import type { OutboxItem } from "../../domain/outbox/outboxItem"
import type { ReportScope } from "../../domain/reports/reportScope"
import type { TimelineItem } from "../../domain/reports/timeline"
import { usePendingWrites } from "../../hooks/usePendingWrites"
import { noteWrite } from "../../services/notes/outboxWrites"
import type { ObservationPayload } from "../../services/observations/observationWrites"
import { recordWrite } from "../../services/records/outboxWrites"

function listQueuedObservations<Item>(items: OutboxItem<ObservationPayload<Item>>[]): Item[] {
	return items.filter(({ status }) => status === "queued").map(({ payload }) => payload.observation)
}

/** The student's notes and records that are queued in the outbox. Empty for the audience "parent". */
export function useQueuedObservations({ classId, studentId, audience }: ReportScope): TimelineItem[] {
	const notes = listQueuedObservations(usePendingWrites(noteWrite, classId, []))
	const records = listQueuedObservations(usePendingWrites(recordWrite, classId, []))
	if (audience === "parent") return []
	return [
		...notes
			.filter((note) => note.studentId === studentId)
			.map((note): TimelineItem => ({ ...note, type: "note" })),
		...records
			.filter((record) => record.studentIds.includes(studentId))
			.map((record): TimelineItem => ({ ...record, type: "record" })),
	]
}
