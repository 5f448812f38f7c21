import { updateDoc } from "firebase/firestore"
import { getNoteKey, type NoteContent, type NoteScope } from "../../domain/notes/progressNote"
import type { ServiceContext } from "../context"
import { buildSharingFields, getObservationRef } from "../observations/observationOperations"

/** Leaves sharing as it is, so that an edit from a stale form cannot share a note again. */
export function updateNote(
	context: ServiceContext,
	{ content, ...scope }: NoteScope & { content: NoteContent },
): Promise<void> {
	return updateDoc(getObservationRef(context, getNoteKey(scope)), content)
}

export function moveNote(
	context: ServiceContext,
	{ studentId, ...scope }: NoteScope & { studentId: string },
): Promise<void> {
	return updateDoc(getObservationRef(context, getNoteKey(scope)), { studentId, ...buildSharingFields(false) })
}
