import { StackActions, useNavigation } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { ClassDetailsForm } from "../../components/classes/ClassDetailsForm"
import { useNewMembership } from "../../components/classes/useNewMembership"
import { Screen } from "../../components/ui"
import { getDeviceTimeZone } from "../../helpers/formatDate"
import { createId } from "../../lib/createId"
import { createClass } from "../../services/classes/classOperations"

export function ClassCreateScreen(): ReactNode {
	const navigation = useNavigation()
	// Not part of the draft: a restored draft must not overwrite a class that a timed-out request created.
	const [classId] = useState(createId)
	const { waitForMembership, isWaiting } = useNewMembership(() => {
		navigation.dispatch(StackActions.replace("ClassHome", { classId, screen: "More" }))
		navigation.navigate("RosterImport", { classId })
	})

	return (
		<Screen title="Create class">
			<ClassDetailsForm
				schoolClass={null}
				saveDetails={(context, details) =>
					createClass(context, { classId, details, timeZone: getDeviceTimeZone() })
				}
				isLeaving={isWaiting}
				onSaved={() => waitForMembership(classId)}
			/>
		</Screen>
	)
}
