import { formatList } from "../../helpers/formatText"
import type { LabeledStudent } from "../../hooks/useStudents"

const MAX_NAME_COUNT = 4

/** "Ben and Leo", or "Ben, Farah, Leo and 5 more". */
export function formatStudentNames(students: LabeledStudent[]): string {
	const labels = students.map((student) => student.label)
	if (labels.length <= MAX_NAME_COUNT) return formatList(labels) || "Deleted student"
	const shownLabels = labels.slice(0, MAX_NAME_COUNT - 1)
	return formatList([...shownLabels, `${labels.length - shownLabels.length} more`])
}
