import { useState } from "react"
import { useIsOnline } from "./useStore"
import type { QueryResult } from "./useSubscription"

/**
 * The first current data of `result`, for a form's initial values. The copy on disk may be older than an edit
 * made on another device, and a later change must not unmount the form while the user types.
 */
export function useInitialResult<Data>(result: QueryResult<Data>): QueryResult<Data> {
	const isOnline = useIsOnline()
	const [data, setData] = useState<Data>()
	if (data === undefined && result.data !== undefined && (result.isLive || !isOnline)) setData(result.data)
	return { ...result, data }
}
