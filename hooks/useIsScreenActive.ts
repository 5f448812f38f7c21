import { useIsFocused } from "@react-navigation/native"
import { useSyncExternalStore } from "react"
import { AppState } from "react-native"

function subscribeToAppState(onChange: () => void): () => void {
	const subscription = AppState.addEventListener("change", onChange)
	return () => subscription.remove()
}

export function useIsAppActive(): boolean {
	return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === "active")
}

/** Whether the user can see this screen: it has focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
	const isFocused = useIsFocused()
	return useIsAppActive() && isFocused
}
