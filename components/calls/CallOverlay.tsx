import type { ReactNode } from "react"

export function CallOverlay(): ReactNode {
	return null
}
