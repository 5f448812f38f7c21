import type { TermComment } from "../../domain/reports/termComment"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { setCommentSharing } from "../../services/reports/termComments"

interface CommentSharing {
	isPending: boolean
	/** Saves the comments' text too, so that parents get exactly what the teacher sees. */
	setSharing: (comments: TermComment[], shared: boolean) => void
}

export function useCommentSharing(): CommentSharing {
	const { classId } = useCurrentClass()
	const { run, isPending } = useOperation(setCommentSharing)
	return {
		isPending,
		setSharing: (comments, shared) => run({ classId, comments, shared, requestedAt: Date.now() }),
	}
}
