import type { ReactNode } from "react"
import { EmptyState } from "./ui"

/** An empty list in an archived class, where nothing can be added. */
export function ArchivedEmptyState({ title }: { title: string }): ReactNode {
	return (
		<EmptyState
			icon="archive"
			tone="blue"
			title={title}
			message="This class is archived, so nothing new is added."
		/>
	)
}
