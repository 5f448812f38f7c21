import { NOTE_LISTS, type NoteListName } from "../../domain/notes/noteList"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSubscription, type QueryResult } from "../../hooks/useSubscription"
import { noteListSubscription } from "../../services/notes/noteSubscriptions"

export function useNoteList(listName: NoteListName): QueryResult<string[]> {
	const { classId } = useCurrentClass()
	const list = useSubscription(noteListSubscription, { classId, listName })
	return { ...list, data: list.data === null ? NOTE_LISTS[listName].defaultEntries : list.data?.entries }
}
