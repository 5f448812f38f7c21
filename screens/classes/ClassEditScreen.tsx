import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ClassDetailsForm } from "../../components/classes/ClassDetailsForm"
import { ResultView, Screen } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useInitialResult } from "../../hooks/useInitialResult"
import { useSubscription } from "../../hooks/useSubscription"
import { updateClassDetails } from "../../services/classes/classOperations"
import { classSubscription } from "../../services/classes/classSubscriptions"

export function ClassEditScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const closeScreen = useCloseScreen()
	const { classId, className } = useCurrentClass()
	const result = useInitialResult(useSubscription(classSubscription, { classId }))
	return (
		<Screen title="Edit class" subtitle={className}>
			<ResultView result={result}>
				{(schoolClass) => (
					<ClassDetailsForm
						schoolClass={schoolClass}
						saveDetails={(context, details) => updateClassDetails(context, { classId, details })}
						onSaved={() => closeScreen("Class updated")}
					/>
				)}
			</ResultView>
		</Screen>
	)
}
