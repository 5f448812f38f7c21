import { updateDoc } from "firebase/firestore"
import { getRecordKey, type RecordEdit, type RecordScope } from "../../domain/records/classRecord"
import type { ServiceContext } from "../context"
import { buildSharingFields, getObservationRef } from "../observations/observationOperations"

export function setRecordSharing(
	context: ServiceContext,
	{ shared, ...scope }: RecordScope & { shared: boolean },
): Promise<void> {
	return updateDoc(getObservationRef(context, getRecordKey(scope)), buildSharingFields(shared))
}

/** Adding a student unshares the record, because the teacher has not confirmed that student's family. */
export function updateRecord(
	context: ServiceContext,
	{ edit, hasAddedStudents, ...scope }: RecordScope & { edit: RecordEdit; hasAddedStudents: boolean },
): Promise<void> {
	const changes = hasAddedStudents ? { ...edit, ...buildSharingFields(false) } : edit
	return updateDoc(getObservationRef(context, getRecordKey(scope)), changes)
}
