import type { z } from "zod"
import type { ProgressHandler } from "../../adapters/mediaStore"
import type { ClassScope } from "../../domain/schemas"
import type { ServiceContext } from "../context"

/** One kind of write that works offline. */
export interface OutboxWrite<Payload extends ClassScope = ClassScope> {
	/** Stored with each item, so it must not change between releases. */
	kind: string
	/** Items are sent in order within a partition. A long upload in one partition does not delay another. */
	partition: string
	/** How many items of the partition are sent at once, in any order. The default is 1. */
	concurrency?: number
	schema: z.ZodType<Payload>
	/** Sends files before `send`, without the request timeout. Must be resumable. */
	upload?(context: ServiceContext, payload: Payload, onProgress: ProgressHandler): Promise<void>
	/** Must apply once however often it is called. */
	send(context: ServiceContext, payload: Payload): Promise<unknown>
	/** Frees local files after the item is acknowledged or discarded. */
	release?(context: ServiceContext, payload: Payload): Promise<void>
}
