import type { ReactNode } from "react"
import { Tag } from "../ui"

/** Whether a student's parents can see an item. */
export function SharingTag({ shared }: { shared: boolean }): ReactNode {
	return shared ? (
		<Tag label="Shared" icon="eye" tone="success" />
	) : (
		<Tag label="Only me" icon="lock-closed" />
	)
}
