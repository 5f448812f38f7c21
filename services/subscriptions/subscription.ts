import { invariant } from "es-toolkit/util/invariant"
import type { z } from "zod"
import { api } from "../../store/api"
import { StoreServices, type AppThunk, type RootState } from "../../store/createAppStore"
import { CACHE_KEY_PREFIX } from "../../store/queryCache"
import { reconnectFirestore } from "../connectivity"
import type { ServiceContext } from "../context"
import { EntryListener, type SnapshotObserver, type SubscriptionEntry } from "./entryListener"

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
					{ extra, dispatch, cacheDataLoaded, cacheEntryRemoved, getCacheEntry, updateCachedData },
				) {
					const services = getStoreServices(extra)
					const context = { ...services.dependencies, userId: key.userId }
					const listener = new EntryListener<Data>(context, services, {
						cacheKey: getCacheKey(key),
						isPersisted: isPersisted(key.parameters),
						getFileIds,
						getEntry: () => getCacheEntry().data,
						setEntry: (entry) => updateCachedData(() => entry),
						onStall: () => dispatch(reconnectFirestore()),
						subscribe: (observer) => openListener(context, key.parameters, observer),
					})
					await cacheDataLoaded
					listener.start()
					await cacheEntryRemoved
					listener.stop()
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
