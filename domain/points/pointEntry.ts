import { z } from "zod"
import {
	buildRequiredTextSchema,
	calendarDateSchema,
	idSchema,
	instantSchema,
	MAX_NAME_LENGTH,
} from "../schemas"

export const MAX_POINT_AMOUNT = 10

/** What the teacher chooses for an award, and can correct later. */
export const pointDetailsSchema = z.object({
	amount: z
		.int()
		.refine(
			(amount) => amount !== 0 && Math.abs(amount) <= MAX_POINT_AMOUNT,
			`Choose an amount from −${MAX_POINT_AMOUNT} to ${MAX_POINT_AMOUNT}, other than 0`,
		),
	// Normalized so that reasons that look the same are summed together.
	reason: buildRequiredTextSchema(MAX_NAME_LENGTH, "Enter a reason").overwrite((reason) =>
		reason.normalize().replace(/\s+/g, " "),
	),
	shared: z.boolean(),
})
export type PointDetails = z.infer<typeof pointDetailsSchema>

export const pointEntrySchema = z.object({
	id: z.string(),
	awardId: idSchema,
	studentId: idSchema,
	amount: z.int(),
	reason: z.string(),
	shared: z.boolean(),
	awardedAt: instantSchema,
	/** The day of `awardedAt` in the class's time zone. */
	date: calendarDateSchema,
	/** When the entry last became shared; null while it is private. */
	sharedAt: instantSchema.nullable(),
})
export type PointEntry = z.infer<typeof pointEntrySchema>

/** The adjacent amount in `direction`, skipping 0. */
export function stepAmount(amount: number, direction: 1 | -1): number {
	return amount + direction === 0 ? direction : amount + direction
}

export function applyEntryChanges(
	entry: PointEntry,
	changes: Partial<PointDetails>,
	nowMs: number,
): PointEntry {
	const changedEntry = { ...entry, ...changes }
	return { ...changedEntry, sharedAt: changedEntry.shared ? (entry.sharedAt ?? nowMs) : null }
}
