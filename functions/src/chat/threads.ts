import type { DocumentReference } from "firebase-admin/firestore"
import { canAccessThread, threadSchema, type Thread, type ThreadScope } from "../../../domain/chat/thread"
import { AppError } from "../../../domain/failures"
import { getClassCollection } from "../admin"
import { assertClassMember } from "../authorization"
import { findDocument } from "../documents"

export function getThreadRef({ classId, threadId }: ThreadScope): DocumentReference {
	return getClassCollection(classId, "threads").doc(threadId)
}

/** Asserts that the user may write in the thread. */
export async function assertThreadParticipant(userId: string, scope: ThreadScope): Promise<Thread> {
	const [membership, thread] = await Promise.all([
		assertClassMember(userId, scope.classId),
		findDocument(threadSchema, getThreadRef(scope)),
	])
	if (!thread || !canAccessThread(thread, membership))
		throw new AppError("permission-denied", `user ${userId} is not a participant of thread ${scope.threadId}`)
	return thread
}
