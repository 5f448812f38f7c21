import {
	serverTimestamp,
	setDoc,
	updateDoc,
	type DocumentData,
	type DocumentReference,
} from "firebase/firestore"
import { toNullableDate } from "../../domain/documents"
import type { Observation, ObservationKey } from "../../domain/observations/observation"
import type { ServiceContext } from "../context"
import { addDraftDeletion } from "../itemDrafts"
import { getClassDocument } from "../references"

export function getObservationRef(
	context: ServiceContext,
	{ classId, itemCollection, itemId }: ObservationKey,
): DocumentReference {
	return getClassDocument(context, classId, itemCollection, itemId)
}

export function buildSharingFields(shared: boolean): DocumentData {
	return { shared, sharedAt: shared ? serverTimestamp() : null }
}

export function toObservationDocument({ id, createdAt, sharedAt, ...fields }: Observation): DocumentData {
	return {
		...fields,
		createdAt: new Date(createdAt),
		sharedAt: toNullableDate(sharedAt),
	}
}

export function setObservationSharing(
	context: ServiceContext,
	{ shared, ...key }: ObservationKey & { shared: boolean },
): Promise<void> {
	return updateDoc(getObservationRef(context, key), buildSharingFields(shared))
}

/** Leaves a tombstone, so that a replay from an outbox cannot create the observation again. */
export const deleteObservation = addDraftDeletion(
	(context, key: ObservationKey) => setDoc(getObservationRef(context, key), { deletedAt: serverTimestamp() }),
	({ itemId }) => itemId,
)

/** Undoes a deletion by writing back the copy that the screen still holds. */
export function restoreObservation(
	context: ServiceContext,
	{ observation, ...key }: ObservationKey & { observation: Observation },
): Promise<void> {
	return setDoc(getObservationRef(context, key), {
		...toObservationDocument(observation),
		// The outbox's copy of a shared observation has no sharedAt, which the server sets.
		...(observation.sharedAt === null && buildSharingFields(observation.shared)),
	})
}
