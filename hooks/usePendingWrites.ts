import { useEffect, useMemo } from "react"
import { shallowEqual } from "react-redux"
import type { OutboxItem } from "../domain/outbox/outboxItem"
import type { ClassScope } from "../domain/schemas"
import type { OutboxWrite } from "../services/outbox/outboxWrite"
import { removeOutboxItems, selectOutboxItems } from "../store/outboxSlice"
import { useStableValue } from "./useStableValue"
import { useAppDispatch, useAppSelector } from "./useStore"

/**
 * The class's outbox items of one kind, oldest first, that are not in `deliveredIds`, the IDs that the
 * screen's listener already shows. An acknowledged item stays until it is delivered, so nothing flickers.
 */
export function usePendingWrites<Payload extends ClassScope>(
	write: OutboxWrite<Payload>,
	classId: string,
	deliveredIds: string[],
): OutboxItem<Payload>[] {
	const dispatch = useAppDispatch()
	const items = useAppSelector(
		(state) => selectOutboxItems(state).filter((item) => item.kind === write.kind),
		shallowEqual,
	)
	const stableDeliveredIds = useStableValue(deliveredIds)

	useEffect(() => {
		const finishedIds = items
			.filter((item) => item.status === "sent" && stableDeliveredIds.includes(item.id))
			.map((item) => item.id)
		if (finishedIds.length > 0) dispatch(removeOutboxItems(finishedIds))
	}, [dispatch, items, stableDeliveredIds])

	return useMemo(
		() =>
			items
				.filter((item) => !stableDeliveredIds.includes(item.id))
				.map((item) => ({ ...item, payload: write.schema.parse(item.payload) }))
				.filter((item) => item.payload.classId === classId),
		[items, stableDeliveredIds, write, classId],
	)
}
