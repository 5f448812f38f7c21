import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import type { Correspondence, CorrespondenceType } from "../../../domain/correspondence/correspondence"
import { addDays, toInstant, toLocalDateTime } from "../../../domain/time"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useToday } from "../../../hooks/useToday"
import { DateTimeField, SwitchRow } from "../../ui"

type ScheduleValues = Pick<Correspondence, "opensAt" | "dueAt">

/** Edits `opensAt` and `dueAt` of the enclosing FormProvider, in the class's time zone. */
export function ScheduleFields({ type }: { type: CorrespondenceType }): ReactNode {
	const { timeZone } = useCurrentClass()
	const today = useToday()
	const opening = useController<ScheduleValues, "opensAt">({ name: "opensAt" })
	const due = useController<ScheduleValues, "dueAt">({ name: "dueAt" })

	function handleOpeningToggle(isOn: boolean): void {
		const tomorrow = addDays(today, 1)
		opening.field.onChange(isOn ? toInstant(`${tomorrow}T19:00`, timeZone) : null)
	}

	return (
		<>
			{type === "afterschool" && (
				<SwitchRow
					label="Open at a set time"
					description="Until then, parents can read but not apply."
					isOn={opening.field.value !== null}
					onChange={handleOpeningToggle}
				/>
			)}
			{opening.field.value !== null && (
				<DateTimeField
					label="Opening time"
					mode="datetime"
					value={toLocalDateTime(opening.field.value, timeZone)}
					error={opening.fieldState.error?.message}
					focusRef={opening.field.ref}
					onChange={(value) => opening.field.onChange(toInstant(value, timeZone))}
				/>
			)}
			<DateTimeField
				label="Due date"
				mode="datetime"
				hint="A reminder goes out the day before."
				value={toLocalDateTime(due.field.value, timeZone)}
				error={due.fieldState.error?.message}
				focusRef={due.field.ref}
				onChange={(value) => due.field.onChange(toInstant(value, timeZone))}
			/>
		</>
	)
}
