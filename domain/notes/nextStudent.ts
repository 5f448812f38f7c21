import type { Student } from "../roster/student"

/** The student who follows the last selected one in `students`; undefined at the end of the roster. */
export function findNextStudent<Item extends Student>(
	students: Item[],
	selectedIds: string[],
): Item | undefined {
	const lastIndex = students.findLastIndex((student) => selectedIds.includes(student.id))
	return lastIndex === -1 ? undefined : students[lastIndex + 1]
}
