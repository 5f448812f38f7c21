export interface Connectivity {
	/** Calls `onChange` with the current state and on every change. Returns the unsubscribe function. */
	subscribe: (onChange: (isOnline: boolean) => void) => () => void
}
