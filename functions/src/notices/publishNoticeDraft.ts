import { isEqual, uniq, without } from "es-toolkit"
import { FieldValue } from "firebase-admin/firestore"
import { formatClassName, schoolClassSchema, type SchoolClass } from "../../../domain/classes/schoolClass"
import { parseDocument } from "../../../domain/documents"
import { AppError } from "../../../domain/failures"
import type { Attachment } from "../../../domain/media/attachment"
import { buildNewNoticeData, getNoticeMediaItem, type NoticeScope } from "../../../domain/notices/notice"
import { noticeDraftSchema, type NoticeDraft } from "../../../domain/notices/noticeDraft"
import { firestore, getClassRef, getOwningClassId } from "../admin"
import { findDocument } from "../documents"
import { copyAttachment } from "../media/fileContent"
import { sendNotifications } from "../notifications/sendNotifications"
import { processJobItems } from "../scheduledJob"
import { getNoticeDraftRef, getNoticeRef } from "./references"

interface NoticeTarget {
	classId: string
	attachments: Attachment[]
}

/** Copies the files to each other class that is unarchived, has the same teacher and lacks the notice. */
async function prepareOtherTargets(source: SchoolClass, draft: NoticeDraft): Promise<NoticeTarget[]> {
	const sourceItem = getNoticeMediaItem({ classId: source.id, noticeId: draft.id })
	const targets: NoticeTarget[] = []
	for (const classId of without(uniq(draft.otherClassIds), source.id)) {
		const schoolClass = await findDocument(schoolClassSchema, getClassRef(classId))
		if (schoolClass?.teacherId !== source.teacherId || schoolClass.archived) continue
		if ((await getNoticeRef(classId, draft.id).get()).exists) continue
		const attachments: Attachment[] = []
		for (const attachment of draft.attachments) {
			attachments.push(await copyAttachment(attachment, sourceItem, { ...sourceItem, classId }))
		}
		targets.push({ classId, attachments })
	}
	return targets
}

/** Atomically replaces the draft with its notices, unless it was edited, deleted or published meanwhile. */
function commitNotices(classId: string, draft: NoticeDraft, otherTargets: NoticeTarget[]): Promise<void> {
	const draftRef = getNoticeDraftRef(classId, draft.id)
	return firestore.runTransaction(async (transaction) => {
		const [currentDraft, notice] = await transaction.getAll(draftRef, getNoticeRef(classId, draft.id))
		if (!currentDraft?.exists || !isEqual(parseDocument(noticeDraftSchema, currentDraft), draft)) return
		transaction.delete(draftRef)
		if (notice?.exists) return
		for (const target of [{ classId, attachments: draft.attachments }, ...otherTargets]) {
			transaction.create(
				getNoticeRef(target.classId, draft.id),
				buildNewNoticeData({ ...draft, attachments: target.attachments }, FieldValue.serverTimestamp()),
			)
		}
	})
}

async function cancelSchedule(
	{ id: classId, name, teacherId }: SchoolClass,
	draft: NoticeDraft,
): Promise<void> {
	// Sent first, because a retry skips a draft that has no schedule.
	await sendNotifications([teacherId], {
		id: `noticeUnsent_${draft.id}_${draft.updatedAt}`,
		classId,
		senderId: teacherId,
		channel: "notices",
		title: `Notice not published · ${formatClassName(name)}`,
		body: `“${draft.title}” is back in your drafts.`,
		path: `/classes/${classId}/notice-drafts`,
	})
	await getNoticeDraftRef(classId, draft.id).update({ scheduledAt: null })
}

/** Publishes a draft that is due at `nowMs`. One that no retry could publish becomes a plain draft again. */
export async function publishNoticeDraft({ classId, noticeId }: NoticeScope, nowMs: number): Promise<void> {
	const [schoolClass, draft] = await Promise.all([
		findDocument(schoolClassSchema, getClassRef(classId)),
		findDocument(noticeDraftSchema, getNoticeDraftRef(classId, noticeId)),
	])
	if (!schoolClass || !draft || draft.scheduledAt === null || draft.scheduledAt > nowMs) return
	if (schoolClass.archived) return cancelSchedule(schoolClass, draft)
	try {
		await commitNotices(classId, draft, await prepareOtherTargets(schoolClass, draft))
	} catch (error) {
		if (!(error instanceof AppError)) throw error
		await cancelSchedule(schoolClass, draft)
	}
}

/** A draft that fails does not delay the others, and is retried by the next run. */
export async function publishDueNotices(nowMs: number): Promise<void> {
	const dueDrafts = await firestore
		.collectionGroup("noticeDrafts")
		.where("scheduledAt", "<=", new Date(nowMs))
		.select()
		.get()
	await processJobItems("due drafts", dueDrafts.docs, ({ id, ref }) =>
		publishNoticeDraft({ classId: getOwningClassId(ref), noticeId: id }, nowMs),
	)
}
