import type { ReactNode } from "react"
import type { Student } from "../../domain/roster/student"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { Avatar, Button, ListRow } from "../ui"
import { useStudentRestore } from "./useStudentArchive"

export function ArchivedStudentRow({ student: { id, name, number } }: { student: Student }): ReactNode {
	const { classId, canEdit } = useCurrentClass()
	const restore = useStudentRestore()
	return (
		<ListRow
			title={name}
			subtitle={`No. ${number}`}
			leading={<Avatar id={id} name={name} />}
			trailing={
				canEdit && (
					<Button
						label="Restore"
						accessibilityLabel={`Restore ${name}`}
						variant="secondary"
						isCompact
						isLoading={restore.isPending}
						onPress={() => restore.run({ classId, studentId: id })}
					/>
				)
			}
		/>
	)
}
