import { useState, type ReactNode } from "react"
import { DEFAULT_TIMELINE_FILTER } from "../../domain/reports/timeline"
import type { LabeledStudent } from "../../domain/roster/student"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { EmptyState, PageScroll, Screen } from "../ui"
import { ChildSwitcher } from "./ChildSwitcher"
import { ReportExportButton } from "./ReportExportButton"
import { ParentShortcuts } from "./ParentShortcuts"
import { ReportBody } from "./ReportBody"

export function ChildReport({ student }: { student: LabeledStudent }): ReactNode {
	const { className, membership, schoolClass } = useCurrentClass()
	const [filter, setFilter] = useState(DEFAULT_TIMELINE_FILTER)
	const isConfirmed = membership.confirmedStudentIds.includes(student.id)
	const header = (
		<>
			<ParentShortcuts />
			<ChildSwitcher selectedId={student.id} />
		</>
	)

	return (
		<Screen
			title={student.name}
			subtitle={className}
			action={isConfirmed && <ReportExportButton students={[student]} initialRange={filter.range} />}
		>
			{isConfirmed ? (
				<ReportBody
					student={student}
					audience="parent"
					filter={filter}
					header={header}
					onFilterChange={setFilter}
				/>
			) : (
				<PageScroll>
					{header}
					<EmptyState
						icon="hourglass"
						tone="warning"
						title="Waiting for the teacher"
						message={`${schoolClass.teacherName} has yet to confirm your link to ${student.name}. Points, notes and records open after that. You can already use the other tabs.`}
					/>
				</PageScroll>
			)}
		</Screen>
	)
}
