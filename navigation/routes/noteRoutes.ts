import { NoteComposeScreen } from "../../screens/notes/NoteComposeScreen"
import { NoteEditScreen } from "../../screens/notes/NoteEditScreen"
import { NoteListsScreen } from "../../screens/notes/NoteListsScreen"
import { ProgressNotesScreen } from "../../screens/notes/ProgressNotesScreen"

export const noteRoutes = {
	ProgressNotes: { screen: ProgressNotesScreen, linking: "classes/:classId/notes" },
	NoteCompose: { screen: NoteComposeScreen, linking: "classes/:classId/notes/new" },
	NoteLists: { screen: NoteListsScreen, linking: "classes/:classId/notes/lists" },
	NoteEdit: { screen: NoteEditScreen, linking: "classes/:classId/notes/:noteId/edit" },
}
