import type { Notice } from "../../domain/notices/notice"
import { isNoticeUnread } from "../../domain/notices/noticeRead"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSubscription } from "../../hooks/useSubscription"
import { noticeReadSubscription } from "../../services/notices/noticeSubscriptions"

/** False for the teacher, in an archived class, and until the parent's read has loaded. */
export function useIsNoticeUnread(notice: Notice): boolean {
	const { classId, isTeacher, membership } = useCurrentClass()
	const isTracked = !isTeacher && !membership.isClassArchived
	const read = useSubscription(
		noticeReadSubscription,
		isTracked ? { classId, noticeId: notice.id } : null,
	).data
	return read !== undefined && isNoticeUnread(notice, read)
}
