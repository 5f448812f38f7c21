import { collection, limit, orderBy, query, where, type CollectionReference } from "firebase/firestore"
import { callLogSchema } from "../../domain/calls/callLog"
import { messageSchema, readCursorSchema } from "../../domain/chat/message"
import { threadSchema, type ThreadScope } from "../../domain/chat/thread"
import type { ClassScope } from "../../domain/schemas"
import type { ServiceContext } from "../context"
import { getClassCollection, getClassDocument } from "../references"
import { defineListSubscription, type PageLimit } from "../subscriptions/firestoreSubscriptions"

export function getThreadCollection(
	context: ServiceContext,
	{ classId, threadId }: ThreadScope,
	name: string,
): CollectionReference {
	return collection(getClassDocument(context, classId, "threads", threadId), name)
}

export const teacherThreadsSubscription = defineListSubscription(
	"teacherThreads",
	threadSchema,
	(context, { classId }: ClassScope) =>
		query(
			getClassCollection(context, classId, "threads"),
			where("teacherId", "==", context.userId),
			where("isActive", "==", true),
		),
)

/** Backs the badges, which are on screens that need no other thread. */
export const teacherUnreadThreadsSubscription = defineListSubscription(
	"teacherUnreadThreads",
	threadSchema,
	(context, { classId }: ClassScope) =>
		query(
			getClassCollection(context, classId, "threads"),
			where("teacherId", "==", context.userId),
			where("isActive", "==", true),
			where("teacherUnreadCount", ">", 0),
		),
)

/** `studentIds` comes from the membership and must not be empty. */
export const parentThreadsSubscription = defineListSubscription(
	"parentThreads",
	threadSchema,
	(context, { classId, studentIds }: ClassScope & { studentIds: string[] }) =>
		query(
			getClassCollection(context, classId, "threads"),
			where("parentId", "==", context.userId),
			where("isActive", "==", true),
			where("studentId", "in", studentIds),
		),
)

export const messagesSubscription = defineListSubscription(
	"messages",
	messageSchema,
	(context, { limitCount, ...scope }: ThreadScope & PageLimit) =>
		query(getThreadCollection(context, scope, "messages"), orderBy("sentAt", "desc"), limit(limitCount)),
)

export const callLogsSubscription = defineListSubscription(
	"callLogs",
	callLogSchema,
	(context, { limitCount, ...scope }: ThreadScope & PageLimit) =>
		query(getThreadCollection(context, scope, "callLogs"), orderBy("startedAt", "desc"), limit(limitCount)),
)

export const readCursorsSubscription = defineListSubscription(
	"readCursors",
	readCursorSchema,
	(context, scope: ThreadScope) => getThreadCollection(context, scope, "readCursors"),
)
