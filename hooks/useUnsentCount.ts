import { classScopeSchema } from "../domain/schemas"
import { selectOutboxItems } from "../store/outboxSlice"
import { useAppSelector } from "./useStore"

/** The number of outbox items that exist only on this device, queued or failed, in one class or in all. */
export function useUnsentCount(classId?: string): number {
	return useAppSelector(
		(state) =>
			selectOutboxItems(state)
				.filter(({ status }) => status !== "sent")
				.filter(({ payload }) => !classId || classScopeSchema.parse(payload).classId === classId).length,
	)
}
