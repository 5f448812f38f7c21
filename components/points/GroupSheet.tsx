import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { useController, useForm } from "react-hook-form"
import { studentGroupInputSchema, type StudentGroup } from "../../domain/points/studentGroup"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { useStudents } from "../../hooks/useStudents"
import { deleteStudentGroup, saveStudentGroup } from "../../services/points/pointOperations"
import { StudentPicker } from "../students/StudentPicker"
import { Field, FormTextField } from "../ui"
import { EditorSheet } from "./EditorSheet"

interface GroupSheetProps {
	group: StudentGroup
	isNew: boolean
	onClose: () => void
}

export function GroupSheet({ group, isNew, onClose }: GroupSheetProps): ReactNode {
	const { classId } = useCurrentClass()
	const students = useStudents().data ?? []
	const { control, formState, handleSubmit } = useForm({
		resolver: zodResolver(studentGroupInputSchema),
		defaultValues: group,
	})
	const members = useController({ control, name: "studentIds" })
	const save = useOperation(saveStudentGroup, { isFailureInline: true, onSuccess: onClose })
	const deletion = useOperation(deleteStudentGroup, { isFailureInline: true, onSuccess: onClose })
	const deletionAction = {
		...deletion,
		label: "Delete group",
		message: `“${group.name}” is removed from your groups. Its students keep their points.`,
		onPress: () => deletion.run({ classId, id: group.id }),
	}

	return (
		<EditorSheet
			title={isNew ? "New group" : "Edit group"}
			save={{ ...save, onPress: handleSubmit((values) => save.run({ classId, ...values })) }}
			deletion={isNew ? undefined : deletionAction}
			isDirty={formState.isDirty}
			onClose={onClose}
		>
			<FormTextField control={control} name="name" label="Group name" placeholder="Table 1" />
			<Field label="Students" error={members.fieldState.error?.message}>
				<StudentPicker
					students={students}
					selectedIds={members.field.value}
					isMultiple
					onChange={members.field.onChange}
				/>
			</Field>
		</EditorSheet>
	)
}
