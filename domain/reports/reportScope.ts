import type { Role } from "../auth/user"
import type { ClassScope } from "../schemas"

export type ReportStudentScope = ClassScope & { studentId: string }

export interface ReportScope extends ReportStudentScope {
	/** Whose queries run. A parent's match shared items only, and the teacher may run them too. */
	audience: Role
}

/** The deep link of the parent's More tab with one child selected. */
export function getChildPagePath({ classId, studentId }: ReportStudentScope): string {
	return `/classes/${classId}/more?studentId=${studentId}`
}
