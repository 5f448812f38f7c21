import { z } from "zod"
import { idSchema } from "../schemas"

export const MAX_STUDENTS_PER_CLASS = 100

export const studentSchema = z.object({
	id: idSchema,
	name: z.string(),
	number: z.int(),
	archived: z.boolean(),
})
export type Student = z.infer<typeof studentSchema>

/** The student's name, followed by the number when a classmate has the same name. */
export function getStudentLabel(
	student: Pick<Student, "id" | "name" | "number">,
	classmates: Pick<Student, "id" | "name">[],
): string {
	const hasDuplicateName = classmates.some(({ id, name }) => id !== student.id && name === student.name)
	return hasDuplicateName ? `${student.name} (No. ${student.number})` : student.name
}
