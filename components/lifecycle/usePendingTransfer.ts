import type { ClassTransfer } from "../../domain/lifecycle/classTransfer"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNow } from "../../hooks/useNow"
import { useSubscription, type QueryResult } from "../../hooks/useSubscription"
import { classTransferSubscription } from "../../services/lifecycle/transferSubscription"

/** The data is null when the class has no transfer code, or an expired one. */
export function usePendingTransfer(): QueryResult<ClassTransfer | null> & { isExpired: boolean } {
	const { classId } = useCurrentClass()
	const result = useSubscription(classTransferSubscription, { classId })
	const nowMs = useNow()
	const isExpired = (result.data?.expiresAt ?? Infinity) <= nowMs
	return { ...result, data: isExpired ? null : result.data, isExpired }
}
