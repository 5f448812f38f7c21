import type { ProgressNote } from "../../../domain/notes/progressNote"
import { buildObservationFields, writeObservations } from "./observations"

export type NoteFields = Pick<ProgressNote, "studentId"> & Partial<ProgressNote>

function buildNote(fields: NoteFields): ProgressNote {
	return {
		area: "Reading",
		text: "Read a full page aloud without stopping.",
		photo: null,
		...fields,
		...buildObservationFields(fields),
	}
}

/** Writes any number of notes, with their students' summaries. */
export function seedNotes(classId: string, notes: NoteFields[]): Promise<void> {
	const studentIds = notes.map((note) => note.studentId)
	return writeObservations({ classId, itemCollection: "progressNotes" }, notes.map(buildNote), studentIds)
}

export async function seedNote(classId: string, fields: NoteFields): Promise<ProgressNote> {
	const note = buildNote(fields)
	await seedNotes(classId, [note])
	return note
}
