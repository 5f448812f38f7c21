import { useNavigation } from "@react-navigation/native"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { useState, type ReactElement, type ReactNode } from "react"
import type { ProgressNote } from "../../domain/notes/progressNote"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { ROW_BADGE_SIZE } from "../observations/ObservationRow"
import { Timeline } from "../observations/Timeline"
import { TimelineCard } from "../observations/TimelineCard"
import { useObservationMenu } from "../observations/useObservationMenu"
import type { TimelineEntry } from "../observations/useObservationTimeline"
import { formatStudentNames } from "../students/formatStudentNames"
import { Avatar, EmptyState } from "../ui"
import { MoveNoteSheet } from "./MoveNoteSheet"
import { NoteFilters } from "./NoteFilters"
import { useNoteSharing } from "./useNoteSharing"
import { EMPTY_NOTE_FILTER, useNoteTimeline, type NoteFilter } from "./useNoteTimeline"

interface NoteTimelineProps {
	header: ReactNode
	filter: NoteFilter
	onFilterChange: (filter: NoteFilter) => void
	onCompose: () => void
}

export function NoteTimeline({ header, filter, onFilterChange, onCompose }: NoteTimelineProps): ReactNode {
	const navigation = useNavigation()
	const { classId, canEdit } = useCurrentClass()
	const timeline = useNoteTimeline(filter)
	const openMenu = useObservationMenu("progressNotes")
	const { setSharing } = useNoteSharing()
	const [movedNote, setMovedNote] = useState<ProgressNote | null>(null)

	function handleOpenMenu(entry: TimelineEntry<ProgressNote>): void {
		openMenu(entry, {
			onSharingChange: (shared) => setSharing(entry.observation, shared),
			onEdit: () => navigation.navigate("NoteEdit", { classId, noteId: entry.id }),
			extraActions: [
				{
					label: "Move to another student",
					icon: "swap-horizontal",
					onPress: () => setMovedNote(entry.observation),
				},
			],
		})
	}

	function renderCard(entry: TimelineEntry<ProgressNote>): ReactElement {
		const { studentId, area, photo } = entry.observation
		const name = formatStudentNames(entry.students)
		return (
			<TimelineCard
				entry={entry}
				noun="note"
				leading={<Avatar id={studentId} name={name} size={ROW_BADGE_SIZE} />}
				title={name}
				subtitle={area}
				attachment={photo}
				onOpenMenu={() => handleOpenMenu(entry)}
			/>
		)
	}

	const empty = isEqual(filter, EMPTY_NOTE_FILTER) ? (
		<EmptyState
			icon="reader"
			tone="violet"
			title="No notes yet"
			message="Jot down what you notice. A note stays private until you share it."
			action={canEdit ? { label: "Write a note", onPress: onCompose } : undefined}
		/>
	) : (
		<EmptyState
			icon="search"
			tone="blue"
			title="No matching notes"
			message="Try other words, or another student or subject."
			action={{
				label: "Show all notes",
				variant: "secondary",
				onPress: () => onFilterChange(EMPTY_NOTE_FILTER),
			}}
		/>
	)

	return (
		<>
			<Timeline
				timeline={timeline}
				renderCard={renderCard}
				empty={empty}
				header={
					<>
						{header}
						<NoteFilters filter={filter} onChange={onFilterChange} />
					</>
				}
			/>
			{movedNote && <MoveNoteSheet note={movedNote} onClose={() => setMovedNote(null)} />}
		</>
	)
}
