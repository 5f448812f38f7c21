import type { ReactNode } from "react"
import type { LabeledStudent } from "../../domain/roster/student"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"
import { EmptyRoster } from "../students/EmptyRoster"
import { ResultView, Screen } from "../ui"

interface FormScreenProps {
	title: string
	children: (students: LabeledStudent[]) => ReactNode
}

/** The frame of a note or record form, which needs at least one student. */
export function FormScreen({ title, children }: FormScreenProps): ReactNode {
	const { className } = useCurrentClass()
	const roster = useStudents()
	return (
		<Screen title={title} subtitle={className}>
			<ResultView result={roster}>
				{(students) =>
					students.length > 0 ? (
						children(students)
					) : (
						<EmptyRoster message="Add your students in Roster first." />
					)
				}
			</ResultView>
		</Screen>
	)
}
