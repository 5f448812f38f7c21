import { limit, orderBy, query, where } from "firebase/firestore"
import { CLASS_POINT_SUMMARY_ID, classPointSummarySchema } from "../../domain/points/classPointSummary"
import { pointAwardSchema } from "../../domain/points/pointAward"
import { pointPresetSchema } from "../../domain/points/pointPreset"
import { studentPointSummarySchema } from "../../domain/points/pointSummary"
import { studentGroupSchema } from "../../domain/points/studentGroup"
import type { ClassScope } from "../../domain/schemas"
import { getClassCollection, getClassDocument } from "../references"
import {
	defineDocumentSubscription,
	defineListSubscription,
	type PageLimit,
} from "../subscriptions/firestoreSubscriptions"

export const classPointSummarySubscription = defineDocumentSubscription(
	"classPointSummary",
	classPointSummarySchema,
	(context, { classId }: ClassScope) =>
		getClassDocument(context, classId, "classPointSummaries", CLASS_POINT_SUMMARY_ID),
)

export const pointSummariesSubscription = defineListSubscription(
	"pointSummaries",
	studentPointSummarySchema,
	(context, { classId }: ClassScope) => getClassCollection(context, classId, "pointSummaries"),
)

/** The awards of one student, or of the class when `studentId` is null. */
export const pointAwardsSubscription = defineListSubscription(
	"pointAwards",
	pointAwardSchema,
	(context, { classId, studentId, limitCount }: ClassScope & PageLimit & { studentId: string | null }) =>
		studentId === null
			? query(
					getClassCollection(context, classId, "pointAwards"),
					orderBy("awardedAt", "desc"),
					limit(limitCount),
				)
			: query(
					getClassCollection(context, classId, "pointAwards"),
					where("studentIds", "array-contains", studentId),
					orderBy("awardedAt", "desc"),
					limit(limitCount),
				),
)

export const pointPresetsSubscription = defineListSubscription(
	"pointPresets",
	pointPresetSchema,
	(context, { classId }: ClassScope) => getClassCollection(context, classId, "pointPresets"),
)

export const studentGroupsSubscription = defineListSubscription(
	"studentGroups",
	studentGroupSchema,
	(context, { classId }: ClassScope) => getClassCollection(context, classId, "studentGroups"),
)
