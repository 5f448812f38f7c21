import { deleteDoc, serverTimestamp, setDoc, updateDoc } from "firebase/firestore"
import { toFailure } from "../../domain/failures"
import { buildNewNoticeData, type NoticeContent, type NoticeScope } from "../../domain/notices/notice"
import { getNoticeReadId } from "../../domain/notices/noticeRead"
import type { ServiceContext } from "../context"
import { getClassDocument } from "../references"

interface NoticeInput extends NoticeScope {
	content: NoticeContent
}

/** `version` is the notice's current version, or the next one to notify parents and make it unread. */
export function updateNotice(
	context: ServiceContext,
	{ classId, noticeId, content, version }: NoticeInput & { version: number },
): Promise<void> {
	return updateDoc(getClassDocument(context, classId, "notices", noticeId), {
		...content,
		version,
		editedAt: serverTimestamp(),
	})
}

export async function publishNotice(
	context: ServiceContext,
	{ classId, noticeId, content }: NoticeInput,
): Promise<void> {
	const noticeRef = getClassDocument(context, classId, "notices", noticeId)
	try {
		await setDoc(noticeRef, buildNewNoticeData(content, serverTimestamp()))
	} catch (error) {
		if (toFailure(error).reason !== "permission-denied") throw error
		// publishedAt is immutable, so a retry is denied when the attempt that timed out was committed.
		await updateDoc(noticeRef, content)
	}
}

export function deleteNotice(context: ServiceContext, { classId, noticeId }: NoticeScope): Promise<void> {
	return deleteDoc(getClassDocument(context, classId, "notices", noticeId))
}

export function markNoticeRead(
	context: ServiceContext,
	{ classId, noticeId, version }: NoticeScope & { version: number },
): Promise<void> {
	const { userId } = context
	const readRef = getClassDocument(context, classId, "noticeReads", getNoticeReadId(noticeId, userId))
	return setDoc(readRef, { noticeId, userId, version, readAt: serverTimestamp() })
}
