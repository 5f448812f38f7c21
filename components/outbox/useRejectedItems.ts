import { shallowEqual } from "react-redux"
import type { OutboxItem } from "../../domain/outbox/outboxItem"
import { useAppSelector } from "../../hooks/useStore"
import { getItemWrite, type OutboxContent } from "../../services/outbox/outboxWrite"
import { outboxWrites } from "../../services/outbox/outboxWrites"
import { selectOutboxItems } from "../../store/outboxSlice"

export interface RejectedItem extends OutboxItem, OutboxContent {
	noun: string
}

/** The user's work that the server rejected, in any class, oldest first. */
export function useRejectedItems(): RejectedItem[] {
	const items = useAppSelector(
		(state) => selectOutboxItems(state).filter(({ status }) => status === "failed"),
		shallowEqual,
	)
	return items.flatMap((item) => {
		const write = getItemWrite(outboxWrites, item)
		if (write.noun === null) return []
		return { ...item, ...write.getContent?.(write.schema.parse(item.payload)), noun: write.noun }
	})
}
