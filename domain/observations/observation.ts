import { z } from "zod"
import type { Student } from "../roster/student"
import { calendarDateSchema, idSchema, instantSchema, type ClassScope } from "../schemas"

/** An observation is a progress note or a class record. These are the fields that both have. */
export const observationSchema = z.object({
	id: idSchema,
	text: z.string(),
	date: calendarDateSchema,
	shared: z.boolean(),
	/** Server time at which it was last shared; null while it is private. */
	sharedAt: instantSchema.nullable(),
	/** Device time at which it was written. It orders the observations of one date. */
	createdAt: instantSchema,
})
export type Observation = z.infer<typeof observationSchema>

/** What replaces a deleted observation; it parses to null. It has no `date`, so no list query matches it. */
export const tombstoneSchema = z.object({ deletedAt: instantSchema }).transform(() => null)

/** Identifies one observation. It is also the `MediaItem` of that observation's files. */
export const observationKeySchema = z.object({
	classId: idSchema,
	itemCollection: z.enum(["progressNotes", "classRecords"]),
	itemId: idSchema,
})
export type ObservationKey = z.infer<typeof observationKeySchema>

/** How many items of each type a student report loads first. */
export const REPORT_PAGE_SIZE = 5

export const MIN_DATE = "0000-01-01"
export const MAX_DATE = "9999-12-31"

/** One student's observations. Both dates are included, and null leaves that end open. */
export interface StudentDateScope extends ClassScope {
	studentId: string
	startDate: string | null
	endDate: string | null
}

/** Drops IDs that are not in `students`, which a draft holds when a student was deleted after it was saved. */
export function buildStudentIdsSchema(students: Student[]): z.ZodType<string[], string[]> {
	return z
		.array(z.string())
		.transform((selectedIds) => students.map(({ id }) => id).filter((id) => selectedIds.includes(id)))
		.refine((studentIds) => studentIds.length > 0, "Choose a student")
}
