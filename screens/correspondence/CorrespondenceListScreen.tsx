import type { ReactNode } from "react"
import { Screen } from "../../components/ui"

export function CorrespondenceListScreen(): ReactNode {
	return <Screen title="Correspondence">{null}</Screen>
}
