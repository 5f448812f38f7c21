import type { ReactNode } from "react"
import type { DateTimeInputProps, DateTimeMode } from "../../adapters/dateTimeInput"
import { parseWallClock } from "../../domain/time"
import { formatClockTime } from "../../helpers/formatDate"
import { useDependencies } from "../../hooks/useDependencies"
import { useNow } from "../../hooks/useNow"
import { Field, type FieldProps } from "./Field"
import { Icon } from "./Icon"
import { layoutStyles } from "./layoutStyles"
import { Row } from "./Stack"
import { Text } from "./Text"

type DateTimeFieldProps = Omit<DateTimeInputProps, "children"> &
	Pick<FieldProps, "hint" | "error" | "focusRef">

function formatValue(value: string, mode: DateTimeMode, currentYear: number): string {
	if (mode === "time") return formatClockTime(value)
	const date = parseWallClock(value)
	if (mode === "date") return date.format("ddd, MMM D, YYYY")
	// A line at 320 pt fits the time with either the weekday or the year.
	return date.format(date.year() === currentYear ? "ddd, MMM D, h:mm A" : "MMM D, YYYY, h:mm A")
}

export function DateTimeField({ hint, error, focusRef, ...input }: DateTimeFieldProps): ReactNode {
	const { DateTimeInput } = useDependencies()
	const currentYear = new Date(useNow()).getFullYear()
	return (
		<Field label={input.label} hint={hint} error={error} focusRef={focusRef}>
			<DateTimeInput {...input}>
				<Row gap="sm" style={layoutStyles.input}>
					<Icon name={input.mode === "time" ? "time-outline" : "calendar-outline"} color="secondaryText" />
					<Text>{formatValue(input.value, input.mode, currentYear)}</Text>
				</Row>
			</DateTimeInput>
		</Field>
	)
}
