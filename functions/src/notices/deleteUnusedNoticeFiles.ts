import { compact, difference } from "es-toolkit"
import { getAttachmentFileIds, type Attachment } from "../../../domain/media/attachment"
import { getNoticeMediaItem, noticeSchema, type NoticeScope } from "../../../domain/notices/notice"
import { noticeDraftSchema } from "../../../domain/notices/noticeDraft"
import { getClassCollection } from "../admin"
import { findDocument } from "../documents"
import { deleteDetachedFiles } from "../media/mediaFiles"

/** Deletes the files of `attachments` that neither the notice nor its draft currently refers to. */
export async function deleteUnusedNoticeFiles(
	{ classId, noticeId }: NoticeScope,
	attachments: Attachment[],
): Promise<void> {
	if (attachments.length === 0) return
	// The draft is read first, so that a publication between the two reads cannot hide both documents.
	const draft = await findDocument(
		noticeDraftSchema,
		getClassCollection(classId, "noticeDrafts").doc(noticeId),
	)
	const notice = await findDocument(noticeSchema, getClassCollection(classId, "notices").doc(noticeId))
	const usedFileIds = compact([draft, notice]).flatMap((item) =>
		item.attachments.flatMap(getAttachmentFileIds),
	)
	const unusedFileIds = difference(attachments.flatMap(getAttachmentFileIds), usedFileIds)
	await deleteDetachedFiles(getNoticeMediaItem({ classId, noticeId }), unusedFileIds)
}
