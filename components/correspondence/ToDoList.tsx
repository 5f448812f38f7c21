import type { ReactNode } from "react"
import type { Membership } from "../../domain/classes/membership"

export function ToDoList(_props: { memberships: Membership[] }): ReactNode {
	return null
}
