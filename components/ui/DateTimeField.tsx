import type { ReactNode } from "react"
import type { DateTimeInputProps, DateTimeMode } from "../../adapters/dateTimeInput"
import { parseWallClock } from "../../domain/time"
import { formatClockTime } from "../../helpers/formatDate"
import { useDependencies } from "../../hooks/useDependencies"
import { Field, type FieldProps } from "./Field"
import { Icon } from "./Icon"
import { layoutStyles } from "./layoutStyles"
import { Row } from "./Stack"
import { Text } from "./Text"

type DateTimeFieldProps = Omit<DateTimeInputProps, "children"> &
	Pick<FieldProps, "hint" | "error" | "focusRef">

function formatValue(value: string, mode: DateTimeMode): string {
	if (mode === "time") return formatClockTime(value)
	return parseWallClock(value).format(mode === "date" ? "ddd, MMM D, YYYY" : "ddd, MMM D, YYYY, h:mm A")
}

export function DateTimeField({ hint, error, focusRef, ...input }: DateTimeFieldProps): ReactNode {
	const { DateTimeInput } = useDependencies()
	return (
		<Field label={input.label} hint={hint} error={error} focusRef={focusRef}>
			<DateTimeInput {...input}>
				<Row gap="sm" style={layoutStyles.input}>
					<Icon name={input.mode === "time" ? "time-outline" : "calendar-outline"} color="secondaryText" />
					<Text>{formatValue(input.value, input.mode)}</Text>
				</Row>
			</DateTimeInput>
		</Field>
	)
}
