import { uniqBy } from "es-toolkit/array/uniqBy"
import { useEffect, useState } from "react"
import type { TermComment } from "../../domain/reports/termComment"
import type { TimelineItem } from "../../domain/reports/timeline"
import { instantSchema, type StudentScope } from "../../domain/schemas"
import { DAY_MS } from "../../domain/time"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useIsScreenActive } from "../../hooks/useIsScreenActive"
import { useStoredValue } from "../../hooks/useStoredValue"
import { useSubscription } from "../../hooks/useSubscription"
import {
	newNotesSubscription,
	newPointEntriesSubscription,
	newRecordsSubscription,
} from "../../services/reports/newItemSubscriptions"

/** On a device's first visit, what was shared in this period counts as new. */
const FIRST_VISIT_PERIOD_MS = 7 * DAY_MS

export interface NewItems {
	/** Includes the term comment. */
	itemCount: number
	/** The earliest date under which the timeline lists a new item. */
	oldestDate: string | undefined
	isNew: (sharedAt: number | null) => boolean
}

/**
 * What was shared after the parent's previous visit. The timeline is ordered by date, so an old item that is
 * shared today can be beyond `loadedItems`. The latest sharing time becomes the threshold of the next visit.
 * Nothing is new for the teacher.
 */
export function useNewItems(
	{ classId, studentId }: StudentScope,
	loadedItems: TimelineItem[] | undefined,
	sharedComment: TermComment | undefined,
): NewItems {
	const { isTeacher } = useCurrentClass()
	const isVisiting = useIsScreenActive() && !isTeacher
	const {
		value: seenAt,
		isLoaded,
		setValue: setSeenAt,
	} = useStoredValue(`reportSeenAt/${classId}/${studentId}`, instantSchema)
	const [threshold, setThreshold] = useState<number | null>(null)
	const isNew = (sharedAt: number | null): boolean =>
		threshold !== null && sharedAt !== null && sharedAt > threshold

	// These queries follow the timeline's, so that they do not delay its first page.
	const parameters =
		threshold === null || !loadedItems ? null : { classId, studentId, sharedAfter: threshold }
	const notes = useSubscription(newNotesSubscription, parameters).data ?? []
	const records = useSubscription(newRecordsSubscription, parameters).data ?? []
	const entries = useSubscription(newPointEntriesSubscription, parameters).data ?? []
	const items = uniqBy([...(loadedItems ?? []), ...notes, ...records, ...entries], ({ id }) => id)
	const sharingTimes = [sharedComment?.editedAt ?? 0, ...items.map((item) => item.sharedAt ?? 0)]
	const latestSharedAt = Math.max(...sharingTimes)

	useEffect(() => {
		if (!isVisiting || !isLoaded) return setThreshold(null)
		setThreshold((current) => current ?? seenAt ?? Date.now() - FIRST_VISIT_PERIOD_MS)
	}, [isVisiting, isLoaded, seenAt])

	useEffect(() => {
		if (threshold !== null && latestSharedAt > (seenAt ?? -1)) setSeenAt(Math.max(threshold, latestSharedAt))
	}, [threshold, latestSharedAt, seenAt, setSeenAt])

	const newDates = items.filter((item) => isNew(item.sharedAt)).map((item) => item.date)
	return { itemCount: sharingTimes.filter(isNew).length, oldestDate: newDates.sort()[0], isNew }
}
