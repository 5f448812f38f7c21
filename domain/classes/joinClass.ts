import { uniq } from "es-toolkit"
import { z } from "zod"
import { MAX_CHILDREN_PER_PARENT, relationSchema } from "../roster/parentLink"
import { studentSchema } from "../roster/student"
import { classScopeSchema, idSchema } from "../schemas"
import { inviteCodeSchema } from "./inviteCode"
import { schoolClassSchema } from "./schoolClass"

/** A new parent names the class by its code. A member, who needs no code, names it by its ID. */
export const joinTargetSchema = z.union([z.object({ code: inviteCodeSchema }), classScopeSchema])
export type JoinTarget = z.infer<typeof joinTargetSchema>

/** What a parent sees of a class in order to pick a child. */
export const classPreviewSchema = schoolClassSchema
	.pick({ id: true, name: true, school: true, teacherName: true })
	.extend({ students: z.array(studentSchema) })
export type ClassPreview = z.infer<typeof classPreviewSchema>

export const childSelectionSchema = z.object({
	studentIds: z
		.array(idSchema)
		.min(1, "Choose your child")
		.max(MAX_CHILDREN_PER_PARENT, `Choose up to ${MAX_CHILDREN_PER_PARENT} children`)
		.overwrite(uniq),
	relation: relationSchema,
})
export type ChildSelection = z.infer<typeof childSelectionSchema>

export const joinClassSchema = childSelectionSchema.extend({ target: joinTargetSchema })
