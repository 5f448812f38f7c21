import type { PermissionName } from "../adapters/permissions"
import { showErrorToast, showFailureToast } from "../lib/toast"
import { useDependencies } from "./useDependencies"
import { useSheets } from "./useSheets"

const DENIAL_TEXT: Record<PermissionName, { title: string; purpose: string }> = {
	camera: { title: "Camera access is off", purpose: "take photos and videos" },
	microphone: { title: "Microphone access is off", purpose: "make calls and recordings" },
	notifications: { title: "Notifications are off", purpose: "hear about new notices, forms and messages" },
	photoLibrary: { title: "Saving photos is off", purpose: "save photos to this device" },
}

/** Returns a function that asks for a permission at first use and, if it is denied, offers the settings. */
export function usePermissionRequest(): (name: PermissionName) => Promise<boolean> {
	const { permissions } = useDependencies()
	const { showConfirmation } = useSheets()

	return async (name) => {
		if (await permissions.requestAccess(name)) return true
		const { title, purpose } = DENIAL_TEXT[name]
		const { openSettings } = permissions
		if (openSettings) {
			showConfirmation({
				title,
				message: `Turn this on in Settings to ${purpose}. Everything else in Bellpost works without it.`,
				confirmLabel: "Open settings",
				cancelLabel: "Not now",
				onConfirm: () => void openSettings(name).catch(showFailureToast),
			})
		} else {
			showErrorToast(`${title}. Turn this on in your browser's site settings to ${purpose}.`)
		}
		return false
	}
}
