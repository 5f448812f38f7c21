import {
	combineSlices,
	configureStore,
	type Store,
	type ThunkDispatch,
	type UnknownAction,
} from "@reduxjs/toolkit"
import type { AppDependencies } from "../adapters/dependencies"
import { api } from "./api"
import { callSlice } from "./callSlice"
import { connectivitySlice } from "./connectivitySlice"
import { deviceValuesSlice } from "./deviceValuesSlice"
import { outboxSlice } from "./outboxSlice"
import { QueryCache } from "./queryCache"
import { sessionSlice } from "./sessionSlice"

const rootReducer = combineSlices(
	api,
	sessionSlice,
	connectivitySlice,
	outboxSlice,
	deviceValuesSlice,
	callSlice,
)

/** The extra argument of every thunk and endpoint. */
export class StoreServices {
	readonly queryCache: QueryCache
	/** For each Firestore listener that ended with an error, the function that opens it again. */
	readonly failedListeners = new Set<() => void>()
	/** Paths of the items on screen, for which no notification is raised. */
	readonly suppressedPaths: string[] = []
	/** The time of the last `reconnectFirestore`. */
	reconnectedAt = 0

	constructor(readonly dependencies: AppDependencies) {
		this.queryCache = new QueryCache(dependencies.storage)
	}
}

export type RootState = ReturnType<typeof rootReducer>
export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>
export type AppThunk<Result = void> = (
	dispatch: AppDispatch,
	getState: () => RootState,
	services: StoreServices,
) => Result
export type AppStore = Store<RootState> & { dispatch: AppDispatch }

export function createAppStore(dependencies: AppDependencies): AppStore {
	const thunk = { extraArgument: new StoreServices(dependencies) }
	return configureStore({
		reducer: rootReducer,
		// Schemas validate all stored data, and these checks traverse the whole cache on every action.
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({ thunk, immutableCheck: false, serializableCheck: false }).concat(api.middleware),
		// By default, subscribers learn of a cache update only at the next animation frame.
		enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
		devTools: false,
	})
}
