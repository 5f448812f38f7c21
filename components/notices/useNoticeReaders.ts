import type { Notice } from "../../domain/notices/notice"
import { findReminderRecipientIds, getReaderIds, splitStudentsByRead } from "../../domain/notices/noticeRead"
import type { ParentLink } from "../../domain/roster/parentLink"
import type { LabeledStudent } from "../../domain/roster/student"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useParentLinks, useStudents } from "../../hooks/useStudents"
import { deriveResult, useSubscription, type QueryResult } from "../../hooks/useSubscription"
import { noticeReadSummarySubscription } from "../../services/notices/noticeSubscriptions"

interface NoticeReaders {
	readStudents: LabeledStudent[]
	unreadStudents: LabeledStudent[]
	readerIds: string[]
	parentLinks: ParentLink[]
	reminderRecipientIds: string[]
	remindedAt: number | null
}

/** For the teacher: which students' families have read the notice's current version. */
export function useNoticeReaders(notice: Notice): QueryResult<NoticeReaders> {
	const { classId } = useCurrentClass()
	const students = useStudents()
	const links = useParentLinks()
	const summary = useSubscription(noticeReadSummarySubscription, { classId, noticeId: notice.id })
	const sources = [students, links, summary]
	if (!students.data || !links.data || summary.data === undefined)
		return deriveResult<NoticeReaders>(sources, undefined)

	const readerIds = getReaderIds(notice, summary.data)
	return deriveResult(sources, {
		...splitStudentsByRead(students.data, links.data, readerIds),
		readerIds,
		parentLinks: links.data,
		reminderRecipientIds: findReminderRecipientIds(students.data, links.data, readerIds),
		remindedAt: summary.data?.remindedAt ?? null,
	})
}
