import { NoteComposeScreen } from "../../screens/notes/NoteComposeScreen"
import { NoteEditScreen } from "../../screens/notes/NoteEditScreen"
import { NoteListsScreen } from "../../screens/notes/NoteListsScreen"
import { ProgressNotesScreen } from "../../screens/notes/ProgressNotesScreen"
import { renderTeacherLayout, renderTeacherWriteLayout } from "../routeLayouts"

export const noteRoutes = {
	ProgressNotes: {
		screen: ProgressNotesScreen,
		layout: renderTeacherLayout,
		linking: "classes/:classId/notes",
	},
	NoteCompose: {
		screen: NoteComposeScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/notes/new",
	},
	NoteLists: {
		screen: NoteListsScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/notes/lists",
	},
	NoteEdit: {
		screen: NoteEditScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/notes/:noteId/edit",
	},
}
