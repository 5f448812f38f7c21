import { formatCount, formatList } from "../../helpers/formatText"
import type { LabeledStudent } from "../../hooks/useStudents"

const MAX_LISTED_NAME_COUNT = 4

/** "Ben and Leo", "Amara, Ben, Chloe and 4 others" or "Whole class". */
export function formatRecipients(studentIds: string[], students: LabeledStudent[]): string {
	const names = students.filter(({ id }) => studentIds.includes(id)).map(({ label }) => label)
	if (names.length === 0) return "No longer on the roster"
	if (names.length <= MAX_LISTED_NAME_COUNT) return formatList(names)
	if (names.length === students.length) return "Whole class"
	const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1)
	return formatList([...listedNames, formatCount(names.length - listedNames.length, "other")])
}
