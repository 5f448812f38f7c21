import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { CoverageView } from "../../components/notes/CoverageView"
import { NoteTimeline } from "../../components/notes/NoteTimeline"
import { EMPTY_NOTE_FILTER } from "../../components/notes/useNoteTimeline"
import { EmptyRoster } from "../../components/students/EmptyRoster"
import { Button, Screen, SegmentedControl } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"

const SEGMENTS = [
	{ value: "notes", label: "Notes" },
	{ value: "coverage", label: "Coverage" },
] as const

export function ProgressNotesScreen({
	route,
}: StaticScreenProps<ClassScope & { studentId?: string }>): ReactNode {
	const navigation = useNavigation()
	const { classId, className, canEdit } = useCurrentClass()
	const isRosterEmpty = useStudents().data?.length === 0
	const [segment, setSegment] = useState<"notes" | "coverage">("notes")
	const [filter, setFilter] = useState({ ...EMPTY_NOTE_FILTER, studentId: route.params.studentId ?? null })
	const segmentedControl = <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />

	function handleWriteNote(studentId?: string, area?: string): void {
		navigation.navigate("NoteCompose", { classId, studentId, area })
	}

	function handleCompose(): void {
		if (segment === "coverage") handleWriteNote()
		else handleWriteNote(filter.studentId ?? undefined, filter.area ?? undefined)
	}

	function handleShowNotes(studentId: string, area: string | null): void {
		setFilter({ studentId, area, searchText: "" })
		setSegment("notes")
	}

	function renderBody(): ReactNode {
		if (isRosterEmpty)
			return <EmptyRoster message="Add your students in Roster, then note their progress here." />
		if (segment === "coverage") {
			return (
				<CoverageView
					header={segmentedControl}
					onShowNotes={handleShowNotes}
					onWriteNote={canEdit ? handleWriteNote : null}
				/>
			)
		}
		return (
			<NoteTimeline
				header={segmentedControl}
				filter={filter}
				onFilterChange={setFilter}
				onCompose={handleCompose}
			/>
		)
	}

	return (
		<Screen
			title="Progress notes"
			subtitle={className}
			action={
				canEdit &&
				!isRosterEmpty && (
					<Button label="New" accessibilityLabel="New note" icon="add" isCompact onPress={handleCompose} />
				)
			}
		>
			{renderBody()}
		</Screen>
	)
}
