import type { ReactNode } from "react"
import { Screen } from "../../components/ui"

export function TeacherMoreScreen(): ReactNode {
	return <Screen title="More">{null}</Screen>
}
