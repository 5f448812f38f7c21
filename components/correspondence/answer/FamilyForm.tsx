import { useState, type ReactNode } from "react"
import { isFormClosed, type Correspondence } from "../../../domain/correspondence/correspondence"
import {
	findSubmissionStatus,
	isAnsweredFor,
	type StudentSubmissions,
} from "../../../domain/correspondence/submissionStatus"
import type { LabeledStudent } from "../../../domain/roster/student"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useNow } from "../../../hooks/useNow"
import { useStudents } from "../../../hooks/useStudents"
import { showToast } from "../../../lib/toast"
import { Chip, DeletedPage, PendingPage, Row, Screen } from "../../ui"
import { useCorrespondence, useStudentSubmissions } from "../useCorrespondence"
import { ChildResponse } from "./ChildResponse"

interface LoadedFamilyFormProps {
	form: Correspondence
	students: LabeledStudent[]
	submissions: StudentSubmissions[]
	initialStudentId: string | undefined
}

function LoadedFamilyForm({
	form,
	students,
	submissions,
	initialStudentId,
}: LoadedFamilyFormProps): ReactNode {
	const { className, membership } = useCurrentClass()
	const nowMs = useNow()
	const unansweredStudents = students.filter(
		({ id }) => !isAnsweredFor(findSubmissionStatus(submissions, form.id, id), membership.userId),
	)
	const [selectedId, setSelectedId] = useState(initialStudentId ?? unansweredStudents[0]?.id)
	const student = students.find(({ id }) => id === selectedId) ?? students[0]
	if (!student) return null
	const isClosed = isFormClosed(form, nowMs) || membership.isClassArchived

	function handleSubmitted({ id, label }: LabeledStudent): void {
		const nextStudent = unansweredStudents.find((sibling) => sibling.id !== id)
		showToast(
			nextStudent ? `Submitted for ${label}. Next is ${nextStudent.label}.` : `Submitted for ${label}`,
		)
		if (nextStudent) setSelectedId(nextStudent.id)
	}

	return (
		<Screen title={form.title} subtitle={`For ${student.label} · ${className}`}>
			<ChildResponse
				key={student.id}
				form={form}
				student={student}
				status={findSubmissionStatus(submissions, form.id, student.id)}
				isClosed={isClosed}
				onSubmitted={() => handleSubmitted(student)}
			>
				{students.length > 1 && (
					<Row gap="sm" role="radiogroup" canWrap>
						{students.map((sibling) => (
							<Chip
								key={sibling.id}
								label={sibling.label}
								icon={unansweredStudents.includes(sibling) ? undefined : "checkmark-circle"}
								isSelected={sibling === student}
								onPress={() => setSelectedId(sibling.id)}
							/>
						))}
					</Row>
				)}
			</ChildResponse>
		</Screen>
	)
}

interface FamilyFormProps {
	correspondenceId: string
	/** Without it, the form opens for the first child who has no answer. */
	studentId?: string
}

/** A parent's view of one form, with a separate answer for each of their children in the class. */
export function FamilyForm({ correspondenceId, studentId }: FamilyFormProps): ReactNode {
	const { className, membership } = useCurrentClass()
	const form = useCorrespondence(correspondenceId)
	const students = useStudents()
	const submissions = useStudentSubmissions(membership)
	if (form.data && students.data?.length && submissions.data) {
		return (
			<LoadedFamilyForm
				form={form.data}
				students={students.data}
				submissions={submissions.data}
				initialStudentId={studentId}
			/>
		)
	}
	const failure = form.failure ?? students.failure ?? submissions.failure
	return (
		<Screen title="Form" subtitle={className}>
			{form.data === null ? <DeletedPage /> : <PendingPage failure={failure} />}
		</Screen>
	)
}
