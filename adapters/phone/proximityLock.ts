import { DeviceEventEmitter } from "react-native"
import InCallManager from "react-native-incall-manager"

/**
 * Uses only the library's sensor and screen calls: `InCallManager.start` would take the audio session
 * and route from WebRTC. iOS turns the screen off by itself while the sensor runs.
 */
export function acquireProximityLock(): () => void {
	let isScreenOff = false

	function setScreenOff(isOff: boolean): void {
		// On an Android device without the sensor, `turnScreenOn` would keep the screen on after the call.
		if (isOff === isScreenOff) return
		isScreenOff = isOff
		if (isOff) InCallManager.turnScreenOff()
		else InCallManager.turnScreenOn()
	}

	const subscription = DeviceEventEmitter.addListener("Proximity", ({ isNear }: { isNear: boolean }) =>
		setScreenOff(isNear),
	)
	InCallManager.startProximitySensor()
	return () => {
		subscription.remove()
		InCallManager.stopProximitySensor()
		setScreenOff(false)
	}
}
