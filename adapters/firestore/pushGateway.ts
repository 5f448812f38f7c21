import {
	collection,
	getDocsFromServer,
	limit,
	onSnapshot,
	orderBy,
	query,
	where,
	type Query,
	type QuerySnapshot,
} from "firebase/firestore"
import { z } from "zod"
import { parseDocuments } from "../../domain/documents"
import {
	notificationRequestSchema,
	type NotificationRequest,
} from "../../domain/notifications/notificationRequest"
import { logError } from "../../helpers/logError"
import type { FirebaseClients } from "../../lib/firebase"
import type { KeyValueStorage } from "../keyValueStorage"
import type { Locks } from "../locks"
import type { MessageHandler, PushGateway } from "../pushGateway"
import { getUserKey, readStoredValue, writeStoredValue } from "../storedValues"

/** After a long absence, only this many of the newest requests are delivered. */
const MAX_BACKLOG_COUNT = 20

const cursorSchema = z.object({ createdAt: z.number(), deliveredIds: z.array(z.string()) })
type DeliveryCursor = z.infer<typeof cursorSchema>

function getCursorKey(userId: string): string {
	return getUserKey(userId, "notificationCursor")
}

/** Listens to the account's notification requests. A cursor on the device records what it has received. */
export class FirestorePushGateway implements PushGateway {
	private readonly handlers = new Set<MessageHandler>()

	constructor(
		private readonly firebase: FirebaseClients,
		private readonly storage: KeyValueStorage,
		private readonly locks: Locks,
	) {}

	register(userId: string): () => void {
		const handleSnapshot = (snapshot: QuerySnapshot): void => {
			this.takeUndelivered(userId, snapshot).then((messages) => this.emitMessages(messages), logError)
		}
		const listener = this.buildQuery(userId)
			.then((requests) => onSnapshot(requests, handleSnapshot, logError))
			.catch(logError)
		return () => void listener.then((unsubscribe) => unsubscribe?.())
	}

	onMessage(handler: MessageHandler): () => void {
		this.handlers.add(handler)
		return () => this.handlers.delete(handler)
	}

	async fetchUndelivered(userId: string): Promise<NotificationRequest[]> {
		return this.takeUndelivered(userId, await getDocsFromServer(await this.buildQuery(userId)))
	}

	private emitMessages(messages: NotificationRequest[]): void {
		for (const message of messages) {
			for (const handler of this.handlers) handler(message)
		}
	}

	/** A new device starts at its sign-in, by the server's clock, and gets no older notifications. */
	private async readCursor(userId: string): Promise<DeliveryCursor> {
		const cursor = await readStoredValue(this.storage, getCursorKey(userId), cursorSchema)
		if (cursor) return cursor
		await this.firebase.auth.authStateReady()
		const signInTime = this.firebase.auth.currentUser?.metadata.lastSignInTime
		return { createdAt: signInTime ? Date.parse(signInTime) : Date.now(), deliveredIds: [] }
	}

	private async buildQuery(userId: string): Promise<Query> {
		const { createdAt } = await this.readCursor(userId)
		return query(
			collection(this.firebase.firestore, "users", userId, "notificationRequests"),
			where("createdAt", ">=", new Date(createdAt)),
			orderBy("createdAt", "desc"),
			limit(MAX_BACKLOG_COUNT),
		)
	}

	/** Returns the snapshot's undelivered requests, oldest first, and moves the cursor past them. */
	private takeUndelivered(userId: string, snapshot: QuerySnapshot): Promise<NotificationRequest[]> {
		// The listener, the background check and other tabs can run at once, and each advances the cursor.
		return this.locks.runExclusive(getCursorKey(userId), async () => {
			const cursor = await this.readCursor(userId)
			const messages = parseDocuments(notificationRequestSchema, snapshot)
				.filter(({ id, createdAt }) => createdAt >= cursor.createdAt && !cursor.deliveredIds.includes(id))
				.reverse()
			await writeStoredValue(this.storage, getCursorKey(userId), {
				createdAt: messages.at(-1)?.createdAt ?? cursor.createdAt,
				// Requests can share a millisecond, so the time alone does not identify the last one.
				deliveredIds: [...cursor.deliveredIds, ...messages.map(({ id }) => id)].slice(-MAX_BACKLOG_COUNT),
			})
			return messages
		})
	}
}
