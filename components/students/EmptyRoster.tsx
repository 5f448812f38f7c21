import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { EmptyPage } from "../ui"

export function EmptyRoster({ message }: { message: string }): ReactNode {
	const navigation = useNavigation()
	const { classId, canEdit } = useCurrentClass()
	const action = { label: "Open the roster", onPress: () => navigation.navigate("Roster", { classId }) }
	return (
		<EmptyPage
			icon="people"
			title="No students yet"
			message={message}
			action={canEdit ? action : undefined}
		/>
	)
}
