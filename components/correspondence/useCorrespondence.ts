import { sortBy } from "es-toolkit/array/sortBy"
import type { Membership } from "../../domain/classes/membership"
import type { Correspondence } from "../../domain/correspondence/correspondence"
import type { ResponseRevision } from "../../domain/correspondence/response"
import type { StudentSubmissions } from "../../domain/correspondence/submissionStatus"
import { findUnansweredForms, type UnansweredForm } from "../../domain/correspondence/toDo"
import { buildStudentResults, type StudentResult } from "../../helpers/correspondence/studentResults"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useNow } from "../../hooks/useNow"
import { useParentLinks, useStudents } from "../../hooks/useStudents"
import { deriveResult, useSubscription, type QueryResult } from "../../hooks/useSubscription"
import {
	currentFormsSubscription,
	formSubscription,
	ownRevisionsSubscription,
	responsesSubscription,
	studentRevisionsSubscription,
	studentSubmissionsSubscription,
} from "../../services/correspondence/correspondenceSubscriptions"

export function useCorrespondence(correspondenceId: string): QueryResult<Correspondence | null> {
	return useSubscription(formSubscription, { classId: useCurrentClass().classId, correspondenceId })
}

/** Newest first: all of a student's revisions for the teacher, a parent's own otherwise. */
export function useRevisions(correspondenceId: string, studentId: string): QueryResult<ResponseRevision[]> {
	const { classId, isTeacher } = useCurrentClass()
	const subscription = isTeacher ? studentRevisionsSubscription : ownRevisionsSubscription
	const revisions = useSubscription(subscription, { classId, correspondenceId, studentId })
	return { ...revisions, data: revisions.data && sortBy(revisions.data, ["createdAt"]).reverse() }
}

/** For the teacher: one result for each active student. */
export function useStudentResults(correspondenceId: string): QueryResult<StudentResult[]> {
	const students = useStudents()
	const links = useParentLinks()
	const responses = useSubscription(responsesSubscription, {
		classId: useCurrentClass().classId,
		correspondenceId,
	})
	return deriveResult(
		[students, links, responses],
		students.data &&
			links.data &&
			responses.data &&
			buildStudentResults(students.data, links.data, responses.data),
	)
}

/** Which forms a parent's children have an answer to. It reads nothing for a teacher. */
export function useStudentSubmissions({
	classId,
	studentIds,
}: Membership): QueryResult<StudentSubmissions[]> {
	return useSubscription(
		studentSubmissionsSubscription,
		studentIds.length > 0 ? { classId, studentIds } : null,
	)
}

/** Empty, with no reads, for a teacher. */
export function useUnansweredForms(membership: Membership): QueryResult<UnansweredForm[]> {
	const nowMs = useNow()
	const canAnswer = membership.role === "parent" && !membership.isClassArchived
	const forms = useSubscription(
		currentFormsSubscription,
		canAnswer ? { classId: membership.classId, status: "open" } : null,
	)
	const submissions = useStudentSubmissions(membership)
	if (!canAnswer) return deriveResult([], [])
	return deriveResult(
		[forms, submissions],
		forms.data && submissions.data && findUnansweredForms(membership, forms.data, submissions.data, nowMs),
	)
}
