import { union } from "es-toolkit"
import { onDocumentWritten } from "firebase-functions/firestore"
import { parseDocument } from "../../../domain/documents"
import { noticeSchema } from "../../../domain/notices/notice"
import { getReaderIds, noticeReadSchema, noticeReadSummarySchema } from "../../../domain/notices/noticeRead"
import { firestore } from "../admin"
import { parseOptionalDocument } from "../documents"
import { getNoticeReadSummaryRef, getNoticeRef } from "./references"

/** Adds the reader to the teacher's summary, unless the read or the notice has since been deleted or superseded. */
export const handleNoticeReadWritten = onDocumentWritten(
	{ document: "classes/{classId}/noticeReads/{readId}", retry: true },
	async ({ data, params: { classId } }) => {
		if (!data?.after.exists) return
		const { noticeId, userId, version } = parseDocument(noticeReadSchema, data.after)
		const noticeRef = getNoticeRef(classId, noticeId)
		const summaryRef = getNoticeReadSummaryRef(classId, noticeId)
		await firestore.runTransaction(async (transaction) => {
			const [readSnapshot, noticeSnapshot, summarySnapshot] = await transaction.getAll(
				data.after.ref,
				noticeRef,
				summaryRef,
			)
			if (!readSnapshot?.exists) return
			const notice = parseOptionalDocument(noticeSchema, noticeSnapshot)
			if (notice?.version !== version) return
			const summary = parseOptionalDocument(noticeReadSummarySchema, summarySnapshot)
			transaction.set(
				summaryRef,
				{ version, readerIds: union(getReaderIds(notice, summary), [userId]) },
				{ merge: true },
			)
		})
	},
)
