import { hash } from "node:crypto"
import { FieldValue, type DocumentData, type WriteBatch } from "firebase-admin/firestore"
import type { Correspondence } from "../../../domain/correspondence/correspondence"
import {
	hasAnswer,
	type CorrespondenceResponse,
	type ResponseContent,
	type ResponseRevision,
} from "../../../domain/correspondence/response"
import { serializeSignedContent } from "../../../domain/correspondence/revisions"
import { toNullableDate } from "../../../domain/documents"
import { getClassCollection } from "../admin"
import { getSubmissionSummaryRef } from "./references"

export function toCorrespondenceDocument({ id, ...form }: Correspondence): DocumentData {
	return {
		...form,
		slots: form.slots.map((slot) => ({ ...slot, startAt: new Date(slot.startAt) })),
		opensAt: toNullableDate(form.opensAt),
		dueAt: new Date(form.dueAt),
		remindAt: toNullableDate(form.remindAt),
	}
}

export function toResponseDocument(response: CorrespondenceResponse): DocumentData {
	return {
		...response,
		slotRemindAt: toNullableDate(response.slotRemindAt),
		submittedAt: new Date(response.submittedAt),
	}
}

export function toRevisionDocument({ id, ...revision }: ResponseRevision): DocumentData {
	return { ...revision, createdAt: new Date(revision.createdAt) }
}

export function hashSignedContent(form: Correspondence, studentId: string, content: ResponseContent): string {
	return hash("sha256", serializeSignedContent(form, studentId, content))
}

/** Writes what is derived from a response: the parents' status and the teacher's summary. */
export function writeDerivedDocuments(
	batch: WriteBatch,
	classId: string,
	response: CorrespondenceResponse,
): void {
	const { correspondenceId, studentId, parentId, isConfirmed, submittedAt } = response
	const status = hasAnswer(response)
		? { parentId, isConfirmed, submittedAt: new Date(submittedAt) }
		: FieldValue.delete()
	const studentIds = hasAnswer(response)
		? FieldValue.arrayUnion(studentId)
		: FieldValue.arrayRemove(studentId)
	const statusesRef = getClassCollection(classId, "submissionStatuses").doc(studentId)
	batch.set(statusesRef, { statuses: { [correspondenceId]: status } }, { merge: true })
	batch.set(getSubmissionSummaryRef({ classId, correspondenceId }), { studentIds }, { merge: true })
}
