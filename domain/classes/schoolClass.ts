import { z } from "zod"
import { clockTimeSchema, idSchema, instantSchema } from "../schemas"

export const schoolClassSchema = z.object({
	id: idSchema,
	teacherId: idSchema,
	teacherName: z.string(),
	teacherPhotoFileId: idSchema.nullable(),
	name: z.string(),
	school: z.string(),
	year: z.int(),
	grade: z.int(),
	/** IANA time zone. */
	timeZone: z.string(),
	officeHoursStart: clockTimeSchema.nullable(),
	officeHoursEnd: clockTimeSchema.nullable(),
	/** Days of the week, with 0 for Sunday. */
	officeDays: z.array(z.int()),
	archived: z.boolean(),
	createdAt: instantSchema,
})
export type SchoolClass = z.infer<typeof schoolClassSchema>

/** "3-2" becomes "Class 3-2"; a name such as "Sunflowers" is unchanged. */
export function formatClassName(name: string): string {
	return /^\d[\w-]*$/.test(name) ? `Class ${name}` : name
}
