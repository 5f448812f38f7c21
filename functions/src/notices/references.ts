import type { DocumentReference } from "firebase-admin/firestore"
import { getClassCollection } from "../admin"

export function getNoticeRef(classId: string, noticeId: string): DocumentReference {
	return getClassCollection(classId, "notices").doc(noticeId)
}

export function getNoticeDraftRef(classId: string, noticeId: string): DocumentReference {
	return getClassCollection(classId, "noticeDrafts").doc(noticeId)
}

export function getNoticeReadSummaryRef(classId: string, noticeId: string): DocumentReference {
	return getClassCollection(classId, "noticeReadSummaries").doc(noticeId)
}
