import type { ReactNode } from "react"
import { Tag } from "../ui"

export function PinnedTag(): ReactNode {
	return <Tag label="Pinned" icon="pin" tone="warning" />
}
