import { orderBy } from "es-toolkit/array/orderBy"
import { uniqBy } from "es-toolkit/array/uniqBy"
import { z } from "zod"
import { idSchema, instantSchema, MAX_TEXT_LENGTH } from "../schemas"

export const termCommentSchema = z.object({
	studentId: idSchema,
	text: z.string(),
	shared: z.boolean(),
	/** Orders the saves of one comment. An edit unshares it, so a shared comment was shared at this time. */
	editedAt: instantSchema,
})
export type TermComment = z.infer<typeof termCommentSchema>

// Not trimmed: an autosave would remove the space that the teacher has just typed.
export const termCommentTextSchema = z
	.string()
	.max(MAX_TEXT_LENGTH, `Use ${MAX_TEXT_LENGTH.toLocaleString("en-US")} characters or fewer`)

export const termCommentInputSchema = termCommentSchema.extend({
	classId: idSchema,
	text: termCommentTextSchema,
})
export type TermCommentInput = z.infer<typeof termCommentInputSchema>

/** Later than `previous` even when the device that saved it has a clock that runs ahead. */
export function getNextEditTime(previous: TermComment, nowMs: number): number {
	return Math.max(nowMs, previous.editedAt + 1)
}

/** The latest version of each student's comment. */
export function selectLatestComments(versions: TermComment[]): TermComment[] {
	return uniqBy(orderBy(versions, ["editedAt"], ["desc"]), (comment) => comment.studentId)
}
