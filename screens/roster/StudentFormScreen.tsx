import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { StudentForm } from "../../components/roster/StudentForm"
import { ResultView, Screen } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useInitialResult } from "../../hooks/useInitialResult"
import { useStudents } from "../../hooks/useStudents"

export function StudentFormScreen({
	route,
}: StaticScreenProps<ClassScope & { studentId?: string }>): ReactNode {
	const { studentId } = route.params
	const { className } = useCurrentClass()
	const { data: students, failure } = useInitialResult(useStudents())
	const student = students?.find(({ id }) => id === studentId)
	const isMissing = students && studentId && !student
	return (
		<Screen title={studentId ? "Edit student" : "New student"} subtitle={className}>
			<ResultView result={{ data: isMissing ? null : students, failure }}>
				{(roster) => <StudentForm student={student} roster={roster} />}
			</ResultView>
		</Screen>
	)
}
