import { z } from "zod"
import { buildRequiredTextSchema, idSchema, MAX_NAME_LENGTH } from "../schemas"
import { studentIdsSchema } from "./pointAward"

export const studentGroupSchema = z.object({ id: idSchema, name: z.string(), studentIds: z.array(idSchema) })
export type StudentGroup = z.infer<typeof studentGroupSchema>

export const studentGroupInputSchema = studentGroupSchema.extend({
	name: buildRequiredTextSchema(MAX_NAME_LENGTH, "Enter a group name"),
	studentIds: studentIdsSchema,
})
