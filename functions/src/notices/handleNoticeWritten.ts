import { difference } from "es-toolkit"
import { onDocumentWritten } from "firebase-functions/firestore"
import { formatClassName, schoolClassSchema } from "../../../domain/classes/schoolClass"
import { parseDocument } from "../../../domain/documents"
import { getAttachmentFileIds } from "../../../domain/media/attachment"
import {
	getNoticeMediaItem,
	noticeSchema,
	type Notice,
	type NoticeScope,
} from "../../../domain/notices/notice"
import { getClassCollection, getClassRef } from "../admin"
import { deleteMatchingDocuments, findDocument } from "../documents"
import { deleteDetachedFiles, deleteItemFiles } from "../media/mediaFiles"
import { listParentIds, sendNotifications } from "../notifications/sendNotifications"

async function notifyParents(classId: string, notice: Notice): Promise<void> {
	const [schoolClass, parentIds] = await Promise.all([
		findDocument(schoolClassSchema, getClassRef(classId)),
		listParentIds(classId),
	])
	if (!schoolClass) return
	await sendNotifications(parentIds, {
		id: `notice_${notice.id}_${notice.version}`,
		classId,
		senderId: schoolClass.teacherId,
		channel: "notices",
		title: `${notice.version === 1 ? "New notice" : "Notice updated"} · ${formatClassName(schoolClass.name)}`,
		body: notice.title,
		path: `/classes/${classId}/notices/${notice.id}`,
	})
}

async function deleteNoticeData({ classId, noticeId }: NoticeScope): Promise<void> {
	await Promise.all([
		deleteMatchingDocuments(getClassCollection(classId, "noticeReads").where("noticeId", "==", noticeId)),
		getClassCollection(classId, "noticeReadSummaries").doc(noticeId).delete(),
		deleteItemFiles(getNoticeMediaItem({ classId, noticeId })),
	])
}

export const handleNoticeWritten = onDocumentWritten(
	{ document: "classes/{classId}/notices/{noticeId}", retry: true },
	async ({ data, params }) => {
		if (!data?.after.exists) return deleteNoticeData(params)
		const notice = parseDocument(noticeSchema, data.after)
		const previous = data.before.exists ? parseDocument(noticeSchema, data.before) : null
		if (notice.version !== previous?.version) await notifyParents(params.classId, notice)
		if (previous) {
			const detachedFileIds = difference(
				previous.attachments.flatMap(getAttachmentFileIds),
				notice.attachments.flatMap(getAttachmentFileIds),
			)
			await deleteDetachedFiles(getNoticeMediaItem(params), detachedFileIds)
		}
	},
)
