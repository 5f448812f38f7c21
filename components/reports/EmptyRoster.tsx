import type { ReactNode } from "react"
import { EmptyState } from "../ui"

export function EmptyRoster({ message }: { message: string }): ReactNode {
	return <EmptyState icon="people" title="No students yet" message={message} />
}
