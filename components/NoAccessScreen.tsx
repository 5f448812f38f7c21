import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { IconName } from "../helpers/iconName"
import { EmptyPage, Screen } from "./ui"

interface NoAccessScreenProps {
	icon?: IconName
	title: string
	message: string
}

/** Replaces a screen that this user cannot open. */
export function NoAccessScreen({ icon = "lock-closed", title, message }: NoAccessScreenProps): ReactNode {
	const navigation = useNavigation()
	return (
		<Screen title="Bellpost">
			<EmptyPage
				icon={icon}
				tone="blue"
				title={title}
				message={message}
				action={{
					label: "My classes",
					onPress: () => navigation.navigate("ClassList", undefined, { pop: true }),
				}}
			/>
		</Screen>
	)
}
