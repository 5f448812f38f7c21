import { union } from "es-toolkit"
import { onDocumentWritten } from "firebase-functions/firestore"
import { parseDocument } from "../../../domain/documents"
import { noticeSchema } from "../../../domain/notices/notice"
import { getReaderIds, noticeReadSchema, noticeReadSummarySchema } from "../../../domain/notices/noticeRead"
import { firestore, getClassCollection } from "../admin"

/** Adds the reader to the teacher's summary, unless the read or the notice has since been deleted or superseded. */
export const handleNoticeReadWritten = onDocumentWritten(
	{ document: "classes/{classId}/noticeReads/{readId}", retry: true },
	async ({ data, params: { classId } }) => {
		if (!data?.after.exists) return
		const { noticeId, userId, version } = parseDocument(noticeReadSchema, data.after)
		const noticeRef = getClassCollection(classId, "notices").doc(noticeId)
		const summaryRef = getClassCollection(classId, "noticeReadSummaries").doc(noticeId)
		await firestore.runTransaction(async (transaction) => {
			const [readSnapshot, noticeSnapshot, summarySnapshot] = await transaction.getAll(
				data.after.ref,
				noticeRef,
				summaryRef,
			)
			if (!readSnapshot?.exists) return
			const notice = noticeSnapshot?.exists ? parseDocument(noticeSchema, noticeSnapshot) : null
			if (notice?.version !== version) return
			const summary = summarySnapshot?.exists ? parseDocument(noticeReadSummarySchema, summarySnapshot) : null
			transaction.set(
				summaryRef,
				{ version, readerIds: union(getReaderIds(notice, summary), [userId]) },
				{ merge: true },
			)
		})
	},
)
