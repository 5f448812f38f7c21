import { compact } from "es-toolkit"
import type { ClassRecord } from "../../domain/records/classRecord"
import { findMentionedStudents } from "../../domain/records/mentionedStudents"
import type { ParentLink } from "../../domain/roster/parentLink"
import { formatCount, formatList } from "../../helpers/formatText"
import type { LabeledStudent } from "../../hooks/useStudents"

function describeFamily({ id, label }: LabeledStudent, links: ParentLink[] | undefined): string {
	if (!links) return `${label}'s family`
	const parentNames = links
		.filter((link) => link.studentId === id && link.status === "confirmed")
		.map((link) => link.parentName)
	return `${label}'s family: ${formatList(parentNames) || "once a parent is confirmed"}`
}

/** Names every family that sharing opens a record to. `links` is undefined when they cannot be loaded. */
export function describeRecordAudience(
	{ studentIds, text }: Pick<ClassRecord, "studentIds" | "text">,
	students: LabeledStudent[],
	links: ParentLink[] | undefined,
): string {
	const families = students
		.filter(({ id }) => studentIds.includes(id))
		.map((student) => describeFamily(student, links))
	const archivedCount = studentIds.length - families.length
	if (archivedCount > 0)
		families.push(`The family of ${formatCount(archivedCount, "deleted student")}, if restored`)
	const mentionedNames = findMentionedStudents(text, students).map((student) => student.name)
	return compact([
		mentionedNames.length > 0 &&
			`Your text names ${formatList(mentionedNames)}. Every family below will read it as written.`,
		families.map((family) => `• ${family}`).join("\n"),
		"Families aren't shown the list of students.",
	]).join("\n\n")
}
