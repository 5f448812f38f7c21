import { Asset } from "expo-asset"
import callSound from "../../assets/sounds/calls.wav"
import chatSound from "../../assets/sounds/chat.wav"
import noticeSound from "../../assets/sounds/notices.wav"
import type { NotificationChannel } from "../../domain/notifications/notificationRequest"
import type { Notifier } from "../notifier"

const SOUNDS = { notices: noticeSound, chat: chatSound, calls: callSound }

async function playSound(channel: NotificationChannel): Promise<void> {
	// A browser rejects audio until the user has interacted with the page.
	if (navigator.userActivation.hasBeenActive) await new Audio(Asset.fromModule(SOUNDS[channel]).uri).play()
}

export function createBrowserNotifier(): Notifier {
	const openHandlers = new Set<(path: string) => void>()
	const notificationsById = new Map<string, Notification>()

	return {
		async showNotification({ id, channel, title, body, path, isSilent }) {
			if (!("Notification" in window) || Notification.permission !== "granted") return
			// The Notification API has no custom sounds, so the page plays the channel's.
			const notification = new Notification(title, { body, tag: id, silent: true })
			notificationsById.set(id, notification)
			notification.addEventListener("close", () => notificationsById.delete(id))
			notification.addEventListener("click", () => {
				window.focus()
				notification.close()
				for (const handler of openHandlers) handler(path)
			})
			if (!isSilent) await playSound(channel)
		},
		playSound,
		onOpen(handler) {
			openHandlers.add(handler)
			return () => openHandlers.delete(handler)
		},
		async dismissNotification(id) {
			notificationsById.get(id)?.close()
		},
		async dismissAll() {
			for (const notification of notificationsById.values()) notification.close()
		},
	}
}
