import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { EditNoteForm } from "../../components/notes/EditNoteForm"
import { FormScreen } from "../../components/observations/FormScreen"
import { formatStudentNames } from "../../components/students/formatStudentNames"
import { ResultView } from "../../components/ui"
import type { NoteScope } from "../../domain/notes/progressNote"
import { useInitialResult } from "../../hooks/useInitialResult"
import { useSubscription } from "../../hooks/useSubscription"
import { noteSubscription } from "../../services/notes/noteSubscriptions"

export function NoteEditScreen({ route }: StaticScreenProps<NoteScope>): ReactNode {
	const { classId, noteId } = route.params
	const result = useInitialResult(useSubscription(noteSubscription, { classId, noteId }))
	return (
		<FormScreen title="Edit note">
			{(students) => (
				<ResultView result={result}>
					{(note) => (
						<EditNoteForm
							key={note.id}
							note={note}
							studentName={formatStudentNames(students.filter(({ id }) => id === note.studentId))}
						/>
					)}
				</ResultView>
			)}
		</FormScreen>
	)
}
