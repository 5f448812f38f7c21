import { partition } from "es-toolkit/array/partition"
import { uniq } from "es-toolkit/array/uniq"
import { z } from "zod"
import type { Membership } from "../classes/membership"
import type { ParentLink } from "../roster/parentLink"
import type { Student } from "../roster/student"
import { idSchema, instantSchema } from "../schemas"
import { noticeScopeSchema, type Notice } from "./notice"

export const noticeReadSchema = z.object({
	noticeId: idSchema,
	userId: idSchema,
	version: z.int(),
	readAt: instantSchema,
})
type NoticeRead = z.infer<typeof noticeReadSchema>

/** Created by the first read or the first reminder, each of which writes only its own fields. */
export const noticeReadSummarySchema = z.object({
	version: z.int().default(0),
	readerIds: z.array(idSchema).default([]),
	remindedAt: instantSchema.nullable().default(null),
})
type NoticeReadSummary = z.infer<typeof noticeReadSummarySchema>

/** `reminderId` is the idempotency key. */
export const sendNoticeReminderSchema = noticeScopeSchema.extend({ reminderId: z.uuid() })
export const noticeReminderResultSchema = z.object({ recipientCount: z.int() })

export function getNoticeReadId(noticeId: string, userId: string): string {
	return `${noticeId}_${userId}`
}

export function canMarkNoticesRead({ role, isClassArchived }: Membership): boolean {
	return role === "parent" && !isClassArchived
}

export function isNoticeUnread(notice: Notice, read: NoticeRead | null): boolean {
	return read === null || read.version < notice.version
}

export function countUnreadNotices(notices: Notice[], reads: NoticeRead[]): number {
	return notices.filter((notice) =>
		isNoticeUnread(notice, reads.find((read) => read.noticeId === notice.id) ?? null),
	).length
}

/** IDs of the parents who have read the notice's current version. */
export function getReaderIds(notice: Notice, summary: NoticeReadSummary | null): string[] {
	return summary?.version === notice.version ? summary.readerIds : []
}

/** A student counts as read when a currently linked parent is in `readerIds`. */
export function splitStudentsByRead<Item extends Student>(
	students: Item[],
	parentLinks: ParentLink[],
	readerIds: string[],
): { readStudents: Item[]; unreadStudents: Item[] } {
	const readStudentIds = new Set(
		parentLinks.filter((link) => readerIds.includes(link.parentId)).map((link) => link.studentId),
	)
	const [readStudents, unreadStudents] = partition(students, (student) => readStudentIds.has(student.id))
	return { readStudents, unreadStudents }
}

/**
 * Parents who have not read, of students for whom no confirmed parent has. An unconfirmed account may be a
 * stranger's, so its read does not stop the reminder to the student's other parents.
 */
export function findReminderRecipientIds(
	students: Student[],
	parentLinks: ParentLink[],
	readerIds: string[],
): string[] {
	const confirmedLinks = parentLinks.filter((link) => link.status === "confirmed")
	const { unreadStudents } = splitStudentsByRead(students, confirmedLinks, readerIds)
	const parentIds = parentLinks
		.filter((link) => unreadStudents.some((student) => student.id === link.studentId))
		.map((link) => link.parentId)
	return uniq(parentIds).filter((parentId) => !readerIds.includes(parentId))
}
