import { formatNames } from "../../helpers/formatText"
import type { LabeledStudent } from "../../hooks/useStudents"

export function formatStudentNames(students: LabeledStudent[]): string {
	return formatNames(students.map((student) => student.label)) || "Deleted student"
}
