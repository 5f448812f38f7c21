import type { LabeledStudent } from "../../domain/roster/student"
import { useStudents } from "../../hooks/useStudents"
import { deriveResult, type QueryResult } from "../../hooks/useSubscription"

/** `student.data` is null when `studentId` is not on the roster. */
export function useRosterStudent(studentId: string): {
	student: QueryResult<LabeledStudent | null>
	students: LabeledStudent[]
} {
	const roster = useStudents()
	const student = roster.data && (roster.data.find(({ id }) => id === studentId) ?? null)
	return { student: deriveResult([roster], student), students: roster.data ?? [] }
}
