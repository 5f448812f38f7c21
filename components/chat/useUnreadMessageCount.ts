import { sumBy } from "es-toolkit/math/sumBy"
import { getUnreadCount } from "../../domain/chat/thread"
import type { Membership } from "../../domain/classes/membership"
import { useSubscription } from "../../hooks/useSubscription"
import {
	parentThreadsSubscription,
	teacherUnreadThreadsSubscription,
} from "../../services/chat/chatSubscriptions"

/** Unread messages and missed calls in one class. Undefined until loaded. */
export function useUnreadMessageCount({ classId, userId, role, studentIds }: Membership): number | undefined {
	const teacherThreads = useSubscription(
		teacherUnreadThreadsSubscription,
		role === "teacher" ? { classId } : null,
	)
	const parentThreads = useSubscription(
		parentThreadsSubscription,
		role === "parent" ? { classId, studentIds } : null,
	)
	const threads = teacherThreads.data ?? parentThreads.data
	return threads && sumBy(threads, (thread) => getUnreadCount(thread, userId))
}
