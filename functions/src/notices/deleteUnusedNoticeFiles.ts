import { compact } from "es-toolkit"
import { getAttachmentFileIds, type Attachment } from "../../../domain/media/attachment"
import { getNoticeMediaItem, noticeSchema, type NoticeScope } from "../../../domain/notices/notice"
import { noticeDraftSchema } from "../../../domain/notices/noticeDraft"
import { findDocument } from "../documents"
import { deleteDetachedFiles } from "../media/mediaFiles"
import { getNoticeDraftRef, getNoticeRef } from "./references"

/** Deletes the files of `attachments` that neither the notice nor its draft currently refers to. */
export async function deleteUnusedNoticeFiles(
	{ classId, noticeId }: NoticeScope,
	attachments: Attachment[],
): Promise<void> {
	if (attachments.length === 0) return
	// The draft is read first, so that a publication between the two reads cannot hide both documents.
	const draft = await findDocument(noticeDraftSchema, getNoticeDraftRef(classId, noticeId))
	const notice = await findDocument(noticeSchema, getNoticeRef(classId, noticeId))
	const usedFileIds = compact([draft, notice]).flatMap((item) =>
		item.attachments.flatMap(getAttachmentFileIds),
	)
	await deleteDetachedFiles(
		getNoticeMediaItem({ classId, noticeId }),
		attachments.flatMap(getAttachmentFileIds),
		usedFileIds,
	)
}
