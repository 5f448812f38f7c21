import { z } from "zod"
import { attachmentSchema } from "../media/attachment"
import { observationSchema, type ObservationKey } from "../observations/observation"
import {
	buildRequiredTextSchema,
	calendarDateSchema,
	idSchema,
	MAX_TEXT_LENGTH,
	type ClassScope,
} from "../schemas"

export const MAX_AREA_LENGTH = 30

export const noteContentSchema = z.object({
	area: buildRequiredTextSchema(MAX_AREA_LENGTH, "Choose a subject"),
	text: buildRequiredTextSchema(MAX_TEXT_LENGTH, "Write the note"),
	date: calendarDateSchema,
	photo: attachmentSchema.nullable(),
})
export type NoteContent = z.infer<typeof noteContentSchema>

export const progressNoteSchema = observationSchema.extend({
	studentId: idSchema,
	area: z.string(),
	photo: attachmentSchema.nullable(),
})
export type ProgressNote = z.infer<typeof progressNoteSchema>

export type NoteScope = ClassScope & { noteId: string }

export function getNoteKey({ classId, noteId }: NoteScope): ObservationKey {
	return { classId, itemCollection: "progressNotes", itemId: noteId }
}
