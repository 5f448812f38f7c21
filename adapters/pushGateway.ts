import type { NotificationRequest } from "../domain/notifications/notificationRequest"

export type MessageHandler = (message: NotificationRequest) => void

/** Delivers each of an account's notification requests to this device once. */
export interface PushGateway {
	/** Starts delivery to the `onMessage` handlers. Returns the function that stops it. */
	register: (userId: string) => () => void
	/** Returns the unsubscribe function. */
	onMessage: (handler: MessageHandler) => () => void
	/** Takes the undelivered messages in one request, for a check while the app is closed. */
	fetchUndelivered: (userId: string) => Promise<NotificationRequest[]>
}
