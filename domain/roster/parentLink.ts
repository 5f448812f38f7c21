import { z } from "zod"
import { idSchema, instantSchema } from "../schemas"

export const MAX_PARENTS_PER_STUDENT = 6
/** In one class. It keeps the query for a parent's children under Firestore's limit of 30 IDs. */
export const MAX_CHILDREN_PER_PARENT = 10

export const relationSchema = z.enum(["mother", "father", "guardian", "other"], "Choose your relation")
export type Relation = z.infer<typeof relationSchema>

export const parentLinkSchema = z.object({
	id: idSchema,
	classId: idSchema,
	studentId: idSchema,
	parentId: idSchema,
	parentName: z.string(),
	parentPhotoFileId: idSchema.nullable(),
	relation: relationSchema,
	status: z.enum(["unconfirmed", "confirmed"]),
	createdAt: instantSchema,
})
export type ParentLink = z.infer<typeof parentLinkSchema>

/** The derived ID limits each parent and student pair to one link. */
export function getParentLinkId(parentId: string, studentId: string): string {
	return `${parentId}_${studentId}`
}

/** "Minjun's mother". */
export function formatRelationToStudent(relation: Relation, studentLabel: string): string {
	return `${studentLabel}'s ${relation === "other" ? "family" : relation}`
}
