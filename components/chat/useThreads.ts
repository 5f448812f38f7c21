import { useMemo } from "react"
import type { Peer } from "../../domain/calls/activeCall"
import { buildPeer } from "../../domain/chat/peer"
import type { Thread } from "../../domain/chat/thread"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"
import { deriveResult, useSubscription, type QueryResult } from "../../hooks/useSubscription"
import { parentThreadsSubscription, teacherThreadsSubscription } from "../../services/chat/chatSubscriptions"

export interface ListedThread extends Thread {
	peer: Peer
}

/** The user's threads in the class: the most recently used first, and then in roster order. */
export function useThreads(): QueryResult<ListedThread[]> {
	const { classId, isTeacher, schoolClass, membership } = useCurrentClass()
	const { userId, studentIds } = membership
	const teacherThreads = useSubscription(teacherThreadsSubscription, isTeacher ? { classId } : null)
	const parentThreads = useSubscription(parentThreadsSubscription, isTeacher ? null : { classId, studentIds })
	const threads = isTeacher ? teacherThreads : parentThreads
	const students = useStudents()

	const listedThreads = useMemo(() => {
		const allThreads = threads.data
		if (!allThreads) return undefined
		return students.data
			?.flatMap((student) =>
				allThreads
					.filter((thread) => thread.studentId === student.id)
					.map((thread) => ({ ...thread, peer: buildPeer(thread, userId, schoolClass, student.label) })),
			)
			.sort((first, second) => (second.lastMessage?.sentAt ?? 0) - (first.lastMessage?.sentAt ?? 0))
	}, [threads.data, students.data, userId, schoolClass])

	return deriveResult([threads, students], listedThreads)
}
