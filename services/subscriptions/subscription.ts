import { copyWithStructuralSharing } from "@reduxjs/toolkit/query"
import { difference, invariant } from "es-toolkit"
import type { z } from "zod"
import { toFailure, type Failure } from "../../domain/failures"
import { logError } from "../../helpers/logError"
import { REQUEST_TIMEOUT_MS } from "../../helpers/timeout"
import { api } from "../../store/api"
import { StoreServices, type AppThunk, type RootState } from "../../store/createAppStore"
import { CACHE_KEY_PREFIX } from "../../store/queryCache"
import { refreshMemberships } from "../classes/refreshMemberships"
import type { ServiceContext } from "../context"

export interface SubscriptionEntry<Data> {
	/** Undefined until the disk or the server supplies a result. */
	data: Data | undefined
	/** Whether `data` came from the listener and not from disk. */
	isLive: boolean
	failure: Failure | null
}

/** `userId` is part of every key, so that a late callback cannot write into another account's entry. */
export interface SubscriptionKey<Parameters> {
	userId: string
	parameters: Parameters
}

export interface Subscription<Parameters, Data> {
	/** Keeps the listener open until the returned function is called. Equal keys share one listener. */
	subscribe: (key: SubscriptionKey<Parameters>) => AppThunk<() => void>
	createSelector: (
		key: SubscriptionKey<Parameters>,
	) => (state: RootState) => SubscriptionEntry<Data> | undefined
}

export interface SnapshotObserver<Data> {
	/** `isConfirmed` is false while the data holds a local write or the connection is down. */
	onData: (data: Data, isConfirmed: boolean) => void
	onError: (error: unknown) => void
}

type OpenListener<Parameters, Data> = (
	context: ServiceContext,
	parameters: Parameters,
	observer: SnapshotObserver<Data>,
) => () => void

export interface SubscriptionOptions<Parameters, Data> {
	/** Return false for results that must not be saved on the device, such as filtered views of shared items. */
	isPersisted?: (parameters: Parameters) => boolean
	/** The files that a result refers to. A file's download is deleted when it leaves the result. */
	getFileIds?: (data: Data) => string[]
}

function getStoreServices(extra: unknown): StoreServices {
	invariant(extra instanceof StoreServices, "the thunk extra argument is not a StoreServices")
	return extra
}

/** Injects an endpoint that starts from the result saved on disk and then follows `openListener`. */
export function defineSubscription<Parameters, Data>(
	name: string,
	schema: z.ZodType<Data>,
	openListener: OpenListener<Parameters, Data>,
	{ isPersisted = () => true, getFileIds = () => [] }: SubscriptionOptions<Parameters, Data> = {},
): Subscription<Parameters, Data> {
	const getCacheKey = ({ userId, parameters }: SubscriptionKey<Parameters>): string =>
		`${CACHE_KEY_PREFIX}${userId}/${name}/${JSON.stringify(parameters)}`

	const { endpoints } = api.injectEndpoints({
		// Fast Refresh evaluates a service module again.
		overrideExisting: true,
		endpoints: (build) => ({
			[name]: build.query<SubscriptionEntry<Data>, SubscriptionKey<Parameters>>({
				async queryFn(key, { extra }) {
					const data = await getStoreServices(extra).queryCache.readEntry(getCacheKey(key), schema)
					return { data: { data, isLive: false, failure: null } }
				},
				async onCacheEntryAdded(
					key,
					{ extra, cacheDataLoaded, cacheEntryRemoved, getCacheEntry, updateCachedData },
				) {
					const { dependencies, queryCache, failedListeners } = getStoreServices(extra)
					const context = { ...dependencies, userId: key.userId }
					const cacheKey = getCacheKey(key)
					await cacheDataLoaded

					function updateEntry(changes: Partial<SubscriptionEntry<Data>>): void {
						const entry = getCacheEntry().data
						if (entry) updateCachedData(() => copyWithStructuralSharing(entry, { ...entry, ...changes }))
					}

					function deleteRemovedDownloads(remainingFileIds: string[]): void {
						const previousData = getCacheEntry().data?.data
						if (previousData === undefined) return
						for (const id of difference(getFileIds(previousData), remainingFileIds)) {
							dependencies.deviceFiles.deleteFile({ area: "downloads", id }).catch(logError)
						}
					}

					function handleTimeout(): void {
						if (getCacheEntry().data?.data === undefined) updateEntry({ failure: { reason: "timeout" } })
						failedListeners.add(restartListener)
					}

					function handleData(data: Data, isConfirmed: boolean): void {
						clearTimeout(timer)
						failedListeners.delete(restartListener)
						deleteRemovedDownloads(getFileIds(data))
						updateEntry({ data, isLive: true, failure: null })
						if (isConfirmed && isPersisted(key.parameters))
							queryCache.writeEntry(cacheKey, data).catch(logError)
					}

					function handleError(error: unknown): void {
						clearTimeout(timer)
						failedListeners.add(restartListener)
						const failure = toFailure(error)
						if (failure.reason === "unknown") logError(error)
						if (failure.reason === "permission-denied") {
							queryCache.evictEntries((candidate) => candidate === cacheKey).catch(logError)
							deleteRemovedDownloads([])
							refreshMemberships(context).catch(logError)
						}
						updateEntry({ data: undefined, isLive: false, failure })
					}

					function startListener(): () => void {
						timer = setTimeout(handleTimeout, REQUEST_TIMEOUT_MS)
						return openListener(context, key.parameters, {
							onData: handleData,
							onError: handleError,
						})
					}

					function stopListener(): void {
						clearTimeout(timer)
						failedListeners.delete(restartListener)
						unsubscribe()
					}

					function restartListener(): void {
						stopListener()
						updateEntry({ failure: null })
						unsubscribe = startListener()
					}

					let timer: ReturnType<typeof setTimeout> | undefined
					let unsubscribe = startListener()
					await cacheEntryRemoved
					stopListener()
				},
			}),
		}),
	})
	const endpoint = endpoints[name]
	invariant(endpoint, `endpoint ${name} was not injected`)

	return {
		subscribe: (key) => (dispatch) => dispatch(endpoint.initiate(key)).unsubscribe,
		createSelector(key) {
			const selectResult = endpoint.select(key)
			return (state) => selectResult(state).data
		},
	}
}

export function restartFailedListeners(): AppThunk {
	return (_dispatch, _getState, { failedListeners }) => {
		for (const restartListener of [...failedListeners]) restartListener()
	}
}
