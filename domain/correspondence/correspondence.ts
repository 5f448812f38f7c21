import { z } from "zod"
import { attachmentListSchema } from "../media/attachment"
import type { MediaItem } from "../media/mediaFile"
import { idSchema, instantSchema } from "../schemas"
import { DAY_MS } from "../time"

export const correspondenceTypeSchema = z.enum(["survey", "consultation", "afterschool"])
export type CorrespondenceType = z.infer<typeof correspondenceTypeSchema>

export const questionSchema = z.object({
	id: idSchema,
	kind: z.enum(["single", "multi", "text"]),
	prompt: z.string(),
	options: z.array(z.string()),
	isRequired: z.boolean(),
})
export type Question = z.infer<typeof questionSchema>

/** Every parent reads the form, so only the response says who booked a slot. */
export const slotSchema = z.object({
	id: idSchema,
	startAt: instantSchema,
	durationMin: z.int(),
	isBooked: z.boolean(),
})
export type Slot = z.infer<typeof slotSchema>

export const courseSchema = z.object({
	id: idSchema,
	name: z.string(),
	/** Free text, such as "Tuesdays 3:00 to 4:00, gym". */
	schedule: z.string(),
	capacity: z.int(),
	taken: z.int(),
})
export type Course = z.infer<typeof courseSchema>

/** What the teacher writes. This checks types only; correspondenceInput.ts adds the limits. */
export const correspondenceContentSchema = z.object({
	type: correspondenceTypeSchema,
	title: z.string(),
	body: z.string(),
	attachments: attachmentListSchema,
	questions: z.array(questionSchema),
	slots: z.array(slotSchema),
	courses: z.array(courseSchema),
	opensAt: instantSchema.nullable(),
	dueAt: instantSchema,
	signatureRequired: z.boolean(),
})
export type CorrespondenceContent = z.infer<typeof correspondenceContentSchema>

export const correspondenceSchema = correspondenceContentSchema.extend({
	id: idSchema,
	status: z.enum(["draft", "open", "closed"]),
	/** When the automatic reminder is due; null once it is sent, or when there is none. */
	remindAt: instantSchema.nullable(),
})
export type Correspondence = z.infer<typeof correspondenceSchema>

type Schedule = Pick<Correspondence, "opensAt" | "dueAt">

export const correspondenceScopeSchema = z.object({ classId: idSchema, correspondenceId: idSchema })
export type CorrespondenceScope = z.infer<typeof correspondenceScopeSchema>

/** A form is closed from `dueAt` on, although a scheduled job sets `status` some minutes later. */
export function isFormClosed(form: Pick<Correspondence, "status" | "dueAt">, nowMs: number): boolean {
	return form.status === "closed" || (form.status === "open" && nowMs >= form.dueAt)
}

/** `opensAt` while it is in the future, otherwise null. */
export function getPendingOpensAt(
	{ opensAt }: Pick<Correspondence, "opensAt">,
	nowMs: number,
): number | null {
	return opensAt !== null && nowMs < opensAt ? opensAt : null
}

export function hasSameSchedule(first: Schedule, second: Schedule): boolean {
	return first.opensAt === second.opensAt && first.dueAt === second.dueAt
}

/** A day before `dueAt`, but not before `opensAt`. Null when that time has passed. */
export function getRemindAt(form: Schedule, nowMs: number): number | null {
	const remindAt = Math.max(form.dueAt - DAY_MS, form.opensAt ?? 0)
	return remindAt > nowMs ? remindAt : null
}

export function getCorrespondenceMediaItem({ classId, correspondenceId }: CorrespondenceScope): MediaItem {
	return { classId, itemCollection: "correspondence", itemId: correspondenceId }
}
