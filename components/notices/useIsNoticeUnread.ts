import type { Notice } from "../../domain/notices/notice"
import { canMarkNoticesRead, isNoticeUnread } from "../../domain/notices/noticeRead"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSubscription } from "../../hooks/useSubscription"
import { noticeReadSubscription } from "../../services/notices/noticeSubscriptions"

/** False for the teacher, in an archived class, and until the parent's read has loaded. */
export function useIsNoticeUnread(notice: Notice): boolean {
	const { classId, membership } = useCurrentClass()
	const read = useSubscription(
		noticeReadSubscription,
		canMarkNoticesRead(membership) ? { classId, noticeId: notice.id } : null,
	).data
	return read !== undefined && isNoticeUnread(notice, read)
}
