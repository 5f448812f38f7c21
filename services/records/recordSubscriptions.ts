import { limit, orderBy, query, where, type Query } from "firebase/firestore"
import { tombstoneSchema } from "../../domain/observations/observation"
import { classRecordSchema, type RecordScope } from "../../domain/records/classRecord"
import type { ClassScope } from "../../domain/schemas"
import type { ServiceContext } from "../context"
import { buildDatePageConstraints, type StudentDatePage } from "../observations/datePageConstraints"
import { buildSharedListOptions } from "../observations/sharedListOptions"
import { getClassCollection, getClassDocument } from "../references"
import {
	defineDocumentSubscription,
	defineListSubscription,
	type PageLimit,
} from "../subscriptions/firestoreSubscriptions"

/** For the teacher. */
export function buildStudentRecordsQuery(context: ServiceContext, page: StudentDatePage): Query {
	return query(
		getClassCollection(context, page.classId, "classRecords"),
		where("studentIds", "array-contains", page.studentId),
		...buildDatePageConstraints(page),
	)
}

/** For the student's confirmed parents and the teacher. */
export function buildSharedStudentRecordsQuery(context: ServiceContext, page: StudentDatePage): Query {
	return query(
		getClassCollection(context, page.classId, "classRecords"),
		where("studentIds", "array-contains", page.studentId),
		where("shared", "==", true),
		...buildDatePageConstraints(page),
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
