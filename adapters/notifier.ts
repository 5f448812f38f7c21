import type { NotificationChannel, NotificationRequest } from "../domain/notifications/notificationRequest"

/** The device's own notifications. Nothing is shown without the notifications permission. */
export interface Notifier {
	showNotification: (notification: NotificationRequest) => Promise<void>
	/** Plays a channel's sound once, with no banner. */
	playSound: (channel: NotificationChannel) => Promise<void>
	/** Reports the path of each tapped notification, also of one that launched the app. Returns the unsubscribe function. */
	onOpen: (handler: (path: string) => void) => () => void
	/** Does nothing if no notification with that ID is shown. */
	dismissNotification: (id: string) => Promise<void>
	dismissAll: () => Promise<void>
}
