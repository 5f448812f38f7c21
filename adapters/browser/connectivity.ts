import type { Connectivity } from "../connectivity"

export const browserConnectivity: Connectivity = {
	subscribe(onChange) {
		const controller = new AbortController()
		const handleChange = (): void => onChange(navigator.onLine)
		window.addEventListener("online", handleChange, { signal: controller.signal })
		window.addEventListener("offline", handleChange, { signal: controller.signal })
		handleChange()
		return () => controller.abort()
	},
}
