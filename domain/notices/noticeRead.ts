import { partition } from "es-toolkit"
import { z } from "zod"
import type { ParentLink } from "../roster/parentLink"
import type { Student } from "../roster/student"
import { idSchema, instantSchema } from "../schemas"
import type { Notice } from "./notice"

export const noticeReadSchema = z.object({
	noticeId: idSchema,
	userId: idSchema,
	version: z.int(),
	readAt: instantSchema,
})
export type NoticeRead = z.infer<typeof noticeReadSchema>

export const noticeReadSummarySchema = z.object({ version: z.int(), readerIds: z.array(idSchema) })
export type NoticeReadSummary = z.infer<typeof noticeReadSummarySchema>

export function getNoticeReadId(noticeId: string, userId: string): string {
	return `${noticeId}_${userId}`
}

export function isNoticeUnread(notice: Notice, read: NoticeRead | null): boolean {
	return read === null || read.version < notice.version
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
