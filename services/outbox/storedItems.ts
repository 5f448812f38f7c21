import { getUserKey, readStoredValues } from "../../adapters/storedValues"
import { outboxItemSchema, type OutboxItem } from "../../domain/outbox/outboxItem"
import type { ServiceContext } from "../context"
import type { OutboxWrite } from "./outboxWrite"

export function getItemKey({ userId }: ServiceContext, id: string): string {
	return getUserKey(userId, `outbox/${id}`)
}

/** Skips an entry that none of `writes` can parse, so that it blocks neither the queue nor a screen. */
export function readStoredItems(context: ServiceContext, writes: OutboxWrite[]): Promise<OutboxItem[]> {
	const schema = outboxItemSchema.refine(({ kind, payload }) =>
		writes.some((write) => write.kind === kind && write.schema.safeParse(payload).success),
	)
	return readStoredValues(context.storage, getItemKey(context, ""), schema)
}
