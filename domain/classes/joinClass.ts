import { z } from "zod"
import { MAX_CHILDREN_PER_PARENT, relationSchema } from "../roster/parentLink"
import { hasDuplicateName, studentSchema } from "../roster/student"
import { classScopeSchema } from "../schemas"
import { inviteCodeSchema } from "./inviteCode"
import { schoolClassSchema } from "./schoolClass"

/** A new parent names the class by its code. A member, who needs no code, names it by its ID. */
export const joinTargetSchema = z.union([z.object({ code: inviteCodeSchema }), classScopeSchema])
export type JoinTarget = z.infer<typeof joinTargetSchema>

/**
 * A student as a parent picks one. It has no ID, because a shared group record lists the IDs of classmates,
 * and a family must not be able to map those to names.
 */
const studentChoiceSchema = studentSchema.pick({ name: true, number: true })
export type StudentChoice = z.infer<typeof studentChoiceSchema>

/** No student has this number. It is not null, because installed apps parse `number` as an integer. */
const HIDDEN_NUMBER = 0

/** A pick needs the number only where a classmate has the same name. */
export function toStudentChoice(student: StudentChoice, classmates: StudentChoice[]): StudentChoice {
	return {
		name: student.name,
		number: hasDuplicateName(student, classmates) ? student.number : HIDDEN_NUMBER,
	}
}

export function isSameStudentChoice(choice: StudentChoice, otherChoice: StudentChoice): boolean {
	return choice.number === otherChoice.number && choice.name === otherChoice.name
}

/** What a parent sees of a class in order to pick a child. `isLinked` marks their own children. */
export const classPreviewSchema = schoolClassSchema
	.pick({ id: true, name: true, school: true, teacherName: true })
	.extend({ students: z.array(studentChoiceSchema.extend({ isLinked: z.boolean() })) })
export type ClassPreview = z.infer<typeof classPreviewSchema>

export const childSelectionSchema = z.object({
	students: z
		.array(studentChoiceSchema)
		.min(1, "Choose your child")
		.max(MAX_CHILDREN_PER_PARENT, `Choose up to ${MAX_CHILDREN_PER_PARENT} children`),
	relation: relationSchema,
})
export type ChildSelection = z.infer<typeof childSelectionSchema>

export const joinClassSchema = childSelectionSchema.extend({ target: joinTargetSchema })
