import { z } from "zod"
import { attachmentSchema } from "../media/attachment"
import { buildStudentIdsSchema, observationSchema, type ObservationKey } from "../observations/observation"
import type { Student } from "../roster/student"
import { buildTextSchema, calendarDateSchema, idSchema, MAX_TEXT_LENGTH, type ClassScope } from "../schemas"

export const recordKindSchema = z.enum(["photo", "video", "audio", "note"])
export type RecordKind = z.infer<typeof recordKindSchema>

/** Parents read the whole document, so it names students by ID only. */
export const classRecordSchema = observationSchema.extend({
	studentIds: z.array(idSchema),
	kind: recordKindSchema,
	/** Null exactly when `kind` is "note". */
	attachment: attachmentSchema.nullable(),
})
export type ClassRecord = z.infer<typeof classRecordSchema>

/** The unvalidated fields of the edit form. */
export const recordEditSchema = z.object({
	studentIds: z.array(z.string()),
	text: z.string(),
	date: calendarDateSchema,
})
export type RecordEdit = z.infer<typeof recordEditSchema>

/** The unvalidated fields of the form for a new record. */
export const newRecordSchema = recordEditSchema.extend({
	kind: recordKindSchema,
	attachment: attachmentSchema.nullable(),
	shared: z.boolean(),
})
export type NewRecord = z.infer<typeof newRecordSchema>

const MISSING_CONTENT_MESSAGES: Record<RecordKind, string> = {
	photo: "Take or choose a photo",
	video: "Record or choose a video",
	audio: "Make a recording",
	note: "Write what happened",
}

export function buildRecordEditSchema(
	students: Student[],
	kind: RecordKind,
): z.ZodType<RecordEdit, RecordEdit> {
	return recordEditSchema.extend({
		studentIds: buildStudentIdsSchema(students),
		text: buildTextSchema(MAX_TEXT_LENGTH).min(kind === "note" ? 1 : 0, MISSING_CONTENT_MESSAGES.note),
	})
}

export function buildNewRecordSchema(students: Student[]): z.ZodType<NewRecord, NewRecord> {
	return newRecordSchema
		.extend({ studentIds: buildStudentIdsSchema(students), text: buildTextSchema(MAX_TEXT_LENGTH) })
		.superRefine(({ kind, text, attachment }, context) => {
			if (kind === "note" ? text !== "" : attachment?.kind === kind) return
			const fieldName = kind === "note" ? "text" : "attachment"
			context.addIssue({ code: "custom", path: [fieldName], message: MISSING_CONTENT_MESSAGES[kind] })
		})
}

export type RecordScope = ClassScope & { recordId: string }

export function getRecordKey({ classId, recordId }: RecordScope): ObservationKey {
	return { classId, itemCollection: "classRecords", itemId: recordId }
}
