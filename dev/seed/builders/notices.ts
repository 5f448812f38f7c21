import { randomUUID } from "node:crypto"
import type { Notice } from "../../../domain/notices/notice"
import { getNoticeReadId } from "../../../domain/notices/noticeRead"
import { firestore, getClassCollection } from "../../../functions/src/admin"

/** Writes a published notice and returns its ID. */
export async function seedNotice(
	classId: string,
	{ id = randomUUID(), publishedAt = Date.now(), editedAt = null, ...fields }: Partial<Notice> = {},
): Promise<string> {
	await getClassCollection(classId, "notices")
		.doc(id)
		.set({
			title: "Library day moves",
			body: "From next week, library day is Wednesday.",
			attachments: [],
			version: 1,
			publishedAt: new Date(publishedAt),
			editedAt: editedAt === null ? null : new Date(editedAt),
			...fields,
		})
	return id
}

/** Writes reads of version 1 with their summary. */
export async function seedNoticeReads(classId: string, noticeId: string, readerIds: string[]): Promise<void> {
	const batch = firestore
		.batch()
		.set(getClassCollection(classId, "noticeReadSummaries").doc(noticeId), { version: 1, readerIds })
	for (const userId of readerIds) {
		batch.set(getClassCollection(classId, "noticeReads").doc(getNoticeReadId(noticeId, userId)), {
			noticeId,
			userId,
			version: 1,
			readAt: new Date(),
		})
	}
	await batch.commit()
}
