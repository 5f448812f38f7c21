import { uniq } from "es-toolkit/array/uniq"
import { z } from "zod"
import { MAX_STUDENTS_PER_CLASS } from "../roster/student"
import { idSchema, instantSchema } from "../schemas"
import { toCalendarDate } from "../time"
import { pointDetailsSchema, pointEntrySchema, type PointDetails, type PointEntry } from "./pointEntry"

export const studentIdsSchema = z
	.array(idSchema)
	.min(1, "Choose at least one student")
	.max(MAX_STUDENTS_PER_CLASS)

export const awardScopeSchema = z.object({ classId: idSchema, awardId: idSchema })
export type AwardScope = z.infer<typeof awardScopeSchema>

/** Some or all of one award's entries. */
export const entrySelectionSchema = awardScopeSchema.extend({ studentIds: studentIdsSchema })
export type EntrySelection = z.infer<typeof entrySelectionSchema>

export const awardRequestSchema = entrySelectionSchema.extend({
	...pointDetailsSchema.shape,
	/** The device's time, so that an award made offline keeps its day. */
	awardedAt: instantSchema,
})
export type AwardRequest = z.infer<typeof awardRequestSchema>

export const updatePointEntriesSchema = entrySelectionSchema.extend({ changes: pointDetailsSchema.partial() })

/** An award's current entries. An undone award has none. */
export const pointAwardSchema = z.object({ id: idSchema, entries: z.array(pointEntrySchema) })
export type PointAward = z.infer<typeof pointAwardSchema>

/** Entries of one award that have the same details. */
export interface EntryGroup extends PointDetails {
	awardId: string
	awardedAt: number
	studentIds: string[]
}

export function getPointEntryId(awardId: string, studentId: string): string {
	return `${awardId}_${studentId}`
}

export function buildAwardEntries(request: AwardRequest, timeZone: string, nowMs: number): PointEntry[] {
	const { awardId, amount, reason, shared } = request
	// A device clock that runs ahead must not put an award in a future week.
	const awardedAt = Math.min(request.awardedAt, nowMs)
	const date = toCalendarDate(awardedAt, timeZone)
	return uniq(request.studentIds).map((studentId) => ({
		id: getPointEntryId(awardId, studentId),
		awardId,
		studentId,
		amount,
		reason,
		shared,
		awardedAt,
		date,
		sharedAt: shared ? nowMs : null,
	}))
}

/** One group, unless the award was corrected for only some of its students. */
export function groupAwardEntries({ entries }: PointAward): EntryGroup[] {
	const groups = new Map<string, EntryGroup>()
	for (const { awardId, awardedAt, studentId, amount, reason, shared } of entries) {
		const key = JSON.stringify([amount, reason, shared])
		const studentIds = [...(groups.get(key)?.studentIds ?? []), studentId]
		groups.set(key, { awardId, awardedAt, amount, reason, shared, studentIds })
	}
	return [...groups.values()]
}
