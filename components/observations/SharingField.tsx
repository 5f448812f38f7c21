import type { ReactNode } from "react"
import { useController, useWatch } from "react-hook-form"
import type { LabeledStudent } from "../../domain/roster/student"
import { SwitchRow } from "../ui"

function formatReaders([firstStudent, ...otherStudents]: LabeledStudent[]): string {
	if (!firstStudent) return "The student's parents will see it."
	if (otherStudents.length === 0) return `${firstStudent.label}'s parents will see it.`
	return `The parents of ${otherStudents.length + 1} students will see it.`
}

/** The `shared` field of the enclosing form, with who will see the item. */
export function SharingField({ students }: { students: LabeledStudent[] }): ReactNode {
	const { field } = useController<{ shared: boolean }>({ name: "shared" })
	const studentIds = useWatch<{ studentIds: string[] }, "studentIds">({ name: "studentIds" })
	return (
		<SwitchRow
			label="Share with parents"
			icon={field.value ? "eye-outline" : "lock-closed-outline"}
			description={
				field.value
					? formatReaders(students.filter(({ id }) => studentIds.includes(id)))
					: "Only you will see it."
			}
			isOn={field.value}
			onChange={field.onChange}
		/>
	)
}
