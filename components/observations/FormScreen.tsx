import type { ReactNode } from "react"
import { failureMessages } from "../../domain/failureMessages"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents, type LabeledStudent } from "../../hooks/useStudents"
import { EmptyRoster } from "../reports/EmptyRoster"
import { EmptyState, ResultView, Screen } from "../ui"

interface FormScreenProps {
	title: string
	children: (students: LabeledStudent[]) => ReactNode
}

/** The frame of a note or record form, which needs write access and at least one student. */
export function FormScreen({ title, children }: FormScreenProps): ReactNode {
	const { className, canEdit, isTeacher } = useCurrentClass()
	const roster = useStudents()
	return (
		<Screen title={title} subtitle={className}>
			{canEdit ? (
				<ResultView result={roster}>
					{(students) =>
						students.length > 0 ? (
							children(students)
						) : (
							<EmptyRoster message="Add your students in Roster first." />
						)
					}
				</ResultView>
			) : (
				<EmptyState
					icon="lock-closed"
					tone="blue"
					title="Not available"
					message={failureMessages[isTeacher ? "class-archived" : "permission-denied"]}
				/>
			)}
		</Screen>
	)
}
