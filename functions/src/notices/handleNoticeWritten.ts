import { onDocumentWritten } from "firebase-functions/firestore"
import { parseDocument } from "../../../domain/documents"
import { getNoticeMediaItem, noticeSchema, type NoticeScope } from "../../../domain/notices/notice"
import { getClassCollection } from "../admin"
import { deleteMatchingDocuments } from "../bulkWrites"
import { parseOptionalDocument } from "../documents"
import { deleteItemFiles } from "../media/mediaFiles"
import { listParentIds } from "../notifications/sendNotifications"
import { deleteUnusedNoticeFiles } from "./deleteUnusedNoticeFiles"
import { getNoticeDraftRef, getNoticeReadSummaryRef } from "./references"
import { sendNoticeNotifications } from "./sendNoticeNotifications"

async function deleteNoticeData({ classId, noticeId }: NoticeScope): Promise<void> {
	await Promise.all([
		deleteMatchingDocuments(getClassCollection(classId, "noticeReads").where("noticeId", "==", noticeId)),
		getNoticeReadSummaryRef(classId, noticeId).delete(),
		deleteItemFiles(getNoticeMediaItem({ classId, noticeId })),
	])
}

export const handleNoticeWritten = onDocumentWritten(
	{ document: "classes/{classId}/notices/{noticeId}", retry: true },
	async ({ data, params }) => {
		if (!data?.after.exists) return deleteNoticeData(params)
		const { classId } = params
		const notice = parseDocument(noticeSchema, data.after)
		const previous = parseOptionalDocument(noticeSchema, data.before)
		if (notice.version !== previous?.version) {
			await sendNoticeNotifications(await listParentIds(classId), {
				classId,
				notice,
				eventId: String(notice.version),
				heading: notice.version === 1 ? "New notice" : "Notice updated",
			})
		}
		if (previous) await deleteUnusedNoticeFiles(params, previous.attachments)
		else await getNoticeDraftRef(classId, notice.id).delete()
	},
)
