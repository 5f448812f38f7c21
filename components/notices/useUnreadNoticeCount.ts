import type { Membership } from "../../domain/classes/membership"
import { canMarkNoticesRead, countUnreadNotices } from "../../domain/notices/noticeRead"
import { useSubscription } from "../../hooks/useSubscription"
import {
	ownNoticeReadsSubscription,
	recentNoticesSubscription,
} from "../../services/notices/noticeSubscriptions"

/** Unread notices among the most recently announced. Undefined until loaded; 0, with no reads, for a teacher. */
export function useUnreadNoticeCount(membership: Membership): number | undefined {
	const { classId } = membership
	const isTracked = canMarkNoticesRead(membership)
	const notices = useSubscription(recentNoticesSubscription, isTracked ? { classId } : null).data
	const noticeIds = notices?.map((notice) => notice.id).sort() ?? []
	const reads = useSubscription(
		ownNoticeReadsSubscription,
		noticeIds.length > 0 ? { classId, noticeIds } : null,
	).data
	if (!isTracked || notices?.length === 0) return 0
	return notices && reads && countUnreadNotices(notices, reads)
}
