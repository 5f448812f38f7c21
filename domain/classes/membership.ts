import { z } from "zod"
import { roleSchema } from "../auth/user"
import { idSchema, instantSchema } from "../schemas"

export const membershipSchema = z.object({
	userId: idSchema,
	classId: idSchema,
	role: roleSchema,
	studentIds: z.array(idSchema),
	confirmedStudentIds: z.array(idSchema),
	isClassArchived: z.boolean(),
	joinedAt: instantSchema,
})
export type Membership = z.infer<typeof membershipSchema>

/** IDs of the classes in which `current` grants less access than `previous` did. */
export function findClassIdsWithLostAccess(previous: Membership[], current: Membership[]): string[] {
	const hasLostAccess = (before: Membership): boolean => {
		const after = current.find((membership) => membership.classId === before.classId)
		return (
			!after ||
			before.studentIds.some((studentId) => !after.studentIds.includes(studentId)) ||
			before.confirmedStudentIds.some((studentId) => !after.confirmedStudentIds.includes(studentId))
		)
	}
	return previous.filter(hasLostAccess).map((membership) => membership.classId)
}
