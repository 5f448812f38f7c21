import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { TeacherScreen } from "../../components/classes/TeacherScreen"
import { StudentForm } from "../../components/roster/StudentForm"
import { ResultView } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useStudents } from "../../hooks/useStudents"

export function StudentFormScreen({
	route,
}: StaticScreenProps<ClassScope & { studentId?: string }>): ReactNode {
	const { studentId } = route.params
	const { data: students, failure } = useStudents()
	const student = students?.find(({ id }) => id === studentId)
	const isMissing = students && studentId && !student
	return (
		<TeacherScreen title={studentId ? "Edit student" : "New student"}>
			<ResultView result={{ data: isMissing ? null : students, failure }}>
				{(roster) => <StudentForm student={student} roster={roster} />}
			</ResultView>
		</TeacherScreen>
	)
}
