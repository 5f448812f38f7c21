import type { ClassInvite } from "../../domain/classes/inviteCode"
import { useNow } from "../../hooks/useNow"
import { useSubscription, type QueryResult } from "../../hooks/useSubscription"
import { classInviteSubscription } from "../../services/classes/classSubscriptions"

/** For the teacher. A class without a code counts as expired, since the remedy is the same. */
export function useClassInvite(classId: string): QueryResult<ClassInvite | null> & { isExpired: boolean } {
	const result = useSubscription(classInviteSubscription, { classId })
	const nowMs = useNow()
	return { ...result, isExpired: result.data !== undefined && (result.data?.expiresAt ?? 0) <= nowMs }
}
