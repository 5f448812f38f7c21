import { sumBy } from "es-toolkit"
import {
	correspondenceSchema,
	correspondenceScopeSchema,
	getCorrespondenceMediaItem,
	hasSameSchedule,
	isFormClosed,
	type Correspondence,
} from "../../../domain/correspondence/correspondence"
import {
	amendCorrespondenceSchema,
	remindUnansweredSchema,
} from "../../../domain/correspondence/correspondenceInput"
import { applyAmendment } from "../../../domain/correspondence/publication"
import { assertFormNotClosed } from "../../../domain/correspondence/submissionValidation"
import { AppError } from "../../../domain/failures"
import { firestore, getClassCollection } from "../admin"
import { assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"
import { parseOptionalDocument, parseRequiredDocument, readDocument } from "../documents"
import { deleteItemFiles } from "../media/mediaFiles"
import { addNotifications } from "../notifications/sendNotifications"
import {
	assertLatestRequest,
	getRequestTimeRefs,
	runOrderedTransaction,
	writeRequestTimes,
} from "../requestOrder/requestOrder"
import { notifyUnansweredParents, prepareParentNotification } from "./formNotifications"
import { runFormUpdate } from "./formUpdates"
import { CLOSED_FORM_FIELDS } from "./lifecycle"
import { getCorrespondenceRef, getSubmissionSummaryRef } from "./references"
import { toCorrespondenceDocument } from "./storedDocuments"

function countBookableUnits({ slots, courses }: Correspondence): number {
	return slots.length + sumBy(courses, (course) => course.capacity)
}

/** Moves the dates, adds slots and raises capacities. With `isReopening`, it also opens a closed form. */
export const amendCorrespondence = defineCallable(amendCorrespondenceSchema, async (input, user, origin) => {
	await assertClassTeacher(user.id, input.classId)
	const formRef = getCorrespondenceRef(input)
	await runFormUpdate(input, async () => {
		const [snapshot, ...requestTimes] = await firestore.getAll(
			formRef,
			...getRequestTimeRefs(origin, [formRef]),
		)
		assertLatestRequest(origin, requestTimes)
		const previous = parseOptionalDocument(correspondenceSchema, snapshot)
		if (!snapshot || !previous || previous.status === "draft")
			throw new AppError("not-found", `correspondence ${input.correspondenceId} is not published`)
		const nowMs = Date.now()
		if (!input.isReopening) assertFormNotClosed(previous, nowMs)
		const form = applyAmendment(previous, input.amendment, nowMs)
		const batch = firestore.batch()
		batch.update(formRef, toCorrespondenceDocument(form), { lastUpdateTime: snapshot.updateTime })
		writeRequestTimes(batch, origin, requestTimes)

		const isReopened = isFormClosed(previous, nowMs)
		const hasMoreUnits = countBookableUnits(form) > countBookableUnits(previous)
		// A repeated request finds its changes in `previous`, so only the first one notifies.
		if (isReopened || hasMoreUnits || !hasSameSchedule(form, previous)) {
			const { parentIds, content } = await prepareParentNotification(input.classId, form, {
				id: `form-amended_${form.id}_${nowMs}`,
				heading: isReopened ? "Form reopened" : "Form updated",
				isIncludingDeclined: hasMoreUnits,
			})
			addNotifications(batch, parentIds, content)
		}
		await batch.commit()
	})
})

export const closeCorrespondence = defineCallable(correspondenceScopeSchema, async (input, user, origin) => {
	await assertClassTeacher(user.id, input.classId)
	const formRef = getCorrespondenceRef(input)
	await runOrderedTransaction(origin, [formRef], async (transaction) => {
		const form = await transaction.get(formRef)
		if (parseRequiredDocument(correspondenceSchema, form).status === "open")
			transaction.update(formRef, CLOSED_FORM_FIELDS)
	})
})

/** Deletes a draft, or a published form that nobody has answered. Signed answers are never deleted here. */
export const deleteCorrespondence = defineCallable(correspondenceScopeSchema, async (input, user, origin) => {
	await assertClassTeacher(user.id, input.classId)
	await runOrderedTransaction(origin, [getCorrespondenceRef(input)], async (transaction) => {
		const responses = await transaction.get(
			getClassCollection(input.classId, "responses")
				.where("correspondenceId", "==", input.correspondenceId)
				.limit(1),
		)
		if (!responses.empty)
			throw new AppError("form-has-responses", `correspondence ${input.correspondenceId} has responses`)
		transaction.delete(getCorrespondenceRef(input)).delete(getSubmissionSummaryRef(input))
	})
	await deleteItemFiles(getCorrespondenceMediaItem(input))
})

export const remindUnansweredParents = defineCallable(remindUnansweredSchema, async (input, user) => {
	await assertClassTeacher(user.id, input.classId)
	const form = await readDocument(correspondenceSchema, getCorrespondenceRef(input))
	assertFormNotClosed(form, Date.now())
	const parentCount = await notifyUnansweredParents(input.classId, form, {
		id: `form-reminder_${input.reminderId}`,
		heading: "Please answer",
	})
	await getSubmissionSummaryRef(input).set({ remindedAt: new Date() }, { merge: true })
	return { parentCount }
})
