import NetInfo from "@react-native-community/netinfo"
import type { Connectivity } from "../connectivity"

export function createPhoneConnectivity(): Connectivity {
	// The default reachability check sends requests to a third-party address.
	NetInfo.configure({ reachabilityShouldRun: () => false })
	return {
		subscribe: (onChange) => NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
	}
}
