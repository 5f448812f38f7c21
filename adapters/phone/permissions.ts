import { permissions as webRtcPermissions } from "@fishjam-cloud/react-native-webrtc"
import Constants from "expo-constants"
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker"
import { ActivityAction, startActivityAsync } from "expo-intent-launcher"
import { openSettings } from "expo-linking"
import * as MediaLibrary from "expo-media-library"
import * as Notifications from "expo-notifications"
import { Platform } from "react-native"
import type { Permissions, PermissionStatus } from "../permissions"

const IS_WRITE_ONLY = true

const EXPO_PERMISSIONS = {
	camera: { query: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
	notifications: { query: Notifications.getPermissionsAsync, request: Notifications.requestPermissionsAsync },
	photoLibrary: {
		query: () => MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY),
		request: () => MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY),
	},
}

function toPermissionStatus(status: unknown): PermissionStatus {
	return status === "granted" || status === "denied" ? status : "undetermined"
}

export const phonePermissions: Permissions = {
	async getStatus(name) {
		if (name === "microphone") return toPermissionStatus(await webRtcPermissions.query({ name }))
		const { status, granted, canAskAgain } = await EXPO_PERMISSIONS[name].query()
		// From Android 13, expo-notifications reports "denied" before the first prompt.
		if (name === "notifications" && !granted && canAskAgain) return "undetermined"
		return toPermissionStatus(status)
	},
	async requestAccess(name) {
		if (name === "microphone") return (await webRtcPermissions.request({ name })) === true
		return (await EXPO_PERMISSIONS[name].request()).granted
	},
	async openSettings(name) {
		if (Platform.OS === "android" && name === "notifications") {
			const extra = { "android.provider.extra.APP_PACKAGE": Constants.expoConfig?.android?.package }
			await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, { extra })
		} else {
			await openSettings()
		}
	},
}
