import { deleteDoc, getDocFromServer, serverTimestamp, setDoc, updateDoc } from "firebase/firestore"
import { AppError, toFailure } from "../../domain/failures"
import {
	buildNewNoticeData,
	setNoticePinnedSchema,
	type NoticeContent,
	type NoticeScope,
} from "../../domain/notices/notice"
import {
	getNoticeReadId,
	noticeReminderResultSchema,
	sendNoticeReminderSchema,
} from "../../domain/notices/noticeRead"
import { defineOrderedCommand, defineRequest } from "../callables"
import type { ServiceContext } from "../context"
import { addDraftDeletion } from "../itemDrafts"
import { getClassDocument } from "../references"

interface NoticeInput extends NoticeScope {
	content: NoticeContent
}

export interface NoticeSubmission extends NoticeInput {
	otherClassIds: string[]
	/** Null saves a draft. */
	publishAt: Date | "now" | null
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
		const notice = await getDocFromServer(noticeRef)
		// An edit, also one that is still pending, is later than this request.
		if (!notice.get("editedAt", { serverTimestamps: "estimate" })) await updateDoc(noticeRef, content)
	}
}

async function assertUnpublished(context: ServiceContext, { classId, noticeId }: NoticeScope): Promise<void> {
	const notice = await getDocFromServer(getClassDocument(context, classId, "notices", noticeId))
	if (notice.exists()) throw new AppError("notice-already-published", `notice ${noticeId} exists`)
}

async function saveNoticeDraft(
	context: ServiceContext,
	{ classId, noticeId, content, otherClassIds, publishAt }: NoticeSubmission,
): Promise<void> {
	try {
		await setDoc(getClassDocument(context, classId, "noticeDrafts", noticeId), {
			...content,
			otherClassIds,
			scheduledAt: publishAt === "now" ? serverTimestamp() : publishAt,
			updatedAt: serverTimestamp(),
		})
	} catch (error) {
		await assertUnpublished(context, { classId, noticeId })
		throw error
	}
}

/** Publishes to one class directly. Every other case is a draft, which the server publishes when it is due. */
export function submitNotice(context: ServiceContext, submission: NoticeSubmission): Promise<void> {
	const isDirect = submission.publishAt === "now" && submission.otherClassIds.length === 0
	return isDirect ? publishNotice(context, submission) : saveNoticeDraft(context, submission)
}

/** A `nextVersion` notifies parents and makes the notice unread; null edits it silently. */
export function updateNotice(
	context: ServiceContext,
	{ classId, noticeId, content, nextVersion }: NoticeInput & { nextVersion: number | null },
): Promise<void> {
	return updateDoc(getClassDocument(context, classId, "notices", noticeId), {
		...content,
		editedAt: serverTimestamp(),
		...(nextVersion !== null && { version: nextVersion, notifiedAt: serverTimestamp() }),
	})
}

export const setNoticePinned = defineOrderedCommand("setNoticePinned", setNoticePinnedSchema)

export const deleteNotice = addDraftDeletion(
	(context, { classId, noticeId }: NoticeScope) =>
		deleteDoc(getClassDocument(context, classId, "notices", noticeId)),
	({ noticeId }) => noticeId,
)

/** Rejects when the scheduled time came first, so that the teacher does not believe the notice was stopped. */
export const deleteNoticeDraft = addDraftDeletion(
	async (context, scope: NoticeScope) => {
		await deleteDoc(getClassDocument(context, scope.classId, "noticeDrafts", scope.noticeId))
		await assertUnpublished(context, scope)
	},
	({ noticeId }) => noticeId,
)

export function markNoticeRead(
	context: ServiceContext,
	{ classId, noticeId, version }: NoticeScope & { version: number },
): Promise<void> {
	const { userId } = context
	const readRef = getClassDocument(context, classId, "noticeReads", getNoticeReadId(noticeId, userId))
	return setDoc(readRef, { noticeId, userId, version, readAt: serverTimestamp() })
}

export const sendNoticeReminder = defineRequest(
	"sendNoticeReminder",
	sendNoticeReminderSchema,
	noticeReminderResultSchema,
)
