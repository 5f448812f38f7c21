import { documentId, limit, orderBy, query, where } from "firebase/firestore"
import { correspondenceSchema, type CorrespondenceScope } from "../../domain/correspondence/correspondence"
import {
	correspondenceResponseSchema,
	responseRevisionSchema,
	type ResponseScope,
} from "../../domain/correspondence/response"
import {
	studentSubmissionsSchema,
	submissionSummarySchema,
} from "../../domain/correspondence/submissionStatus"
import { getAttachmentFileIds } from "../../domain/media/attachment"
import type { ClassScope } from "../../domain/schemas"
import { getClassCollection, getClassDocument } from "../references"
import {
	defineDocumentSubscription,
	defineListSubscription,
	type PageLimit,
} from "../subscriptions/firestoreSubscriptions"

/** Drafts are for the teacher. Neither list grows with the class's history. */
export const currentFormsSubscription = defineListSubscription(
	"currentForms",
	correspondenceSchema,
	(context, { classId, status }: ClassScope & { status: "open" | "draft" }) =>
		query(getClassCollection(context, classId, "correspondence"), where("status", "==", status)),
)

export const closedFormsSubscription = defineListSubscription(
	"closedForms",
	correspondenceSchema,
	(context, { classId, limitCount }: ClassScope & PageLimit) =>
		query(
			getClassCollection(context, classId, "correspondence"),
			where("status", "==", "closed"),
			orderBy("dueAt", "desc"),
			limit(limitCount),
		),
)

export const formSubscription = defineDocumentSubscription(
	"form",
	correspondenceSchema,
	(context, { classId, correspondenceId }: CorrespondenceScope) =>
		getClassDocument(context, classId, "correspondence", correspondenceId),
	{ getFileIds: (form) => form?.attachments.flatMap(getAttachmentFileIds) ?? [] },
)

/** For the teacher. */
export const submissionSummarySubscription = defineDocumentSubscription(
	"submissionSummary",
	submissionSummarySchema,
	(context, { classId, correspondenceId }: CorrespondenceScope) =>
		getClassDocument(context, classId, "submissionSummaries", correspondenceId),
)

/** For the teacher. */
export const responsesSubscription = defineListSubscription(
	"responses",
	correspondenceResponseSchema,
	(context, { classId, correspondenceId }: CorrespondenceScope) =>
		query(
			getClassCollection(context, classId, "responses"),
			where("correspondenceId", "==", correspondenceId),
		),
)

/** For the teacher. */
export const studentRevisionsSubscription = defineListSubscription(
	"studentRevisions",
	responseRevisionSchema,
	(context, { classId, correspondenceId, studentId }: ResponseScope) =>
		query(
			getClassCollection(context, classId, "responseRevisions"),
			where("correspondenceId", "==", correspondenceId),
			where("studentId", "==", studentId),
		),
)

/** For a parent. */
export const ownRevisionsSubscription = defineListSubscription(
	"ownRevisions",
	responseRevisionSchema,
	(context, { classId, correspondenceId, studentId }: ResponseScope) =>
		query(
			getClassCollection(context, classId, "responseRevisions"),
			where("correspondenceId", "==", correspondenceId),
			where("studentId", "==", studentId),
			where("authorId", "==", context.userId),
		),
)

/** For a parent; `studentIds` comes from the membership and must not be empty. */
export const studentSubmissionsSubscription = defineListSubscription(
	"studentSubmissions",
	studentSubmissionsSchema,
	(context, { classId, studentIds }: ClassScope & { studentIds: string[] }) =>
		query(getClassCollection(context, classId, "submissionStatuses"), where(documentId(), "in", studentIds)),
)
