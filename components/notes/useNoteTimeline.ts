import type { ProgressNote } from "../../domain/notes/progressNote"
import { isSearchMatch } from "../../helpers/isSearchMatch"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { DEFAULT_PAGE_SIZE, usePagedSubscription, type PagedResult } from "../../hooks/usePagedSubscription"
import { notesSubscription } from "../../services/notes/noteSubscriptions"
import { noteWrite } from "../../services/notes/outboxWrites"
import {
	applyFallback,
	useObservationTimeline,
	type TimelineEntry,
} from "../observations/useObservationTimeline"

/** Firestore has no text search, so a search loads the notes in one large page and matches them on the device. */
const SEARCH_PAGE_SIZE = 10_000

export interface NoteFilter {
	studentId: string | null
	area: string | null
	searchText: string
}

export const EMPTY_NOTE_FILTER: NoteFilter = { studentId: null, area: null, searchText: "" }

export function useNoteTimeline({
	studentId,
	area,
	searchText,
}: NoteFilter): PagedResult<TimelineEntry<ProgressNote>> {
	const { classId } = useCurrentClass()
	const pageSize = searchText.trim() === "" ? DEFAULT_PAGE_SIZE : SEARCH_PAGE_SIZE
	const filtered = usePagedSubscription(notesSubscription, { classId, studentId, area }, pageSize)
	const unfiltered = usePagedSubscription(notesSubscription, { classId, studentId: null, area: null })

	return useObservationTimeline({
		write: noteWrite,
		stored: applyFallback(filtered, unfiltered),
		isAboutStudent: (note, id) => note.studentId === id,
		isMatch: ({ observation: note, students }) =>
			(studentId === null || note.studentId === studentId) &&
			(area === null || note.area === area) &&
			isSearchMatch([note.text, note.area, ...students.map(({ name }) => name)].join(" "), searchText),
	})
}
