import { uniqBy } from "es-toolkit/array/uniqBy"
import { pick } from "es-toolkit/object/pick"
import { DAY_MS } from "../time"
import type { Correspondence } from "./correspondence"
import {
	getAnswerValues,
	type CorrespondenceResponse,
	type ResponseContent,
	type ResponseRevision,
} from "./response"

/**
 * The text that a revision's hash covers. It holds only fields that freeze at publication, in a fixed
 * order, so the hash can be recomputed from the form and the revision at any later time.
 */
export function serializeSignedContent(
	form: Correspondence,
	studentId: string,
	content: ResponseContent,
): string {
	const slot = form.slots.find(({ id }) => id === content.slotId)
	return JSON.stringify({
		correspondenceId: form.id,
		studentId,
		title: form.title,
		body: form.body,
		attachments: form.attachments.map((attachment) => pick(attachment, ["fileId", "name", "sizeBytes"])),
		questions: form.questions.map(({ id, prompt, options }) => ({
			prompt,
			options,
			answer: getAnswerValues(content, id),
		})),
		slot: slot ? pick(slot, ["startAt", "durationMin"]) : null,
		courses: form.courses
			.filter(({ id }) => content.courseIds.includes(id))
			.map((course) => pick(course, ["name", "schedule"])),
	})
}

/** Equal for two answers that make the same choices, whatever their text and their order of selection. */
function getChoiceKey(form: Correspondence, content: ResponseContent): string {
	const optionFlags = form.questions.flatMap(({ id, options }) =>
		options.map((option) => getAnswerValues(content, id).includes(option)),
	)
	const courseFlags = form.courses.map(({ id }) => content.courseIds.includes(id))
	return `${[...optionFlags, ...courseFlags].map(Number).join("")}/${content.slotId ?? ""}`
}

export function hasConflictingAnswers({ parentChoices }: CorrespondenceResponse): boolean {
	return uniqBy(parentChoices, (choices) => choices.choiceKey).length > 1
}

export function omitParentChoices(
	response: CorrespondenceResponse | null,
	parentId: string | null,
): Pick<CorrespondenceResponse, "parentChoices" | "parentIds"> {
	const parentChoices = response?.parentChoices.filter((choices) => choices.parentId !== parentId) ?? []
	return { parentChoices, parentIds: parentChoices.map((choices) => choices.parentId) }
}

/** The form after the slot and seats of `previous` are released and those of `next` are taken. */
export function moveBookings(
	form: Correspondence,
	previous: ResponseContent | null,
	next: ResponseContent,
): Correspondence {
	const countSeats = (content: ResponseContent | null, courseId: string): number =>
		content?.courseIds.includes(courseId) ? 1 : 0
	return {
		...form,
		slots: form.slots.map((slot) => ({
			...slot,
			isBooked: slot.id === next.slotId || (slot.isBooked && slot.id !== previous?.slotId),
		})),
		courses: form.courses.map((course) => ({
			...course,
			taken: course.taken - countSeats(previous, course.id) + countSeats(next, course.id),
		})),
	}
}

/** The response after `revision`. `isConfirmed` is the status of its author's link. */
export function applyRevision(
	form: Correspondence,
	previous: CorrespondenceResponse | null,
	revision: ResponseRevision,
	isConfirmed: boolean,
): CorrespondenceResponse {
	const parentId = revision.kind === "submission" ? revision.authorId : null
	const { parentChoices } = omitParentChoices(previous, revision.authorId)
	if (parentId !== null) parentChoices.push({ parentId, choiceKey: getChoiceKey(form, revision) })
	const slot = form.slots.find(({ id }) => id === revision.slotId)
	const hasSlotReminder = slot && parentId !== null && slot.startAt - DAY_MS > revision.createdAt
	return {
		...pick(revision, [
			"correspondenceId",
			"studentId",
			"kind",
			"answers",
			"slotId",
			"courseIds",
			"isDeclined",
		]),
		revisionId: revision.id,
		parentId,
		isConfirmed,
		parentChoices,
		parentIds: parentChoices.map((choices) => choices.parentId),
		slotRemindAt: hasSlotReminder ? slot.startAt - DAY_MS : null,
		submittedAt: revision.createdAt,
	}
}
