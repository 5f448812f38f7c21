import { useAppSelector } from "../../hooks/useStore"
import { selectOutboxItems } from "../../store/outboxSlice"

/** The number of outbox items that exist only on this device: queued or failed. */
export function useUnsentCount(): number {
	return useAppSelector((state) => selectOutboxItems(state).filter((item) => item.status !== "sent").length)
}
