import { sortBy } from "es-toolkit/array/sortBy"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { AppError } from "../failures"
import {
	getRemindAt,
	hasSameSchedule,
	type Correspondence,
	type CorrespondenceContent,
	type Course,
	type Question,
} from "./correspondence"
import { draftContentSchema, MIN_OPTION_COUNT, type Amendment } from "./correspondenceInput"
import { correspondenceFailureMessages } from "./failureMessages"
import { hasOverlappingSlots } from "./slots"
import type { ValidationError } from "./validationError"

function findQuestionErrors({ kind, prompt, options }: Question, index: number): ValidationError[] {
	const path = ["questions", index]
	const errors: ValidationError[] = []
	if (prompt === "") errors.push({ path: [...path, "prompt"], message: "Enter the question" })
	if (kind === "text") return errors
	if (options.length < MIN_OPTION_COUNT)
		errors.push({ path: [...path, "prompt"], message: `Add at least ${MIN_OPTION_COUNT} options` })
	options.forEach((option, optionIndex) => {
		const optionPath = [...path, "options", optionIndex]
		if (option === "") errors.push({ path: optionPath, message: "Enter this option" })
		else if (options.indexOf(option) < optionIndex)
			errors.push({ path: optionPath, message: "This option is listed twice" })
	})
	return errors
}

function findCourseErrors({ name, capacity }: Course, index: number, courses: Course[]): ValidationError[] {
	const errors: ValidationError[] = []
	if (name === "") errors.push({ path: ["courses", index, "name"], message: "Enter the class name" })
	else if (courses.findIndex((course) => course.name === name) < index)
		errors.push({ path: ["courses", index, "name"], message: "Another class has this name" })
	if (capacity < 1) errors.push({ path: ["courses", index, "capacity"], message: "Offer at least 1 seat" })
	return errors
}

export function findScheduleErrors(
	{ opensAt, dueAt }: Pick<Correspondence, "opensAt" | "dueAt">,
	nowMs: number,
): ValidationError[] {
	if (dueAt <= nowMs) return [{ path: ["dueAt"], message: correspondenceFailureMessages["due-date-passed"] }]
	if (opensAt !== null && opensAt >= dueAt)
		return [{ path: ["opensAt"], message: "Open before the due date" }]
	return []
}

/** What a draft still lacks before it can be published. */
export function findPublicationErrors(content: CorrespondenceContent, nowMs: number): ValidationError[] {
	const { type, questions, slots, courses, signatureRequired } = content
	const errors = [
		...questions.flatMap(findQuestionErrors),
		...courses.flatMap(findCourseErrors),
		...findScheduleErrors(content, nowMs),
	]
	if (type === "survey" && questions.length === 0 && !signatureRequired)
		errors.push({ path: ["signatureRequired"], message: "Add a question, or ask for a signature" })
	if (type === "consultation" && !slots.some((slot) => slot.startAt > nowMs))
		errors.push({ path: ["slots"], message: "Add at least one time in the future" })
	if (hasOverlappingSlots(slots))
		errors.push({ path: ["slots"], message: correspondenceFailureMessages["slots-overlap"] })
	if (type === "afterschool" && courses.length === 0)
		errors.push({ path: ["courses"], message: "Add at least one class" })
	return errors
}

function assertValidForm(dueAt: number, errors: ValidationError[], nowMs: number): void {
	// The device's clock may be behind, so this error can pass the form's own validation.
	if (dueAt <= nowMs) throw new AppError("due-date-passed", `dueAt ${dueAt} is not after ${nowMs}`)
	if (errors.length > 0) throw new AppError("invalid-input", `invalid form: ${JSON.stringify(errors)}`)
}

export function assertPublishable(content: CorrespondenceContent, nowMs: number): void {
	assertValidForm(content.dueAt, findPublicationErrors(content, nowMs), nowMs)
}

/** The open form after `amendment`. Applying the same amendment twice changes nothing more. */
export function applyAmendment(form: Correspondence, amendment: Amendment, nowMs: number): Correspondence {
	const schedule = { dueAt: amendment.dueAt, opensAt: form.type === "afterschool" ? amendment.opensAt : null }
	assertValidForm(schedule.dueAt, findScheduleErrors(schedule, nowMs), nowMs)

	const newSlots = (form.type === "consultation" ? amendment.addedSlots : [])
		.map((slot) => ({ ...slot, isBooked: false }))
		.filter((slot) => !form.slots.some((existing) => isEqual({ ...existing, isBooked: false }, slot)))
	const slots = sortBy([...form.slots, ...newSlots], ["startAt"])
	if (hasOverlappingSlots(slots)) throw new AppError("slots-overlap", "addedSlots overlap other slots")
	const { error } = draftContentSchema.shape.slots.safeParse(slots)
	if (error) throw new AppError("invalid-input", `invalid slots: ${error.message}`)

	const courses = form.courses.map((course) => {
		const change = amendment.capacities.find(({ courseId }) => courseId === course.id)
		return { ...course, capacity: Math.max(course.capacity, change?.capacity ?? 0) }
	})
	const isRescheduled = !hasSameSchedule(schedule, form)
	const remindAt = isRescheduled || form.status === "closed" ? getRemindAt(schedule, nowMs) : form.remindAt
	return { ...form, ...schedule, slots, courses, remindAt, status: "open" }
}
