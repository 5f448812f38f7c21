import type { Membership } from "../classes/membership"
import { isFormClosed, type Correspondence } from "./correspondence"
import { findSubmissionStatus, isAnsweredFor, type StudentSubmissions } from "./submissionStatus"

export interface UnansweredForm {
	classId: string
	form: Correspondence
	studentId: string
}

/** One item for each open form and each of the parent's children who has no answer to it. */
export function findUnansweredForms(
	{ classId, userId, studentIds }: Pick<Membership, "classId" | "userId" | "studentIds">,
	forms: Correspondence[],
	submissions: StudentSubmissions[],
	nowMs: number,
): UnansweredForm[] {
	return forms
		.filter((form) => !isFormClosed(form, nowMs))
		.flatMap((form) => studentIds.map((studentId) => ({ classId, form, studentId })))
		.filter(
			({ form, studentId }) => !isAnsweredFor(findSubmissionStatus(submissions, form.id, studentId), userId),
		)
}
