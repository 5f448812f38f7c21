import { updateDoc } from "firebase/firestore"
import { getRecordKey, type RecordEdit, type RecordScope } from "../../domain/records/classRecord"
import type { ServiceContext } from "../context"
import { buildSharingFields, getObservationRef } from "../observations/observationOperations"

/** Adding a student unshares the record, because the teacher has not confirmed that student's family. */
export function updateRecord(
	context: ServiceContext,
	{ edit, hasAddedStudents, ...scope }: RecordScope & { edit: RecordEdit; hasAddedStudents: boolean },
): Promise<void> {
	const changes = hasAddedStudents ? { ...edit, ...buildSharingFields(false) } : edit
	return updateDoc(getObservationRef(context, getRecordKey(scope)), changes)
}
