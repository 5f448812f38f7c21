import { useEffect, useState } from "react"
import { instantSchema, type StudentScope } from "../../domain/schemas"
import { DAY_MS } from "../../domain/time"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useIsScreenActive } from "../../hooks/useIsScreenActive"
import { useStoredValue } from "../../hooks/useStoredValue"

/** On a device's first visit, what was shared in this period counts as new. */
const FIRST_VISIT_PERIOD_MS = 7 * DAY_MS

/**
 * Returns whether an item was shared after the parent's previous visit. `latestSharedAt` is the newest
 * sharing time on screen, which becomes the threshold of the next visit. Nothing is new for the teacher.
 */
export function useNewItemCheck(
	{ classId, studentId }: StudentScope,
	latestSharedAt: number,
): (sharedAt: number | null) => boolean {
	const { isTeacher } = useCurrentClass()
	const isVisiting = useIsScreenActive() && !isTeacher
	const {
		value: seenAt,
		isLoaded,
		setValue: setSeenAt,
	} = useStoredValue(`reportSeenAt/${classId}/${studentId}`, instantSchema)
	const [threshold, setThreshold] = useState<number | null>(null)

	useEffect(() => {
		if (!isVisiting || !isLoaded) return setThreshold(null)
		setThreshold((current) => current ?? seenAt ?? Date.now() - FIRST_VISIT_PERIOD_MS)
	}, [isVisiting, isLoaded, seenAt])

	useEffect(() => {
		if (threshold !== null && latestSharedAt > (seenAt ?? -1)) setSeenAt(Math.max(threshold, latestSharedAt))
	}, [threshold, latestSharedAt, seenAt, setSeenAt])

	return (sharedAt) => threshold !== null && sharedAt !== null && sharedAt > threshold
}
