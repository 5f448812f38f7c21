import { useNavigation } from "@react-navigation/native"
import { getNoteKey, type ProgressNote } from "../../domain/notes/progressNote"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { setObservationSharing } from "../../services/observations/observationOperations"
import { useMentionCheck } from "../observations/useMentionCheck"

interface NoteSharing {
	isPending: boolean
	/** Sharing first checks the text for classmates' names. */
	setSharing: (note: ProgressNote, shared: boolean) => void
}

export function useNoteSharing(): NoteSharing {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const checkMentions = useMentionCheck()
	const { run, isPending } = useOperation(setObservationSharing, { isConcurrent: true })

	function setSharing({ id, studentId, text }: ProgressNote, shared: boolean): void {
		const scope = { classId, noteId: id }
		if (!shared) return run({ ...getNoteKey(scope), shared })
		checkMentions({
			text,
			studentIds: [studentId],
			onConfirm: () => run({ ...getNoteKey(scope), shared }),
			onEditText: () => navigation.navigate("NoteEdit", scope),
		})
	}

	return { isPending, setSharing }
}
