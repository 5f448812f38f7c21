import type { ReactNode } from "react"
import { Screen } from "../../components/ui"

export function ThreadListScreen(): ReactNode {
	return <Screen title="Chat">{null}</Screen>
}
