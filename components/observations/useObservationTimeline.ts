import { orderBy } from "es-toolkit/array/orderBy"
import { useEffect } from "react"
import type { Observation } from "../../domain/observations/observation"
import type { OutboxItem } from "../../domain/outbox/outboxItem"
import type { LabeledStudent } from "../../domain/roster/student"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import type { PagedResult } from "../../hooks/usePagedSubscription"
import { usePendingWrites } from "../../hooks/usePendingWrites"
import { useStudents } from "../../hooks/useStudents"
import { deriveResult } from "../../hooks/useSubscription"
import type { ObservationPayload } from "../../services/observations/observationWrites"
import type { OutboxWrite } from "../../services/outbox/outboxWrite"

/** With fewer rows the list may not scroll, so it would never ask for the next page. */
export const MIN_ROW_COUNT = 8

export interface TimelineEntry<Item> {
	id: string
	observation: Item
	/** Those of the observation's students who are on the roster. */
	students: LabeledStudent[]
	/** Null once the server has the observation. */
	pendingWrite: OutboxItem | null
}

interface TimelineOptions<Item> {
	write: OutboxWrite<ObservationPayload<Item>>
	stored: PagedResult<Item>
	isAboutStudent: (observation: Item, studentId: string) => boolean
	isMatch: (entry: TimelineEntry<Item>) => boolean
}

export function isRejected({ pendingWrite }: TimelineEntry<unknown>): boolean {
	return pendingWrite?.status === "failed"
}

/** Stored and unsent observations, newest first after the rejected ones. Those of archived students are left out. */
export function useObservationTimeline<Item extends Observation>({
	write,
	stored,
	isAboutStudent,
	isMatch,
}: TimelineOptions<Item>): PagedResult<TimelineEntry<Item>> {
	const { classId } = useCurrentClass()
	const roster = useStudents()
	const storedItems = stored.data ?? []
	const pendingWrites = usePendingWrites(
		write,
		classId,
		storedItems.map(({ id }) => id),
	)

	function buildEntry(observation: Item, pendingWrite: OutboxItem | null): TimelineEntry<Item> {
		const students = roster.data?.filter((student) => isAboutStudent(observation, student.id)) ?? []
		return { id: observation.id, observation, students, pendingWrite }
	}

	const entries = orderBy(
		[
			...pendingWrites.map((item) =>
				buildEntry(item.payload.observation, item.status === "sent" ? null : item),
			),
			...storedItems.map((observation) => buildEntry(observation, null)),
		].filter((entry) => isRejected(entry) || (entry.students.length > 0 && isMatch(entry))),
		[
			(entry) => Number(isRejected(entry)),
			(entry) => entry.observation.date,
			(entry) => entry.observation.createdAt,
		],
		["desc"],
	)

	const { loadMore } = stored
	const isPageTooShort = roster.data !== undefined && stored.hasMore && entries.length < MIN_ROW_COUNT
	useEffect(() => {
		if (isPageTooShort) loadMore()
	}, [isPageTooShort, loadMore])

	const hasMore = stored.data === undefined || stored.hasMore
	const isLoading = roster.data === undefined || (entries.length === 0 && hasMore)
	return { ...deriveResult([roster, stored], isLoading ? undefined : entries), hasMore, loadMore }
}

/** Until `filtered` has data, which offline it may never have, `unfiltered` stands in as a partial result. */
export function applyFallback<Item>(
	filtered: PagedResult<Item>,
	unfiltered: PagedResult<Item>,
): PagedResult<Item> {
	return filtered.data ? filtered : { ...filtered, data: unfiltered.data, hasMore: unfiltered.hasMore }
}
