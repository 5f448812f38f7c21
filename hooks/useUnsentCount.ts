import { selectOutboxItems } from "../store/outboxSlice"
import { useAppSelector } from "./useStore"

/** The number of outbox items that exist only on this device: queued or failed. */
export function useUnsentCount(): number {
	return useAppSelector((state) => selectOutboxItems(state).filter((item) => item.status !== "sent").length)
}
