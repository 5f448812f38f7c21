import { limit, orderBy, query, where } from "firebase/firestore"
import { getAttachmentFileIds } from "../../domain/media/attachment"
import { noticeSchema, type NoticeScope } from "../../domain/notices/notice"
import { noticeDraftSchema } from "../../domain/notices/noticeDraft"
import { getNoticeReadId, noticeReadSchema, noticeReadSummarySchema } from "../../domain/notices/noticeRead"
import type { ClassScope } from "../../domain/schemas"
import { getClassCollection, getClassDocument } from "../references"
import {
	defineDocumentSubscription,
	defineListSubscription,
	type PageLimit,
} from "../subscriptions/firestoreSubscriptions"

/** Limits an unread badge to twice this many document reads. */
const RECENT_NOTICE_COUNT = 10

export const noticesSubscription = defineListSubscription(
	"notices",
	noticeSchema,
	(context, { classId, limitCount }: ClassScope & PageLimit) =>
		query(getClassCollection(context, classId, "notices"), orderBy("publishedAt", "desc"), limit(limitCount)),
	{ getFileIds: (notices) => notices.flatMap((notice) => notice.attachments.flatMap(getAttachmentFileIds)) },
)

export const pinnedNoticesSubscription = defineListSubscription(
	"pinnedNotices",
	noticeSchema,
	(context, { classId }: ClassScope) =>
		query(getClassCollection(context, classId, "notices"), where("isPinned", "==", true)),
)

/** The notices most recently published, or edited with a notification. */
export const recentNoticesSubscription = defineListSubscription(
	"recentNotices",
	noticeSchema,
	(context, { classId }: ClassScope) =>
		query(
			getClassCollection(context, classId, "notices"),
			orderBy("notifiedAt", "desc"),
			limit(RECENT_NOTICE_COUNT),
		),
)

export const noticeSubscription = defineDocumentSubscription(
	"notice",
	noticeSchema,
	(context, { classId, noticeId }: NoticeScope) => getClassDocument(context, classId, "notices", noticeId),
)

export const noticeDraftsSubscription = defineListSubscription(
	"noticeDrafts",
	noticeDraftSchema,
	(context, { classId, limitCount }: ClassScope & PageLimit) =>
		query(
			getClassCollection(context, classId, "noticeDrafts"),
			orderBy("updatedAt", "desc"),
			limit(limitCount),
		),
)

export const noticeDraftSubscription = defineDocumentSubscription(
	"noticeDraft",
	noticeDraftSchema,
	(context, { classId, noticeId }: NoticeScope) =>
		getClassDocument(context, classId, "noticeDrafts", noticeId),
)

/** The signed-in parent's read of one notice. */
export const noticeReadSubscription = defineDocumentSubscription(
	"noticeRead",
	noticeReadSchema,
	(context, { classId, noticeId }: NoticeScope) =>
		getClassDocument(context, classId, "noticeReads", getNoticeReadId(noticeId, context.userId)),
)

/** `noticeIds` must hold 1 to 30 IDs. */
export const ownNoticeReadsSubscription = defineListSubscription(
	"ownNoticeReads",
	noticeReadSchema,
	(context, { classId, noticeIds }: ClassScope & { noticeIds: string[] }) =>
		query(
			getClassCollection(context, classId, "noticeReads"),
			where("userId", "==", context.userId),
			where("noticeId", "in", noticeIds),
		),
)

export const noticeReadSummarySubscription = defineDocumentSubscription(
	"noticeReadSummary",
	noticeReadSummarySchema,
	(context, { classId, noticeId }: NoticeScope) =>
		getClassDocument(context, classId, "noticeReadSummaries", noticeId),
)
