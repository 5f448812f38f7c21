import type { ReactNode } from "react"
import { useController, type Control } from "react-hook-form"
import { addDays } from "../../domain/time"
import { formatTimeZone, getDeviceTimeZone } from "../../helpers/formatDate"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useToday } from "../../hooks/useToday"
import { Card, DateTimeField, SwitchRow } from "../ui"
import type { NoticeFormValues } from "./useNoticeForm"

const DEFAULT_CLOCK_TIME = "08:00"

export function NoticeScheduleField({ control }: { control: Control<NoticeFormValues> }): ReactNode {
	const { timeZone } = useCurrentClass()
	const today = useToday()
	const { field, fieldState } = useController({ control, name: "scheduledTime" })
	return (
		<Card>
			<SwitchRow
				label="Schedule for later"
				icon="time-outline"
				isOn={field.value !== null}
				onChange={(isOn) => field.onChange(isOn ? `${addDays(today, 1)}T${DEFAULT_CLOCK_TIME}` : null)}
			/>
			{field.value !== null && (
				<DateTimeField
					label="Send on"
					mode="datetime"
					value={field.value}
					minimum={`${today}T00:00`}
					hint={
						timeZone === getDeviceTimeZone()
							? undefined
							: `In the class's time zone, ${formatTimeZone(timeZone)}`
					}
					error={fieldState.error?.message}
					focusRef={field.ref}
					onChange={field.onChange}
				/>
			)}
		</Card>
	)
}
