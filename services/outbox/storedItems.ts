import { compact } from "es-toolkit"
import { findStoredKeys, getUserKey, readStoredValue } from "../../adapters/storedValues"
import { outboxItemSchema, type OutboxItem } from "../../domain/outbox/outboxItem"
import type { ServiceContext } from "../context"
import type { OutboxWrite } from "./outboxWrite"

export function getItemKey({ userId }: ServiceContext, id: string): string {
	return getUserKey(userId, `outbox/${id}`)
}

/** Skips an entry that none of `writes` can parse, so that it blocks neither the queue nor a screen. */
export async function readStoredItems(context: ServiceContext, writes: OutboxWrite[]): Promise<OutboxItem[]> {
	const schema = outboxItemSchema.refine(({ kind, payload }) =>
		writes.some((write) => write.kind === kind && write.schema.safeParse(payload).success),
	)
	const keys = await findStoredKeys(context.storage, getItemKey(context, ""))
	return compact(await Promise.all(keys.map((key) => readStoredValue(context.storage, key, schema))))
}
