import type { Permissions } from "../permissions"

async function requestCaptureDevice(constraints: MediaStreamConstraints): Promise<boolean> {
	try {
		const stream = await navigator.mediaDevices.getUserMedia(constraints)
		for (const track of stream.getTracks()) track.stop()
		return true
	} catch (error) {
		if (error instanceof DOMException) return false
		throw error
	}
}

// On the PC a photo is saved as a download and captured through the file chooser; neither needs a permission.
export const browserPermissions: Permissions = {
	async getStatus(name) {
		if (name === "photoLibrary" || name === "camera") return "granted"
		const { state } = await navigator.permissions.query({ name })
		return state === "prompt" ? "undetermined" : state
	},
	async requestAccess(name) {
		if (name === "microphone") return requestCaptureDevice({ audio: true })
		if (name === "notifications")
			return "Notification" in window && (await Notification.requestPermission()) === "granted"
		return true
	},
	openSettings: null,
}
