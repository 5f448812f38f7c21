import { sortBy } from "es-toolkit/array/sortBy"
import { useMemo } from "react"
import type { Membership } from "../domain/classes/membership"
import type { ParentLink } from "../domain/roster/parentLink"
import { getStudentLabel, type LabeledStudent } from "../domain/roster/student"
import {
	activeStudentsSubscription,
	linkedStudentsSubscription,
	ownParentLinksSubscription,
	parentLinksSubscription,
} from "../services/roster/rosterSubscriptions"
import { useCurrentClass } from "./useCurrentClass"
import { useSubscription, type QueryResult } from "./useSubscription"

/** The students that a membership may read, by number: all active ones, or a parent's children. */
export function useMemberStudents({ classId, role, studentIds }: Membership): QueryResult<LabeledStudent[]> {
	const activeStudents = useSubscription(activeStudentsSubscription, role === "teacher" ? { classId } : null)
	const linkedStudents = useSubscription(
		linkedStudentsSubscription,
		role === "parent" ? { classId, studentIds } : null,
	)
	const result = role === "teacher" ? activeStudents : linkedStudents
	const students = result.data
	const data = useMemo(
		() =>
			students &&
			sortBy(students, ["number", "name"]).map((student) => ({
				...student,
				label: getStudentLabel(student, students),
			})),
		[students],
	)
	return { ...result, data }
}

export function useStudents(): QueryResult<LabeledStudent[]> {
	return useMemberStudents(useCurrentClass().membership)
}

/** Every link in the class for the teacher; a parent's own links otherwise. */
export function useParentLinks(): QueryResult<ParentLink[]> {
	const { classId, isTeacher } = useCurrentClass()
	return useSubscription(isTeacher ? parentLinksSubscription : ownParentLinksSubscription, { classId })
}
