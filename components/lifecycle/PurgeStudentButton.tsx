import type { ReactNode } from "react"
import type { Student } from "../../domain/roster/student"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useSheets } from "../../hooks/useSheets"
import { showToast } from "../../lib/toast"
import { purgeStudent } from "../../services/lifecycle/lifecycleOperations"
import { Button } from "../ui"

export function PurgeStudentButton({ student: { id, name } }: { student: Student }): ReactNode {
	const { classId } = useCurrentClass()
	const { showConfirmation } = useSheets()
	const purge = useOperation(purgeStudent, { onSuccess: () => showToast("Student erased") })

	function handlePress(): void {
		showConfirmation({
			title: `Erase ${name} for good?`,
			message:
				"This erases their notes, points, records, term comment and signed forms, and your chats with their parents. It can't be undone.\n\nAlbum photos and records with other students stay, so check those for this child's picture or name.",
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
