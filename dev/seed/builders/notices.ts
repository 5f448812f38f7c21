import type { DocumentData } from "firebase-admin/firestore"
import { randomUUID } from "node:crypto"
import { toNullableDate } from "../../../domain/documents"
import type { Notice } from "../../../domain/notices/notice"
import type { NoticeDraft } from "../../../domain/notices/noticeDraft"
import { getNoticeReadId } from "../../../domain/notices/noticeRead"
import { firestore, getClassCollection } from "../../../functions/src/admin"
import {
	getNoticeDraftRef,
	getNoticeReadSummaryRef,
	getNoticeRef,
} from "../../../functions/src/notices/references"
import { writeDocuments } from "./writeDocuments"

const DEFAULT_CONTENT = {
	title: "Library day moves",
	body: "From next week, library day is Wednesday.",
	attachments: [],
}

function buildNoticeData({
	publishedAt = Date.now(),
	notifiedAt = publishedAt,
	editedAt = null,
	...fields
}: Partial<Omit<Notice, "id">>): DocumentData {
	return {
		...DEFAULT_CONTENT,
		version: 1,
		isPinned: false,
		publishedAt: new Date(publishedAt),
		notifiedAt: new Date(notifiedAt),
		editedAt: toNullableDate(editedAt),
		...fields,
	}
}

/** Writes a published notice and returns its ID. */
export async function seedNotice(
	classId: string,
	{ id = randomUUID(), ...fields }: Partial<Notice> = {},
): Promise<string> {
	await getNoticeRef(classId, id).set(buildNoticeData(fields))
	return id
}

/** Writes any number of published notices in batches. */
export async function seedNotices(classId: string, notices: Partial<Notice>[]): Promise<void> {
	await writeDocuments(
		notices.map(({ id = randomUUID(), ...fields }) => [getNoticeRef(classId, id), buildNoticeData(fields)]),
	)
}

/** Writes a draft, or a scheduled notice when `scheduledAt` is given, and returns its ID. */
export async function seedNoticeDraft(
	classId: string,
	{ id = randomUUID(), scheduledAt = null, updatedAt = Date.now(), ...fields }: Partial<NoticeDraft> = {},
): Promise<string> {
	await getNoticeDraftRef(classId, id).set({
		...DEFAULT_CONTENT,
		otherClassIds: [],
		scheduledAt: toNullableDate(scheduledAt),
		updatedAt: new Date(updatedAt),
		...fields,
	})
	return id
}

/** Writes reads of version 1 with their summary. */
export async function seedNoticeReads(classId: string, noticeId: string, readerIds: string[]): Promise<void> {
	const batch = firestore.batch().set(getNoticeReadSummaryRef(classId, noticeId), { version: 1, readerIds })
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
