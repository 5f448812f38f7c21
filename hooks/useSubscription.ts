import { useEffect, useMemo } from "react"
import type { Failure } from "../domain/failures"
import { restartFailedListeners, type Subscription } from "../services/subscriptions/subscription"
import { useSession } from "./useSession"
import { useStableValue } from "./useStableValue"
import { useAppSelector, useAppStore, useIsOnline } from "./useStore"

export interface QueryResult<Data> {
	/** Undefined while loading and after a failure. */
	data: Data | undefined
	failure: Failure | null
	/** False while `data` is the copy saved on the device. */
	isLive: boolean
}

const OFFLINE_FAILURE: Failure = { reason: "offline" }

/** Follows a subscription while the component is mounted. Null `parameters` skip it. */
export function useSubscription<Parameters, Data>(
	subscription: Subscription<Parameters, Data>,
	parameters: NoInfer<Parameters> | null,
): QueryResult<Data> {
	const store = useAppStore()
	const { userId } = useSession()
	const isOnline = useIsOnline()
	const key = useStableValue(parameters === null ? null : { userId, parameters })
	const selectEntry = useMemo(
		() => (key ? subscription.createSelector(key) : () => undefined),
		[subscription, key],
	)
	const entry = useAppSelector(selectEntry)

	useEffect(() => {
		if (!key) return
		if (selectEntry(store.getState())?.failure) store.dispatch(restartFailedListeners())
		return store.dispatch(subscription.subscribe(key))
	}, [store, subscription, key, selectEntry])

	const isUnavailableOffline = entry !== undefined && entry.data === undefined && !isOnline
	return {
		data: entry?.data,
		failure: isUnavailableOffline ? OFFLINE_FAILURE : (entry?.failure ?? null),
		isLive: entry?.isLive ?? false,
	}
}

/** A result whose `data` is derived from `sources`. It fails when any source fails. */
export function deriveResult<Data>(
	sources: QueryResult<unknown>[],
	data: Data | undefined,
): QueryResult<Data> {
	return {
		data,
		failure: sources.find((source) => source.failure)?.failure ?? null,
		isLive: sources.every((source) => source.isLive),
	}
}
