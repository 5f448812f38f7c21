import { query, where, type Query } from "firebase/firestore"
import { doc } from "firebase/firestore/lite"
import { parseDocument } from "../../domain/documents"
import type { ReportScope } from "../../domain/reports/reportScope"
import {
	termCommentInputSchema,
	termCommentSchema,
	type TermCommentInput,
} from "../../domain/reports/termComment"
import type { ClassScope } from "../../domain/schemas"
import type { ServiceContext } from "../context"
import type { OutboxWrite } from "../outbox/outboxWrite"
import { runRestTransaction } from "../outbox/runRestTransaction"
import { getClassCollection } from "../references"
import { defineListSubscription } from "../subscriptions/firestoreSubscriptions"

/** A query, because a parent's listener on the document itself would be denied while it is private. */
export function buildTermCommentQuery(
	context: ServiceContext,
	{ classId, studentId, audience }: ReportScope,
): Query {
	if (audience === "teacher") {
		return query(getClassCollection(context, classId, "termComments"), where("studentId", "==", studentId))
	}
	return query(
		getClassCollection(context, classId, "termComments"),
		where("studentId", "==", studentId),
		where("shared", "==", true),
	)
}

/** For the teacher. */
export const termCommentsSubscription = defineListSubscription(
	"termComments",
	termCommentSchema,
	(context, { classId }: ClassScope) => getClassCollection(context, classId, "termComments"),
)

export const studentTermCommentSubscription = defineListSubscription(
	"studentTermComment",
	termCommentSchema,
	buildTermCommentQuery,
)

/** Does nothing unless `editedAt` is later than the stored one, so a replay cannot overwrite a later save. */
function saveTermComment(
	context: ServiceContext,
	{ classId, studentId, text, shared, editedAt }: TermCommentInput,
): Promise<void> {
	const reference = doc(context.restFirestore, "classes", classId, "termComments", studentId)
	return runRestTransaction(context, async (transaction) => {
		const snapshot = await transaction.get(reference)
		if (snapshot.exists() && parseDocument(termCommentSchema, snapshot).editedAt >= editedAt) return
		transaction.set(reference, { studentId, text, shared, editedAt: new Date(editedAt) })
	})
}

export async function saveTermComments(context: ServiceContext, comments: TermCommentInput[]): Promise<void> {
	await Promise.all(comments.map((comment) => saveTermComment(context, comment)))
}

export const termCommentWrite: OutboxWrite<TermCommentInput> = {
	kind: "saveTermComment",
	partition: "termComments",
	schema: termCommentInputSchema,
	send: saveTermComment,
}
