import { doc } from "firebase/firestore/lite"
import { parseDocument } from "../../domain/documents"
import { AppError } from "../../domain/failures"
import {
	getNextEditTime,
	termCommentSchema,
	type TermComment,
	type TermCommentInput,
} from "../../domain/reports/termComment"
import type { ClassScope } from "../../domain/schemas"
import type { ServiceContext } from "../context"
import { runRestTransaction } from "../outbox/runRestTransaction"

/**
 * Does nothing unless `editedAt` is later than the stored one, so a replay cannot overwrite a later save.
 * Rejects if another text was stored after `textEditedAt`, the time of the version that `text` comes from.
 */
export function saveTermComment(
	context: ServiceContext,
	{ classId, studentId, text, shared, editedAt }: TermCommentInput,
	textEditedAt = editedAt,
): Promise<void> {
	const reference = doc(context.restFirestore, "classes", classId, "termComments", studentId)
	return runRestTransaction(context, async (transaction) => {
		const snapshot = await transaction.get(reference)
		const stored = snapshot.exists() ? parseDocument(termCommentSchema, snapshot) : null
		if (stored && stored.editedAt >= editedAt) return
		if (stored && stored.editedAt > textEditedAt && stored.text !== text)
			throw new AppError("request-superseded", `textEditedAt ${textEditedAt} precedes ${stored.editedAt}`)
		transaction.set(reference, { studentId, text, shared, editedAt: new Date(editedAt) })
	})
}

interface CommentSharingInput extends ClassScope {
	/** The versions that the teacher sees. */
	comments: TermComment[]
	shared: boolean
	requestedAt: number
}

export async function setCommentSharing(
	context: ServiceContext,
	{ classId, comments, shared, requestedAt }: CommentSharingInput,
): Promise<void> {
	await Promise.all(
		comments.map((comment) => {
			const editedAt = getNextEditTime(comment, requestedAt)
			return saveTermComment(context, { ...comment, classId, shared, editedAt }, comment.editedAt)
		}),
	)
}
