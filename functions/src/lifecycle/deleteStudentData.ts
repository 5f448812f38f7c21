import { without } from "es-toolkit"
import {
	FieldValue,
	type DocumentReference,
	type DocumentSnapshot,
	type Query,
} from "firebase-admin/firestore"
import { z } from "zod"
import { correspondenceResponseSchema, EMPTY_SUBMISSION } from "../../../domain/correspondence/response"
import { moveBookings } from "../../../domain/correspondence/revisions"
import { parseDocument, parseDocuments } from "../../../domain/documents"
import { isStudentPath } from "../../../domain/lifecycle/studentPaths"
import { getNoteKey } from "../../../domain/notes/progressNote"
import { notificationRequestSchema } from "../../../domain/notifications/notificationRequest"
import { classPointSummarySchema } from "../../../domain/points/classPointSummary"
import { getRecordKey } from "../../../domain/records/classRecord"
import type { StudentScope } from "../../../domain/schemas"
import { firestore, getClassCollection } from "../admin"
import { deleteMatchingDocuments } from "../bulkWrites"
import { getSubmissionSummaryRef } from "../correspondence/references"
import { readResponseState } from "../correspondence/responseCommit"
import { toCorrespondenceDocument } from "../correspondence/storedDocuments"
import { deleteItemFiles } from "../media/mediaFiles"
import { refreshObservationSummaries } from "../observations/observationSummaries"
import { changeAward } from "../points/changeAward"
import { getClassSummaryRef } from "../points/pointDocuments"
import { retryOnConflict } from "../writeConflicts"
import { deleteMatchingThreads } from "./conversations"

/** A missing document and a tombstone have no students. */
function parseStudentIds(snapshot: DocumentSnapshot): string[] {
	return z.array(z.string()).default([]).parse(snapshot.get("studentIds"))
}

/** Removes the student from a document's `studentIds`, and deletes a document that has no other student. */
function removeFromGroup(groupRef: DocumentReference, studentId: string): Promise<void> {
	return firestore.runTransaction(async (transaction) => {
		const studentIds = parseStudentIds(await transaction.get(groupRef))
		if (!studentIds.includes(studentId)) return
		const otherIds = without(studentIds, studentId)
		if (otherIds.length > 0) transaction.update(groupRef, { studentIds: otherIds })
		else transaction.delete(groupRef)
	})
}

async function deleteObservations({ classId, studentId }: StudentScope): Promise<void> {
	const [notes, records] = await Promise.all([
		getClassCollection(classId, "progressNotes").where("studentId", "==", studentId).select().get(),
		getClassCollection(classId, "classRecords").where("studentIds", "array-contains", studentId).get(),
	])
	for (const note of notes.docs) {
		await deleteItemFiles(getNoteKey({ classId, noteId: note.id }))
		await note.ref.delete()
	}
	for (const record of records.docs) {
		if (parseStudentIds(record).length === 1)
			await deleteItemFiles(getRecordKey({ classId, recordId: record.id }))
		await removeFromGroup(record.ref, studentId)
	}
	await refreshObservationSummaries(classId, studentId)
	await getClassCollection(classId, "termComments").doc(studentId).delete()
}

async function deletePoints({ classId, studentId }: StudentScope): Promise<void> {
	const [awards, groups] = await Promise.all([
		getClassCollection(classId, "pointAwards")
			.where("studentIds", "array-contains", studentId)
			.select()
			.get(),
		getClassCollection(classId, "studentGroups")
			.where("studentIds", "array-contains", studentId)
			.select()
			.get(),
	])
	const isOtherStudent = (item: { studentId: string }): boolean => item.studentId !== studentId
	for (const award of awards.docs)
		await changeAward({ classId, awardId: award.id }, (entries) => (entries ?? []).filter(isOtherStudent))
	for (const group of groups.docs) await removeFromGroup(group.ref, studentId)

	// changeAward keeps a total of 0 in the class summary.
	await firestore.runTransaction(async (transaction) => {
		const summary = await transaction.get(getClassSummaryRef(classId))
		if (!summary.exists) return
		const { totals } = parseDocument(classPointSummarySchema, summary)
		transaction.update(summary.ref, { totals: totals.filter(isOtherStudent) })
	})
}

async function deleteResponses({ classId, studentId }: StudentScope): Promise<void> {
	const responses = await getClassCollection(classId, "responses").where("studentId", "==", studentId).get()
	for (const { correspondenceId } of parseDocuments(correspondenceResponseSchema, responses)) {
		const scope = { classId, correspondenceId, studentId }
		await retryOnConflict(async () => {
			const { form, formSnapshot, response, responseSnapshot } = await readResponseState(scope)
			const releasedForm = toCorrespondenceDocument(moveBookings(form, response, EMPTY_SUBMISSION))
			await firestore
				.batch()
				.update(formSnapshot.ref, releasedForm, { lastUpdateTime: formSnapshot.updateTime })
				.set(
					getSubmissionSummaryRef(scope),
					{ studentIds: FieldValue.arrayRemove(studentId) },
					{ merge: true },
				)
				.delete(responseSnapshot.ref)
				.commit()
		})
	}
	await deleteMatchingDocuments(
		getClassCollection(classId, "responseRevisions").where("studentId", "==", studentId),
	)
	await getClassCollection(classId, "submissionStatuses").doc(studentId).delete()
}

/** Every notification that names a student opens a screen of that student. */
async function deleteNotifications({ classId, studentId }: StudentScope, threads: Query): Promise<void> {
	const threadIds = (await threads.select().get()).docs.map(({ id }) => id)
	const { docs } = await firestore
		.collectionGroup("notificationRequests")
		.where("classId", "==", classId)
		.get()
	await Promise.all(
		docs
			.filter((snapshot) =>
				isStudentPath(parseDocument(notificationRequestSchema, snapshot).path, studentId, threadIds),
			)
			.map(({ ref }) => ref.delete()),
	)
}

/** Deletes everything that refers to a student who has no roster entry. Idempotent. */
export async function deleteStudentData(scope: StudentScope): Promise<void> {
	const { classId, studentId } = scope
	await deleteMatchingDocuments(
		getClassCollection(classId, "archivedParentLinks").where("studentId", "==", studentId),
	)
	await deleteResponses(scope)
	await deletePoints(scope)
	await deleteObservations(scope)
	// The threads go last, because a resumed purge needs their IDs to find their notifications.
	const threads = getClassCollection(classId, "threads").where("studentId", "==", studentId)
	await deleteNotifications(scope, threads)
	await deleteMatchingThreads(threads)
}
