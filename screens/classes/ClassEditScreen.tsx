import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ClassDetailsForm } from "../../components/classes/ClassDetailsForm"
import { Screen } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { updateClassDetails } from "../../services/classes/classOperations"

export function ClassEditScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const closeScreen = useCloseScreen()
	const { classId, className, schoolClass } = useCurrentClass()
	return (
		<Screen title="Edit class" subtitle={className}>
			<ClassDetailsForm
				schoolClass={schoolClass}
				saveDetails={(context, details) => updateClassDetails(context, { classId, details })}
				onSaved={() => closeScreen("Class updated")}
			/>
		</Screen>
	)
}
