import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import { DateTimeField } from "../ui"
import { useToday } from "../../hooks/useToday"

/** The `date` field of the enclosing form: today or earlier. */
export function DateField(): ReactNode {
	const { field } = useController<{ date: string }>({ name: "date" })
	return (
		<DateTimeField
			label="Date"
			mode="date"
			value={field.value}
			maximum={useToday()}
			onChange={field.onChange}
		/>
	)
}
