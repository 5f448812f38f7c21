import { limit, orderBy, query, where, type Query } from "firebase/firestore"
import {
	MAX_DATE,
	MIN_DATE,
	tombstoneSchema,
	type StudentDateScope,
} from "../../domain/observations/observation"
import { classRecordSchema, type RecordScope } from "../../domain/records/classRecord"
import type { ClassScope } from "../../domain/schemas"
import type { ServiceContext } from "../context"
import { buildSharedListOptions } from "../observations/sharedListOptions"
import { getClassCollection, getClassDocument } from "../references"
import {
	defineDocumentSubscription,
	defineListSubscription,
	type PageLimit,
} from "../subscriptions/firestoreSubscriptions"

/** For the teacher. */
export function buildStudentRecordsQuery(
	context: ServiceContext,
	{ classId, studentId, startDate, endDate, limitCount }: StudentDateScope & PageLimit,
): Query {
	return query(
		getClassCollection(context, classId, "classRecords"),
		where("studentIds", "array-contains", studentId),
		where("date", ">=", startDate ?? MIN_DATE),
		where("date", "<=", endDate ?? MAX_DATE),
		orderBy("date", "desc"),
		orderBy("createdAt", "desc"),
		limit(limitCount),
	)
}

/** For the student's confirmed parents and the teacher. */
export function buildSharedStudentRecordsQuery(
	context: ServiceContext,
	{ classId, studentId, startDate, endDate, limitCount }: StudentDateScope & PageLimit,
): Query {
	return query(
		getClassCollection(context, classId, "classRecords"),
		where("studentIds", "array-contains", studentId),
		where("shared", "==", true),
		where("date", ">=", startDate ?? MIN_DATE),
		where("date", "<=", endDate ?? MAX_DATE),
		orderBy("date", "desc"),
		orderBy("createdAt", "desc"),
		limit(limitCount),
	)
}

/** For the teacher. A null `studentId` lists the whole class. */
export const recordsSubscription = defineListSubscription(
	"records",
	classRecordSchema,
	(context, { classId, studentId, limitCount }: ClassScope & PageLimit & { studentId: string | null }) => {
		if (studentId !== null) {
			return buildStudentRecordsQuery(context, {
				classId,
				studentId,
				startDate: null,
				endDate: null,
				limitCount,
			})
		}
		return query(
			getClassCollection(context, classId, "classRecords"),
			orderBy("date", "desc"),
			orderBy("createdAt", "desc"),
			limit(limitCount),
		)
	},
)

export const studentRecordsSubscription = defineListSubscription(
	"studentRecords",
	classRecordSchema,
	buildStudentRecordsQuery,
)

export const sharedStudentRecordsSubscription = defineListSubscription(
	"sharedStudentRecords",
	classRecordSchema,
	buildSharedStudentRecordsQuery,
	buildSharedListOptions((record) => record.attachment),
)

export const recordSubscription = defineDocumentSubscription(
	"record",
	classRecordSchema.or(tombstoneSchema),
	(context, { classId, recordId }: RecordScope) =>
		getClassDocument(context, classId, "classRecords", recordId),
)
