import { useState, type ReactNode } from "react"
import type { ProgressNote } from "../../domain/notes/progressNote"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useStudents } from "../../hooks/useStudents"
import { showToast } from "../../lib/toast"
import { moveNote } from "../../services/notes/noteOperations"
import { StudentPicker } from "../students/StudentPicker"
import { BottomSheet, FailureBanner, OnlineButton, Text } from "../ui"

export function MoveNoteSheet({ note, onClose }: { note: ProgressNote; onClose: () => void }): ReactNode {
	const { classId } = useCurrentClass()
	const students = useStudents().data?.filter(({ id }) => id !== note.studentId) ?? []
	const [selectedIds, setSelectedIds] = useState<string[]>([])
	const student = students.find(({ id }) => selectedIds.includes(id))
	const move = useOperation(moveNote, {
		isFailureInline: true,
		onSuccess() {
			onClose()
			showToast("Note moved. Only you can see it.")
		},
	})

	const footer = (
		<>
			<FailureBanner failure={move.failure} />
			<OnlineButton
				label={student ? `Move to ${student.label}` : "Choose a student"}
				offlineAction="move a note"
				isDisabled={!student}
				isLoading={move.isPending}
				onPress={() => student && move.run({ classId, noteId: note.id, studentId: student.id })}
			/>
		</>
	)
	return (
		<BottomSheet isVisible title="Move to another student" footer={footer} onClose={onClose}>
			<Text color="secondaryText">A moved note is private until you share it.</Text>
			<StudentPicker students={students} selectedIds={selectedIds} onChange={setSelectedIds} />
		</BottomSheet>
	)
}
