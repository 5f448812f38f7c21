import { getNextEditTime, type TermComment } from "../../domain/reports/termComment"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { saveTermComments } from "../../services/reports/termComments"

interface CommentSharing {
	isPending: boolean
	/** Saves the comments' text too, so that parents get exactly what the teacher sees. */
	setSharing: (comments: TermComment[], shared: boolean) => void
}

export function useCommentSharing(): CommentSharing {
	const { classId } = useCurrentClass()
	const { run, isPending } = useOperation(saveTermComments)
	return {
		isPending,
		setSharing: (comments, shared) =>
			run(
				comments.map((comment) => ({
					...comment,
					classId,
					shared,
					editedAt: getNextEditTime(comment, Date.now()),
				})),
			),
	}
}
