import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo"
import type { Connectivity } from "../connectivity"

export function createPhoneConnectivity(): Connectivity {
	// The default reachability check sends requests to a third-party address.
	NetInfo.configure({ reachabilityShouldRun: () => false })
	return {
		// `isConnected` is false for the type "unknown", which Android reports for a USB or satellite network.
		subscribe: (onChange) => NetInfo.addEventListener(({ type }) => onChange(type !== NetInfoStateType.none)),
	}
}
