import type { ReactNode } from "react"
import { Screen } from "../../components/ui"

export function ChildPageScreen(): ReactNode {
	return <Screen title="More">{null}</Screen>
}
