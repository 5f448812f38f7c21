import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { EmptyRoster } from "../../components/reports/EmptyRoster"
import { ListRow, ResultList, Screen } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"

export function StudentReportsScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const { className } = useCurrentClass()
	return (
		<Screen title="Student reports" subtitle={className}>
			<ResultList
				result={useStudents()}
				renderItem={(student) => <ListRow title={student.label} />}
				empty={<EmptyRoster message="Each student on the roster gets a report." />}
			/>
		</Screen>
	)
}
