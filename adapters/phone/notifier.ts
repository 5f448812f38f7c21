import * as Notifications from "expo-notifications"
import { AppState } from "react-native"
import { z } from "zod"
import {
	notificationChannelSchema,
	type NotificationChannel,
} from "../../domain/notifications/notificationRequest"
import { logError } from "../../helpers/logError"
import type { Notifier } from "../notifier"

const CHANNEL_NAMES: Record<NotificationChannel, string> = {
	notices: "Notices and forms",
	chat: "Chat",
	calls: "Calls",
}

// An Android channel's sound cannot change, so silence needs its own channel.
const SILENT_CHANNEL_ID = "silent"

const notificationDataSchema = z.object({ path: z.string() })

/** The file in assets/sounds/ that app.json bundles. */
function getSoundName(channel: NotificationChannel): string {
	return `${channel}.wav`
}

async function createAndroidChannels(): Promise<void> {
	const { HIGH, LOW } = Notifications.AndroidImportance
	for (const channel of notificationChannelSchema.options) {
		await Notifications.setNotificationChannelAsync(channel, {
			name: CHANNEL_NAMES[channel],
			importance: HIGH,
			sound: getSoundName(channel),
		})
	}
	await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
		name: "Without sound",
		importance: LOW,
		sound: null,
	})
}

export function createPhoneNotifier(): Notifier {
	// Android 13 shows no permission prompt until a channel exists.
	const channelCreation = createAndroidChannels().catch(logError)

	Notifications.setNotificationHandler({
		async handleNotification({ request }) {
			const { path, isSilent } = request.content.data ?? {}
			const isVisible = path !== undefined
			return {
				shouldShowBanner: isVisible,
				shouldShowList: isVisible,
				shouldPlaySound: isSilent !== true,
				shouldSetBadge: false,
			}
		},
	})

	return {
		async showNotification({ id, channel, title, body, path, isSilent }) {
			await channelCreation
			if (!(await Notifications.getPermissionsAsync()).granted) return
			await Notifications.scheduleNotificationAsync({
				identifier: id,
				content: { title, body, data: { path, isSilent }, sound: isSilent ? false : getSoundName(channel) },
				trigger: { channelId: isSilent ? SILENT_CHANNEL_ID : channel },
			})
		},
		// Played as a notification, so that it obeys the silent switch and leaves the audio session alone.
		async playSound(channel) {
			if (AppState.currentState !== "active" || !(await Notifications.getPermissionsAsync()).granted) return
			await Notifications.scheduleNotificationAsync({
				content: { title: CHANNEL_NAMES[channel], sound: getSoundName(channel) },
				trigger: { channelId: channel },
			})
		},
		onOpen(handler) {
			function handleResponse(response: Notifications.NotificationResponse | null): void {
				const data = notificationDataSchema.safeParse(response?.notification.request.content.data).data
				if (!data) return
				Notifications.clearLastNotificationResponse()
				handler(data.path)
			}
			handleResponse(Notifications.getLastNotificationResponse())
			const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
			return () => subscription.remove()
		},
		dismissNotification: Notifications.dismissNotificationAsync,
		dismissAll: Notifications.dismissAllNotificationsAsync,
	}
}
