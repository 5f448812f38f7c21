import { FieldValue, type DocumentData, type WriteBatch } from "firebase-admin/firestore"
import { createHash } from "node:crypto"
import type { Correspondence } from "../../../domain/correspondence/correspondence"
import {
	hasAnswer,
	type CorrespondenceResponse,
	type ResponseContent,
	type ResponseRevision,
} from "../../../domain/correspondence/response"
import { serializeSignedContent } from "../../../domain/correspondence/revisions"
import { getClassCollection } from "../admin"
import { getSubmissionSummaryRef } from "./references"

function toDate(instantMs: number | null): Date | null {
	return instantMs === null ? null : new Date(instantMs)
}

export function serializeCorrespondence({ id, ...form }: Correspondence): DocumentData {
	return {
		...form,
		slots: form.slots.map((slot) => ({ ...slot, startAt: toDate(slot.startAt) })),
		opensAt: toDate(form.opensAt),
		dueAt: toDate(form.dueAt),
		remindAt: toDate(form.remindAt),
	}
}

export function serializeResponse(response: CorrespondenceResponse): DocumentData {
	return {
		...response,
		slotRemindAt: toDate(response.slotRemindAt),
		submittedAt: toDate(response.submittedAt),
	}
}

export function serializeRevision({ id, ...revision }: ResponseRevision): DocumentData {
	return { ...revision, createdAt: toDate(revision.createdAt) }
}

export function hashSignedContent(form: Correspondence, studentId: string, content: ResponseContent): string {
	return createHash("sha256")
		.update(serializeSignedContent(form, studentId, content))
		.digest("hex")
}

/** Writes what is derived from a response: the parents' status and the teacher's summary. */
export function writeDerivedDocuments(
	batch: WriteBatch,
	classId: string,
	response: CorrespondenceResponse,
): void {
	const { correspondenceId, studentId, parentId, isConfirmed, submittedAt } = response
	const status = hasAnswer(response)
		? { parentId, isConfirmed, submittedAt: toDate(submittedAt) }
		: FieldValue.delete()
	const studentIds = hasAnswer(response)
		? FieldValue.arrayUnion(studentId)
		: FieldValue.arrayRemove(studentId)
	const statusesRef = getClassCollection(classId, "submissionStatuses").doc(studentId)
	batch.set(statusesRef, { statuses: { [correspondenceId]: status } }, { merge: true })
	batch.set(getSubmissionSummaryRef({ classId, correspondenceId }), { studentIds }, { merge: true })
}
