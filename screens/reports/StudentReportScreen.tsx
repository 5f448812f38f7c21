import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { ReportExportButton } from "../../components/reports/ReportExportButton"
import { ReportBody } from "../../components/reports/ReportBody"
import { StudentPager } from "../../components/reports/StudentPager"
import { useRosterStudent } from "../../components/reports/useRosterStudent"
import { Banner, Button, ResultView, Screen } from "../../components/ui"
import { DEFAULT_TIMELINE_FILTER } from "../../domain/reports/timeline"
import type { StudentScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"

export function StudentReportScreen({ route }: StaticScreenProps<StudentScope>): ReactNode {
	const { classId, studentId } = route.params
	const navigation = useNavigation()
	const { className } = useCurrentClass()
	const { student, students } = useRosterStudent(studentId)
	const [filter, setFilter] = useState(DEFAULT_TIMELINE_FILTER)
	const [isParentView, setIsParentView] = useState(false)

	function handleStudentChange(nextId: string): void {
		// The next student may have no note in this subject, and so no chip to clear it with.
		setFilter({ ...filter, area: null })
		navigation.navigate("StudentReport", { classId, studentId: nextId })
	}

	function handleViewToggle(): void {
		setFilter({ ...filter, area: null })
		setIsParentView(!isParentView)
	}

	return (
		<Screen
			title="Student report"
			subtitle={student.data ? `${student.data.label} · ${className}` : className}
			action={student.data && <ReportExportButton students={[student.data]} initialRange={filter.range} />}
		>
			<ResultView result={student}>
				{(data) => (
					<>
						<ReportBody
							key={`${studentId}/${isParentView}`}
							student={data}
							audience={isParentView ? "parent" : "teacher"}
							filter={filter}
							header={
								isParentView && (
									<Banner
										tone="blue"
										icon="eye"
										title={`This is what ${data.name}'s confirmed parents see`}
									/>
								)
							}
							onFilterChange={setFilter}
						/>
						<StudentPager students={students} studentId={studentId} onChange={handleStudentChange}>
							<Button
								label={isParentView ? "Back to my view" : "View as parent"}
								icon={isParentView ? "arrow-undo-outline" : "eye-outline"}
								variant="secondary"
								isCompact
								onPress={handleViewToggle}
							/>
						</StudentPager>
					</>
				)}
			</ResultView>
		</Screen>
	)
}
