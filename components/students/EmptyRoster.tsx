import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { EmptyState } from "../ui"

export function EmptyRoster({ message }: { message: string }): ReactNode {
	const navigation = useNavigation()
	const { classId, canEdit } = useCurrentClass()
	const action = { label: "Open the roster", onPress: () => navigation.navigate("Roster", { classId }) }
	return (
		<EmptyState
			icon="people"
			title="No students yet"
			message={message}
			action={canEdit ? action : undefined}
		/>
	)
}
