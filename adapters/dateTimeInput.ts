import type { ReactNode } from "react"

export type DateTimeMode = "date" | "time" | "datetime"

/** Opens the platform's picker when `children` is pressed. */
export interface DateTimeInputProps {
	label: string
	mode: DateTimeMode
	/** Wall-clock text, by mode: YYYY-MM-DD, HH:mm or YYYY-MM-DDTHH:mm. The bounds have the same format. */
	value: string
	minimum?: string
	maximum?: string
	onChange: (value: string) => void
	children: ReactNode
}
