import type { ParentLink } from "../../domain/roster/parentLink"
import type { LabeledStudent } from "../../domain/roster/student"
import { formatCount, formatList } from "../../helpers/formatText"

function formatFamily({ id, label }: LabeledStudent, links: ParentLink[] | undefined): string {
	if (!links) return `${label}'s family`
	const parentNames = links
		.filter((link) => link.studentId === id && link.status === "confirmed")
		.map((link) => link.parentName)
	return `${label}'s family: ${formatList(parentNames) || "once a parent is confirmed"}`
}

/** Names every family that sharing opens a record to. `links` is undefined when they cannot be loaded. */
export function formatRecordAudience(
	studentIds: string[],
	students: LabeledStudent[],
	links: ParentLink[] | undefined,
): string {
	const families = students
		.filter(({ id }) => studentIds.includes(id))
		.map((student) => formatFamily(student, links))
	const archivedCount = studentIds.length - families.length
	if (archivedCount > 0)
		families.push(`The parents of ${formatCount(archivedCount, "deleted student")}, if restored`)
	return `${families.map((family) => `• ${family}`).join("\n")}\n\nFamilies aren't shown the list of students.`
}
