import type { DocumentReference } from "firebase-admin/firestore"
import { hash } from "node:crypto"
import { canAccessThread, threadSchema, type Thread, type ThreadScope } from "../../../domain/chat/thread"
import { AppError } from "../../../domain/failures"
import { getClassCollection } from "../admin"
import { assertClassMember } from "../authorization"
import { findDocument } from "../documents"

/** The Firestore SDK compares paths by character, so a longer ID slows every query of a thread's messages. */
const THREAD_ID_LENGTH = 16

/** A new thread's ID. It depends on the teacher, so that a class's next teacher starts with empty threads. */
export function getThreadId(teacherId: string, parentLinkId: string): string {
	return hash("sha256", `${teacherId}_${parentLinkId}`).slice(0, THREAD_ID_LENGTH)
}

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
