import { useEffect, useState } from "react"
import type { Failure } from "../domain/failures"
import { REQUEST_TIMEOUT_MS } from "../helpers/timeout"
import { useIsOnline } from "./useStore"
import type { QueryResult } from "./useSubscription"

const TIMEOUT_FAILURE: Failure = { reason: "timeout" }

/**
 * `result` for a form, which copies its initial values once. Online, it has no data until the server has
 * answered, because the copy on disk may be older than an edit made on another device. After that it always
 * has data, so that a deletion or a failure does not unmount the form while the user types.
 */
export function useInitialResult<Data>(result: QueryResult<Data>): QueryResult<Data> {
	const isOnline = useIsOnline()
	const [initialData, setInitialData] = useState<Data>()
	const [hasTimedOut, setHasTimedOut] = useState(false)
	const isWaiting = initialData === undefined
	if (isWaiting && result.data !== undefined && (result.isLive || !isOnline)) setInitialData(result.data)

	// A subscription reports no timeout while it has a copy from disk.
	useEffect(() => {
		if (!isWaiting) return
		const timer = setTimeout(() => setHasTimedOut(true), REQUEST_TIMEOUT_MS)
		return () => clearTimeout(timer)
	}, [isWaiting])

	if (!isWaiting) return { ...result, data: result.data ?? initialData }
	return { ...result, data: undefined, failure: result.failure ?? (hasTimedOut ? TIMEOUT_FAILURE : null) }
}
