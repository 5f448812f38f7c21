import type { ReactNode } from "react"
import type { Student } from "../../domain/roster/student"
import { logError } from "../../helpers/logError"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { useAppDispatch } from "../../hooks/useStore"
import { showToast } from "../../lib/toast"
import { evictClassData } from "../../services/classes/evictClassData"
import { purgeStudent } from "../../services/lifecycle/lifecycleOperations"
import { Button } from "../ui"

export function PurgeStudentButton({ student: { id, name } }: { student: Student }): ReactNode {
	const dispatch = useAppDispatch()
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const purge = useOperation(purgeStudent, {
		onSuccess() {
			showToast("Student erased")
			dispatch(evictClassData([classId])).catch(logError)
		},
	})

	function handlePress(): void {
		showConfirmation({
			title: `Erase ${name} for good?`,
			message:
				"This erases their notes, points, records, term comment and signed forms, and your chats about them. It can't be undone.\n\nAlbum photos and records with other students stay, so check those for this child's picture or name.",
			confirmLabel: "Erase for good",
			isDestructive: true,
			onConfirm: () => purge.run({ classId, studentId: id }),
		})
	}

	return (
		<Button
			label="Erase"
			accessibilityLabel={`Erase ${name}`}
			icon="trash-outline"
			variant="neutral"
			isCompact
			isLoading={purge.isPending}
			onPress={handlePress}
		/>
	)
}
