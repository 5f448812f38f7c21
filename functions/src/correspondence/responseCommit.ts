import { invariant, pick } from "es-toolkit"
import type { DocumentReference, DocumentSnapshot, WriteBatch } from "firebase-admin/firestore"
import { correspondenceSchema, type Correspondence } from "../../../domain/correspondence/correspondence"
import {
	correspondenceResponseSchema,
	type CorrespondenceResponse,
	type ResponseRevision,
	type ResponseScope,
} from "../../../domain/correspondence/response"
import { applyRevision, moveBookings } from "../../../domain/correspondence/revisions"
import { firestore } from "../admin"
import { parseOptionalDocument, parseRequiredDocument } from "../documents"
import { getCorrespondenceRef, getResponseRef, getRevisionRef } from "./references"
import {
	toCorrespondenceDocument,
	toResponseDocument,
	toRevisionDocument,
	writeDerivedDocuments,
} from "./storedDocuments"

export interface ResponseState {
	classId: string
	form: Correspondence
	formSnapshot: DocumentSnapshot
	response: CorrespondenceResponse | null
	responseSnapshot: DocumentSnapshot
	/** The snapshots of `otherRefs`, in their order. */
	otherSnapshots: DocumentSnapshot[]
}

/** Reads the form, the response and `otherRefs` at one point in time, in one round trip. */
export async function readResponseState(
	scope: ResponseScope,
	otherRefs: DocumentReference[] = [],
): Promise<ResponseState> {
	const [formSnapshot, responseSnapshot, ...otherSnapshots] = await firestore.getAll(
		getCorrespondenceRef(scope),
		getResponseRef(scope),
		...otherRefs,
	)
	invariant(formSnapshot && responseSnapshot, "getAll returned fewer snapshots than references")
	const form = parseRequiredDocument(correspondenceSchema, formSnapshot)
	const response = parseOptionalDocument(correspondenceResponseSchema, responseSnapshot)
	return { classId: scope.classId, form, formSnapshot, response, responseSnapshot, otherSnapshots }
}

/**
 * Appends `newRevision` and moves the bookings. The batch fails if the form or response changed after `state`
 * was read. A write that changes nothing keeps the update time, so answers to a survey do not conflict.
 */
export function buildRevisionBatch(
	state: ResponseState,
	newRevision: ResponseRevision,
	isConfirmed: boolean,
): WriteBatch {
	const { classId, form, formSnapshot, responseSnapshot } = state
	// Readers order revisions by createdAt, and the clocks of two instances can differ.
	const createdAt = Math.max(newRevision.createdAt, (state.response?.submittedAt ?? 0) + 1)
	const revision = { ...newRevision, createdAt }
	const response = applyRevision(form, state.response, revision, isConfirmed)
	const bookings = pick(toCorrespondenceDocument(moveBookings(form, state.response, revision)), [
		"slots",
		"courses",
	])
	const batch = firestore.batch()
	batch.update(formSnapshot.ref, bookings, { lastUpdateTime: formSnapshot.updateTime })
	batch.create(getRevisionRef(classId, revision.id), toRevisionDocument(revision))
	if (responseSnapshot.exists)
		batch.update(responseSnapshot.ref, toResponseDocument(response), {
			lastUpdateTime: responseSnapshot.updateTime,
		})
	else batch.create(responseSnapshot.ref, toResponseDocument(response))
	writeDerivedDocuments(batch, classId, response)
	return batch
}
