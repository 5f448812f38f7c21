import { disableNetwork, enableNetwork } from "firebase/firestore"
import { logError } from "../helpers/logError"
import { selectIsOnline, setIsOnline } from "../store/connectivitySlice"
import type { AppThunk } from "../store/createAppStore"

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
