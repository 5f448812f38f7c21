import { z } from "zod"
import { failureSchema, type Failure } from "../failures"
import { idSchema, instantSchema } from "../schemas"

export const outboxItemSchema = z.object({
	/** The ID of what the write creates, and its idempotency key. */
	id: idSchema,
	kind: z.string(),
	payload: z.unknown(),
	sequence: z.int(),
	queuedAt: instantSchema,
	/** A "sent" item is no longer on disk. It stays in memory until a listener delivers its result. */
	status: z.enum(["queued", "failed", "sent"]),
	failure: failureSchema.nullable(),
	/** Upload progress from 0 to 1. */
	progress: z.number(),
})

export interface OutboxItem<Payload = unknown> extends Omit<z.infer<typeof outboxItemSchema>, "payload"> {
	payload: Payload
}

/** The failure to show for an item. Offline, a queued item's last failed attempt needs no action. */
export function getVisibleFailure({ status, failure }: OutboxItem, isOnline: boolean): Failure | null {
	return isOnline || status === "failed" ? failure : null
}
