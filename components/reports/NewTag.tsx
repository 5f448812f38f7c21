import type { ReactNode } from "react"
import { Tag } from "../ui"

export function NewTag(): ReactNode {
	return <Tag label="New" icon="sparkles" tone="primary" />
}
