import type { OutboxItem } from "../../domain/outbox/outboxItem"
import {
	selectLatestComments,
	type TermComment,
	type TermCommentInput,
} from "../../domain/reports/termComment"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { usePendingWrites } from "../../hooks/usePendingWrites"
import { useSubscription, type QueryResult } from "../../hooks/useSubscription"
import { termCommentWrite } from "../../services/reports/outboxWrites"
import { termCommentsSubscription } from "../../services/reports/termCommentSubscriptions"

interface TermComments extends QueryResult<TermComment[]> {
	outboxItems: OutboxItem<TermCommentInput>[]
	findComment: (studentId: string) => TermComment | undefined
	/** The non-empty comments of `students`. */
	listWrittenComments: (students: { id: string }[]) => TermComment[]
}

/** The class's comments, with the edits that are still in the outbox. Reads nothing for a parent. */
export function useTermComments(): TermComments {
	const { classId, isTeacher } = useCurrentClass()
	const stored = useSubscription(termCommentsSubscription, isTeacher ? { classId } : null)
	const outboxItems = usePendingWrites(termCommentWrite, classId, [])
	const data =
		stored.data && selectLatestComments([...stored.data, ...outboxItems.map((item) => item.payload)])
	const findComment = (studentId: string): TermComment | undefined =>
		data?.find((comment) => comment.studentId === studentId)
	return {
		...stored,
		data,
		outboxItems,
		findComment,
		listWrittenComments: (students) =>
			students.flatMap(({ id }) => findComment(id) ?? []).filter(({ text }) => text !== ""),
	}
}
