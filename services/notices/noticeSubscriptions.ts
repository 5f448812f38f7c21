import { limit, orderBy, query } from "firebase/firestore"
import { noticeSchema, type NoticeScope } from "../../domain/notices/notice"
import { getNoticeReadId, noticeReadSchema, noticeReadSummarySchema } from "../../domain/notices/noticeRead"
import type { ClassScope } from "../../domain/schemas"
import { getClassCollection, getClassDocument } from "../references"
import {
	defineDocumentSubscription,
	defineListSubscription,
	type PageLimit,
} from "../subscriptions/firestoreSubscriptions"

export const noticesSubscription = defineListSubscription(
	"notices",
	noticeSchema,
	(context, { classId, limitCount }: ClassScope & PageLimit) =>
		query(getClassCollection(context, classId, "notices"), orderBy("publishedAt", "desc"), limit(limitCount)),
)

export const noticeSubscription = defineDocumentSubscription(
	"notice",
	noticeSchema,
	(context, { classId, noticeId }: NoticeScope) => getClassDocument(context, classId, "notices", noticeId),
)

/** The signed-in parent's read of one notice. */
export const noticeReadSubscription = defineDocumentSubscription(
	"noticeRead",
	noticeReadSchema,
	(context, { classId, noticeId }: NoticeScope) =>
		getClassDocument(context, classId, "noticeReads", getNoticeReadId(noticeId, context.userId)),
)

export const noticeReadSummarySubscription = defineDocumentSubscription(
	"noticeReadSummary",
	noticeReadSummarySchema,
	(context, { classId, noticeId }: NoticeScope) =>
		getClassDocument(context, classId, "noticeReadSummaries", noticeId),
)
