import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ClassDetailsForm } from "../../components/classes/ClassDetailsForm"
import { TeacherScreen } from "../../components/classes/TeacherScreen"
import type { ClassScope } from "../../domain/schemas"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { updateClassDetails } from "../../services/classes/classOperations"

export function ClassEditScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const closeScreen = useCloseScreen()
	const { classId, schoolClass } = useCurrentClass()
	return (
		<TeacherScreen title="Edit class">
			<ClassDetailsForm
				schoolClass={schoolClass}
				saveDetails={(context, details) => updateClassDetails(context, { classId, details })}
				onSaved={() => closeScreen("Class updated")}
			/>
		</TeacherScreen>
	)
}
