import type { DocumentData, Query, QueryDocumentSnapshot } from "firebase-admin/firestore"
import { schoolClassSchema } from "../../../domain/classes/schoolClass"
import { correspondenceSchema, isFormClosed } from "../../../domain/correspondence/correspondence"
import { correspondenceResponseSchema } from "../../../domain/correspondence/response"
import { formatSlot } from "../../../domain/correspondence/slots"
import { parseDocument } from "../../../domain/documents"
import { firestore, getClassRef, getOwningClassId } from "../admin"
import { readDocument } from "../documents"
import { sendNotifications } from "../notifications/sendNotifications"
import { processJobItems } from "../scheduledJob"
import { isWriteConflict } from "../writeConflicts"
import { notifyUnansweredParents, prepareSignerNotification } from "./formNotifications"
import { CLOSED_FORM_FIELDS } from "./lifecycle"
import { getCorrespondenceRef } from "./references"

type DocumentHandler = (classId: string, snapshot: QueryDocumentSnapshot) => Promise<unknown>

/**
 * Handles each matching document and then writes `doneFields`, which take it out of `query`. A document
 * that changed in the meantime is left for the next run, and one that fails does not stop the others.
 */
async function processDocuments(
	query: Query,
	doneFields: DocumentData,
	handleDocument?: DocumentHandler,
): Promise<void> {
	await processJobItems("documents", (await query.get()).docs, async (snapshot) => {
		try {
			await handleDocument?.(getOwningClassId(snapshot.ref), snapshot)
			await snapshot.ref.update(doneFields, { lastUpdateTime: snapshot.updateTime })
		} catch (error) {
			if (!isWriteConflict(error)) throw error
		}
	})
}

export function closeOverdueCorrespondence(nowMs: number): Promise<void> {
	return processDocuments(
		firestore
			.collectionGroup("correspondence")
			.where("status", "==", "open")
			.where("dueAt", "<=", new Date(nowMs)),
		CLOSED_FORM_FIELDS,
	)
}

export function sendDueDateReminders(nowMs: number): Promise<void> {
	const query = firestore.collectionGroup("correspondence").where("remindAt", "<=", new Date(nowMs))
	return processDocuments(query, { remindAt: null }, async (classId, snapshot) => {
		const form = parseDocument(correspondenceSchema, snapshot)
		if (isFormClosed(form, nowMs)) return
		await notifyUnansweredParents(classId, form, {
			id: `form-due_${form.id}_${form.dueAt}`,
			heading: "Due soon",
		})
	})
}

export function sendConsultationReminders(nowMs: number): Promise<void> {
	const query = firestore.collectionGroup("responses").where("slotRemindAt", "<=", new Date(nowMs))
	return processDocuments(query, { slotRemindAt: null }, async (classId, snapshot) => {
		const { correspondenceId, studentId, parentId, slotId, revisionId } = parseDocument(
			correspondenceResponseSchema,
			snapshot,
		)
		if (parentId === null) return
		const scope = { classId, correspondenceId, studentId }
		const [schoolClass, form] = await Promise.all([
			readDocument(schoolClassSchema, getClassRef(classId)),
			readDocument(correspondenceSchema, getCorrespondenceRef(scope)),
		])
		const slot = form.slots.find(({ id }) => id === slotId)
		if (!slot || slot.startAt <= nowMs || schoolClass.archived) return
		const { parentIds, content } = await prepareSignerNotification(parentId, scope, {
			id: `consultation_${revisionId}`,
			title: `Consultation on ${formatSlot(slot, schoolClass.timeZone)}`,
			body: form.title,
		})
		await sendNotifications(parentIds, content)
	})
}
