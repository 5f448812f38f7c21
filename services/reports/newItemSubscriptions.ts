import { limit, orderBy, query, where, type QueryConstraint } from "firebase/firestore"
import { z } from "zod"
import { calendarDateSchema, instantSchema, type StudentScope } from "../../domain/schemas"
import { getClassCollection } from "../references"
import { defineListSubscription } from "../subscriptions/firestoreSubscriptions"

/** A higher count shows as "20+", which bounds the reads after a long absence. */
export const MAX_NEW_ITEM_COUNT = 20

/** The fields that a shared note, record and point entry have in common. */
const sharedItemSchema = z.object({ id: z.string(), date: calendarDateSchema, sharedAt: instantSchema })

interface NewItemScope extends StudentScope {
	sharedAfter: number
}

// `sharedAfter` differs between visits, so a saved result would not be read again.
const OPTIONS = { isPersisted: () => false }

function buildNewItemConstraints({ sharedAfter }: NewItemScope): QueryConstraint[] {
	return [
		where("shared", "==", true),
		where("sharedAt", ">", new Date(sharedAfter)),
		orderBy("sharedAt", "desc"),
		limit(MAX_NEW_ITEM_COUNT + 1),
	]
}

export const newNotesSubscription = defineListSubscription(
	"newNotes",
	sharedItemSchema,
	(context, scope: NewItemScope) =>
		query(
			getClassCollection(context, scope.classId, "progressNotes"),
			where("studentId", "==", scope.studentId),
			...buildNewItemConstraints(scope),
		),
	OPTIONS,
)

export const newRecordsSubscription = defineListSubscription(
	"newRecords",
	sharedItemSchema,
	(context, scope: NewItemScope) =>
		query(
			getClassCollection(context, scope.classId, "classRecords"),
			where("studentIds", "array-contains", scope.studentId),
			...buildNewItemConstraints(scope),
		),
	OPTIONS,
)

export const newPointEntriesSubscription = defineListSubscription(
	"newPointEntries",
	sharedItemSchema,
	(context, scope: NewItemScope) =>
		query(
			getClassCollection(context, scope.classId, "pointEntries"),
			where("studentId", "==", scope.studentId),
			...buildNewItemConstraints(scope),
		),
	OPTIONS,
)
