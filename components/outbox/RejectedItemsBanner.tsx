import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { formatCount } from "../../helpers/formatText"
import { Banner } from "../ui"
import { useRejectedItems } from "./useRejectedItems"

export function RejectedItemsBanner(): ReactNode {
	const navigation = useNavigation()
	const itemCount = useRejectedItems().length
	return (
		itemCount > 0 && (
			<Banner
				tone="danger"
				title={`${formatCount(itemCount, "item")} couldn't be sent`}
				action={{ label: "View", onPress: () => navigation.navigate("RejectedItems") }}
			/>
		)
	)
}
