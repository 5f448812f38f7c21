import { query, where, type Query } from "firebase/firestore"
import type { ReportScope } from "../../domain/reports/reportScope"
import { termCommentSchema } from "../../domain/reports/termComment"
import type { ClassScope } from "../../domain/schemas"
import type { ServiceContext } from "../context"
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
