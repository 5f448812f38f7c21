import { observationSummarySchema } from "../../domain/observations/observationSummary"
import type { ClassScope, StudentScope } from "../../domain/schemas"
import { getClassCollection, getClassDocument } from "../references"
import { defineDocumentSubscription, defineListSubscription } from "../subscriptions/firestoreSubscriptions"

/** For the teacher: one document for each student who has a note or record. */
export const observationSummariesSubscription = defineListSubscription(
	"observationSummaries",
	observationSummarySchema,
	(context, { classId }: ClassScope) => getClassCollection(context, classId, "observationSummaries"),
)

/** For the teacher. */
export const observationSummarySubscription = defineDocumentSubscription(
	"observationSummary",
	observationSummarySchema,
	(context, { classId, studentId }: StudentScope) =>
		getClassDocument(context, classId, "observationSummaries", studentId),
)

/** Counts shared items only. For the student's confirmed parents and the teacher. */
export const sharedObservationSummarySubscription = defineDocumentSubscription(
	"sharedObservationSummary",
	observationSummarySchema,
	(context, { classId, studentId }: StudentScope) =>
		getClassDocument(context, classId, "sharedObservationSummaries", studentId),
)
