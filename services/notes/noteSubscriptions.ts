import { limit, orderBy, query, where, type Query } from "firebase/firestore"
import { noteListSchema, type NoteListName } from "../../domain/notes/noteList"
import { progressNoteSchema, type NoteScope } from "../../domain/notes/progressNote"
import { tombstoneSchema } from "../../domain/observations/observation"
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
export function buildStudentNotesQuery(context: ServiceContext, page: StudentDatePage): Query {
	return query(
		getClassCollection(context, page.classId, "progressNotes"),
		where("studentId", "==", page.studentId),
		...buildDatePageConstraints(page),
	)
}

/** For the student's confirmed parents and the teacher. */
export function buildSharedStudentNotesQuery(context: ServiceContext, page: StudentDatePage): Query {
	return query(
		getClassCollection(context, page.classId, "progressNotes"),
		where("studentId", "==", page.studentId),
		where("shared", "==", true),
		...buildDatePageConstraints(page),
	)
}

interface NoteQueryParameters extends ClassScope, PageLimit {
	studentId: string | null
	area: string | null
}

// Each combination of filters is a whole expression because each needs its own index.
function buildNotesQuery(
	context: ServiceContext,
	{ classId, studentId, area, limitCount }: NoteQueryParameters,
): Query {
	if (studentId !== null && area !== null) {
		return query(
			getClassCollection(context, classId, "progressNotes"),
			where("studentId", "==", studentId),
			where("area", "==", area),
			orderBy("date", "desc"),
			orderBy("createdAt", "desc"),
			limit(limitCount),
		)
	}
	if (studentId !== null) {
		return buildStudentNotesQuery(context, { classId, studentId, startDate: null, endDate: null, limitCount })
	}
	if (area !== null) {
		return query(
			getClassCollection(context, classId, "progressNotes"),
			where("area", "==", area),
			orderBy("date", "desc"),
			orderBy("createdAt", "desc"),
			limit(limitCount),
		)
	}
	return query(
		getClassCollection(context, classId, "progressNotes"),
		orderBy("date", "desc"),
		orderBy("createdAt", "desc"),
		limit(limitCount),
	)
}

/** For the teacher. A null filter matches every note. */
export const notesSubscription = defineListSubscription("notes", progressNoteSchema, buildNotesQuery)

export const studentNotesSubscription = defineListSubscription(
	"studentNotes",
	progressNoteSchema,
	buildStudentNotesQuery,
)

export const sharedStudentNotesSubscription = defineListSubscription(
	"sharedStudentNotes",
	progressNoteSchema,
	buildSharedStudentNotesQuery,
	buildSharedListOptions((note) => note.photo),
)

export const noteSubscription = defineDocumentSubscription(
	"note",
	progressNoteSchema.or(tombstoneSchema),
	(context, { classId, noteId }: NoteScope) => getClassDocument(context, classId, "progressNotes", noteId),
)

export const noteListSubscription = defineDocumentSubscription(
	"noteList",
	noteListSchema,
	(context, { classId, listName }: ClassScope & { listName: NoteListName }) =>
		getClassDocument(context, classId, "noteLists", listName),
)
