import { updateDoc } from "firebase/firestore"
import { getRecordKey, type RecordScope } from "../../domain/records/classRecord"
import type { ServiceContext } from "../context"
import { buildSharingFields, getObservationRef } from "../observations/observationOperations"

export function setRecordSharing(
	context: ServiceContext,
	{ shared, ...scope }: RecordScope & { shared: boolean },
): Promise<void> {
	return updateDoc(getObservationRef(context, getRecordKey(scope)), buildSharingFields(shared))
}
