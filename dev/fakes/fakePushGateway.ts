import type { MessageHandler, PushGateway } from "../../adapters/pushGateway"
import type { NotificationRequest } from "../../domain/notifications/notificationRequest"

/** Delivers the messages passed to `sendMessage`, in memory. */
export class FakePushGateway implements PushGateway {
	private readonly handlers = new Set<MessageHandler>()
	private readonly undelivered = new Map<string, NotificationRequest[]>()
	private registeredUserId: string | null = null

	register(userId: string): () => void {
		this.registeredUserId = userId
		this.emitUndelivered(userId)
		return () => (this.registeredUserId = null)
	}

	onMessage(handler: MessageHandler): () => void {
		this.handlers.add(handler)
		return () => this.handlers.delete(handler)
	}

	async fetchUndelivered(userId: string): Promise<NotificationRequest[]> {
		return this.takeUndelivered(userId)
	}

	sendMessage(userId: string, message: NotificationRequest): void {
		this.undelivered.set(userId, [...this.takeUndelivered(userId), message])
		if (userId === this.registeredUserId) this.emitUndelivered(userId)
	}

	private takeUndelivered(userId: string): NotificationRequest[] {
		return this.undelivered.get(userId)?.splice(0) ?? []
	}

	private emitUndelivered(userId: string): void {
		for (const message of this.takeUndelivered(userId)) this.handlers.forEach((handler) => handler(message))
	}
}
