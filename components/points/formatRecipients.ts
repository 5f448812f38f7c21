import type { LabeledStudent } from "../../domain/roster/student"
import { formatStudentNames } from "../students/formatStudentNames"

const MIN_WHOLE_CLASS_SIZE = 5

/** The names of the `students` in `studentIds`, or "Whole class". */
export function formatRecipients(studentIds: string[], students: LabeledStudent[]): string {
	const recipients = students.filter(({ id }) => studentIds.includes(id))
	const isWholeClass = recipients.length === students.length && students.length >= MIN_WHOLE_CLASS_SIZE
	return isWholeClass ? "Whole class" : formatStudentNames(recipients)
}
