import { isSubset } from "es-toolkit/array/isSubset"
import { uniq } from "es-toolkit/array/uniq"
import { AppError } from "../failures"
import { buildTextSchema, MAX_TEXT_LENGTH } from "../schemas"
import {
	getPendingOpensAt,
	isFormClosed,
	type Correspondence,
	type CorrespondenceContent,
	type Question,
} from "./correspondence"
import { hasAnswer, type Answer, type CorrespondenceResponse, type Submission } from "./response"
import { findSignatureError } from "./signature"
import type { ValidationError } from "./validationError"

const textAnswerSchema = buildTextSchema(MAX_TEXT_LENGTH)

export interface Submitter {
	/** Null for the teacher, who records a paper answer. */
	parentId: string | null
	isConfirmed: boolean
}

function isSelectionFrom(selection: string[], choices: string[]): boolean {
	return isSubset(choices, selection) && uniq(selection).length === selection.length
}

function findAnswerError({ id, kind, options, isRequired }: Question, answer?: Answer): string | null {
	const missingMessage = kind === "text" ? "Enter an answer" : "Choose an answer"
	if (answer?.questionId !== id || Array.isArray(answer.value) !== (kind === "multi")) return missingMessage
	if (answer.value.length === 0) return isRequired ? missingMessage : null
	if (kind === "text") return textAnswerSchema.safeParse(answer.value).error?.issues[0]?.message ?? null
	return isSelectionFrom([answer.value].flat(), options) ? null : missingMessage
}

/** A form that offers `choices` needs a selection from them or a decline, and never both. */
function isValidBooking(selectedIds: string[], choices: { id: string }[], isDeclined: boolean): boolean {
	if (selectedIds.length === 0) return isDeclined || choices.length === 0
	const choiceIds = choices.map((choice) => choice.id)
	return !isDeclined && isSelectionFrom(selectedIds, choiceIds)
}

/** The errors that depend only on the form's frozen content. The phone and the server both check them. */
export function findSubmissionErrors(
	form: CorrespondenceContent,
	{ answers, slotId, courseIds, isDeclined, signature }: Submission,
	isPaper: boolean,
): ValidationError[] {
	const errors: ValidationError[] = []
	if (!isValidBooking(slotId === null ? [] : [slotId], form.slots, isDeclined))
		errors.push({ path: ["slotId"], message: "Choose a time" })
	if (!isValidBooking(courseIds, form.courses, isDeclined))
		errors.push({ path: ["courseIds"], message: "Choose at least one class" })
	if (answers.length > form.questions.length || (isDeclined && form.type === "survey"))
		errors.push({ path: ["answers"], message: "These answers don't match the form" })
	form.questions.forEach((question, index) => {
		const message = findAnswerError(question, answers[index])
		if (message) errors.push({ path: ["answers", index, "value"], message })
	})
	const signatureError = form.signatureRequired && !isPaper && findSignatureError(signature)
	if (signatureError) errors.push({ path: ["signature"], message: signatureError })
	return errors
}

export function assertFormNotClosed(form: Correspondence, nowMs: number): void {
	if (form.status === "draft") throw new AppError("not-found", `correspondence ${form.id} is a draft`)
	if (isFormClosed(form, nowMs))
		throw new AppError(
			"form-closed",
			`correspondence ${form.id} has status ${form.status}, dueAt ${form.dueAt}`,
		)
}

function assertSlotAvailable(form: Correspondence, slotId: string | null, nowMs: number): void {
	const slot = form.slots.find(({ id }) => id === slotId)
	if (slot?.isBooked) throw new AppError("slot-taken", `slot ${slotId} is booked`)
	if (slot && slot.startAt <= nowMs)
		throw new AppError("slot-passed", `slot ${slotId} started at ${slot.startAt}`)
}

interface SubmissionAttempt {
	form: Correspondence
	previous: CorrespondenceResponse | null
	submission: Submission
	submitter: Submitter
	nowMs: number
}

/** The server's checks of a signed or paper answer. */
export function assertSubmittable({ form, previous, submission, submitter, nowMs }: SubmissionAttempt): void {
	assertFormNotClosed(form, nowMs)
	if (getPendingOpensAt(form, nowMs) !== null)
		throw new AppError("form-not-open-yet", `opensAt ${form.opensAt} is after ${nowMs}`)

	const isPaper = submitter.parentId === null
	const [error] = findSubmissionErrors(form, submission, isPaper)
	if (error) {
		const reason = error.path[0] === "signature" ? "signature-required" : "invalid-input"
		throw new AppError(reason, `${error.path.join(".")} is invalid: ${error.message}`)
	}

	// The other parent's slot counts as taken, like anyone's, so that the result does not reveal which it is.
	const isOwnResponse = isPaper || previous?.parentId === submitter.parentId
	if (!isOwnResponse || previous?.slotId !== submission.slotId)
		assertSlotAvailable(form, submission.slotId, nowMs)
	if (previous && hasAnswer(previous) && !isOwnResponse && !submitter.isConfirmed)
		throw new AppError("replacement-unconfirmed", `the link of parent ${submitter.parentId} is unconfirmed`)

	const fullCourse = form.courses.find(
		({ id, taken, capacity }) =>
			submission.courseIds.includes(id) && !previous?.courseIds.includes(id) && taken >= capacity,
	)
	if (fullCourse) throw new AppError("course-full", `course ${fullCourse.id} is full`, fullCourse.name)
}
