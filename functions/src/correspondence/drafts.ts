import {
	correspondenceContentSchema,
	correspondenceSchema,
	getCorrespondenceMediaItem,
	getPendingOpensAt,
	getRemindAt,
	type Correspondence,
} from "../../../domain/correspondence/correspondence"
import {
	duplicateCorrespondenceSchema,
	hasSameContent,
	normalizeContent,
	saveCorrespondenceSchema,
} from "../../../domain/correspondence/correspondenceInput"
import { assertPublishable } from "../../../domain/correspondence/publication"
import { getDefaultDueAt } from "../../../domain/correspondence/templates"
import { schoolClassSchema } from "../../../domain/classes/schoolClass"
import { AppError } from "../../../domain/failures"
import { getAttachmentFileIds } from "../../../domain/media/attachment"
import { getClassRef } from "../admin"
import { assertClassTeacher } from "../authorization"
import { defineCallable } from "../callable"
import { createIfAbsent, parseOptionalDocument, readDocument } from "../documents"
import { copyAttachment } from "../media/fileContent"
import { deleteDetachedFiles } from "../media/mediaFiles"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { notifyUnansweredParents } from "./formNotifications"
import { getCorrespondenceRef } from "./references"
import { toCorrespondenceDocument } from "./storedDocuments"

/** Creates or replaces a draft, and publishes it when `isPublishing` is set. */
export const saveCorrespondence = defineCallable(saveCorrespondenceSchema, async (input, user, origin) => {
	const { classId, correspondenceId, isPublishing } = input
	await assertClassTeacher(user.id, classId)
	const nowMs = Date.now()
	const content = normalizeContent(input.content)
	if (isPublishing) assertPublishable(content, nowMs)
	const form: Correspondence = isPublishing
		? { ...content, id: correspondenceId, status: "open", remindAt: getRemindAt(content, nowMs) }
		: { ...content, id: correspondenceId, status: "draft", remindAt: null }

	const formRef = getCorrespondenceRef(input)
	const previousAttachments = await runOrderedTransaction(origin, [formRef], async (transaction) => {
		const previous = parseOptionalDocument(correspondenceSchema, await transaction.get(formRef))
		if (!previous || previous.status === "draft") transaction.set(formRef, toCorrespondenceDocument(form))
		else if (!isPublishing || !hasSameContent(content, previous))
			throw new AppError(
				"form-already-published",
				`correspondence ${form.id} is published with other content`,
			)
		return previous?.attachments ?? []
	})

	if (isPublishing)
		await notifyUnansweredParents(classId, form, { id: `form_${form.id}`, heading: "New form" })
	await deleteDetachedFiles(
		getCorrespondenceMediaItem(input),
		previousAttachments.flatMap(getAttachmentFileIds),
		form.attachments.flatMap(getAttachmentFileIds),
	)
})

/** Copies a form into a new draft, with its own files and without bookings or past times. */
export const duplicateCorrespondence = defineCallable(duplicateCorrespondenceSchema, async (input, user) => {
	await assertClassTeacher(user.id, input.classId)
	const [source, { timeZone }] = await Promise.all([
		readDocument(correspondenceContentSchema, getCorrespondenceRef(input)),
		readDocument(schoolClassSchema, getClassRef(input.classId)),
	])
	const nowMs = Date.now()
	const copyScope = { classId: input.classId, correspondenceId: input.copyId }
	const copy: Correspondence = {
		...normalizeContent({ ...source, slots: source.slots.filter((slot) => slot.startAt > nowMs) }),
		id: input.copyId,
		attachments: [],
		opensAt: getPendingOpensAt(source, nowMs),
		dueAt: source.dueAt > nowMs ? source.dueAt : getDefaultDueAt(nowMs, timeZone),
		status: "draft",
		remindAt: null,
	}
	for (const attachment of source.attachments) {
		copy.attachments.push(
			await copyAttachment(
				attachment,
				getCorrespondenceMediaItem(input),
				getCorrespondenceMediaItem(copyScope),
			),
		)
	}
	await createIfAbsent(getCorrespondenceRef(copyScope), toCorrespondenceDocument(copy))
})
