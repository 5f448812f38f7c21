import { z } from "zod"
import {
	buildRequiredTextSchema,
	classScopeSchema,
	MAX_NAME_LENGTH,
	MAX_TITLE_LENGTH,
	timeZoneSchema,
} from "../schemas"

export const KINDERGARTEN_GRADE = 0
export const MAX_GRADE = 12
export const MIN_SCHOOL_YEAR = 2000
export const MAX_SCHOOL_YEAR = 2100

/** The fields of a class that its teacher enters. */
export const classDetailsSchema = z.object({
	name: buildRequiredTextSchema(MAX_NAME_LENGTH, "Enter a class name"),
	school: buildRequiredTextSchema(MAX_TITLE_LENGTH, "Enter your school"),
	grade: z.int("Choose a grade").min(KINDERGARTEN_GRADE).max(MAX_GRADE),
	year: z.int().min(MIN_SCHOOL_YEAR).max(MAX_SCHOOL_YEAR),
})
export type ClassDetails = z.infer<typeof classDetailsSchema>

export const createClassSchema = classScopeSchema.extend({
	details: classDetailsSchema,
	timeZone: timeZoneSchema,
})

export function formatGrade(grade: number): string {
	return grade === KINDERGARTEN_GRADE ? "Kindergarten" : `Grade ${grade}`
}
