import { invariant } from "es-toolkit/util/invariant"
import type { z } from "zod"
import type { ProgressHandler } from "../../adapters/mediaStore"
import type { Attachment } from "../../domain/media/attachment"
import type { OutboxItem } from "../../domain/outbox/outboxItem"
import type { ClassScope } from "../../domain/schemas"
import type { ServiceContext } from "../context"

export interface OutboxContent {
	text?: string | null
	attachment?: Attachment | null
}

/** One kind of write that works offline. */
export interface OutboxWrite<Payload extends ClassScope = ClassScope> {
	/** Stored with each item, so it must not change between releases. */
	kind: string
	/** What users call an item: "note", "photo". Null for a write that holds none of their work. */
	noun: string | null
	/** Items are sent in order within a partition. A long upload in one partition does not delay another. */
	partition: string
	/** How many items of the partition are sent at once, in any order. The default is 1. */
	concurrency?: number
	schema: z.ZodType<Payload>
	/** What the list of rejected items shows. */
	getContent?(payload: Payload): OutboxContent
	/** Sends files before `send`, without the request timeout. Must be resumable. */
	upload?(context: ServiceContext, payload: Payload, onProgress: ProgressHandler): Promise<void>
	/** Must apply once however often it is called. */
	send(context: ServiceContext, payload: Payload): Promise<unknown>
	/** Frees local files after the item is acknowledged or discarded. */
	release?(context: ServiceContext, payload: Payload): Promise<void>
}

export function getItemWrite(writes: OutboxWrite[], item: OutboxItem): OutboxWrite {
	const write = writes.find(({ kind }) => kind === item.kind)
	invariant(write, `outbox item ${item.id} has the unregistered kind ${item.kind}`)
	return write
}
