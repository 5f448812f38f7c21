import { disableNetwork, enableNetwork } from "firebase/firestore"
import { logError } from "../helpers/logError"
import { selectIsOnline, setIsOnline } from "../store/connectivitySlice"
import type { AppThunk } from "../store/createAppStore"

/** The listeners of one screen time out together, and need one reconnection. */
const MIN_RECONNECT_INTERVAL_MS = 3000

/** Mirrors the device's connectivity in the store. Returns the unsubscribe function. */
export function subscribeToConnectivity(): AppThunk<() => void> {
	return (dispatch, getState, { dependencies: { connectivity, firestore } }) =>
		connectivity.subscribe((isOnline) => {
			if (isOnline === selectIsOnline(getState())) return
			// The SDK does not observe a phone's connectivity, and its reconnect backoff reaches 60 s.
			const networkChange = isOnline ? enableNetwork(firestore) : disableNetwork(firestore)
			networkChange.catch(logError)
			dispatch(setIsOnline(isOnline))
		})
}

/**
 * Replaces the realtime client's channels. Each sends one request at a time and waits ten minutes for a stalled
 * one, which blocks every later listener, read or write, and so every retry.
 */
export function reconnectFirestore(): AppThunk {
	return (_dispatch, getState, services) => {
		const { firestore } = services.dependencies
		async function reopenChannels(): Promise<void> {
			// The SDK runs these in order. Queued together, no other network change can come between them.
			await Promise.all([disableNetwork(firestore), enableNetwork(firestore)])
		}

		if (!selectIsOnline(getState()) || Date.now() - services.reconnectedAt < MIN_RECONNECT_INTERVAL_MS) return
		services.reconnectedAt = Date.now()
		reopenChannels().catch(logError)
	}
}
