import type { Role } from "../auth/user"
import type { StudentScope } from "../schemas"

export interface ReportScope extends StudentScope {
	/** Whose queries run. A parent's match shared items only, and the teacher may run them too. */
	audience: Role
}

/** The deep link of the parent's More tab with one child selected. */
export function getChildPagePath({ classId, studentId }: StudentScope): string {
	return `/classes/${classId}/more?studentId=${studentId}`
}
