import type { LabeledStudent } from "../../domain/roster/student"
import { formatNames } from "../../helpers/formatText"

export function formatStudentNames(students: LabeledStudent[]): string {
	return formatNames(students.map((student) => student.label)) || "Deleted student"
}
