import { union } from "es-toolkit/array/union"
import type { ReactNode } from "react"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"
import { useSubscription } from "../../hooks/useSubscription"
import { observationSummariesSubscription } from "../../services/observations/summarySubscriptions"
import { FilterChip } from "../FilterChip"
import { Row, SearchField } from "../ui"
import { useNoteList } from "./useNoteList"
import type { NoteFilter } from "./useNoteTimeline"

interface NoteFiltersProps {
	filter: NoteFilter
	onChange: (filter: NoteFilter) => void
}

export function NoteFilters({ filter, onChange }: NoteFiltersProps): ReactNode {
	const { classId } = useCurrentClass()
	const students = useStudents().data ?? []
	const listedAreas = useNoteList("areas").data ?? []
	const summaries = useSubscription(observationSummariesSubscription, { classId }).data ?? []
	// Notes keep a subject that was removed from the list.
	const areas = union(
		listedAreas,
		summaries.flatMap((summary) => summary.areas.map(({ area }) => area)),
	)

	return (
		<>
			<SearchField
				label="Search notes"
				value={filter.searchText}
				onChange={(searchText) => onChange({ ...filter, searchText })}
			/>
			<Row gap="sm" canWrap>
				<FilterChip
					title="Filter by student"
					icon="person"
					allLabel="All students"
					options={students}
					selectedId={filter.studentId}
					onChange={(studentId) => onChange({ ...filter, studentId })}
				/>
				<FilterChip
					title="Filter by subject"
					icon="book"
					allLabel="All subjects"
					options={areas.map((area) => ({ id: area, label: area }))}
					selectedId={filter.area}
					onChange={(area) => onChange({ ...filter, area })}
				/>
			</Row>
		</>
	)
}
