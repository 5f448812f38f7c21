import type { LabeledStudent } from "../../domain/roster/student"
import type { StudentScope } from "../../domain/schemas"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation, type OperationState } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { showToast } from "../../lib/toast"
import { archiveStudent, restoreStudent } from "../../services/roster/rosterOperations"

export function useStudentRestore(): OperationState<StudentScope> {
	return useOperation(restoreStudent, { onSuccess: () => showToast("Student restored") })
}

/** Archives a student after a confirmation, then leaves the screen with an offer to undo. */
export function useStudentArchive(): {
	requestArchive: (student: LabeledStudent) => void
	isPending: boolean
} {
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const closeScreen = useCloseScreen()
	const restore = useStudentRestore()
	const archive = useOperation(archiveStudent, {
		onSuccess: (_output, scope) =>
			closeScreen("Moved to archived students", { label: "Undo", onPress: () => restore.run(scope) }),
	})

	function requestArchive({ id, label }: LabeledStudent): void {
		showConfirmation({
			title: `Delete ${label}?`,
			message: `${label}'s notes, points and records are archived, and their parents lose access. You can restore all of that later.\n\nBooked consultations and after-school places are released for good.`,
			confirmLabel: "Delete student",
			isDestructive: true,
			onConfirm: () => archive.run({ classId, studentId: id }),
		})
	}

	return { requestArchive, isPending: archive.isPending }
}
