import dayjs from "dayjs"
import { useState, type ReactNode } from "react"
import { Keyboard, Pressable } from "react-native"
import DatePicker from "react-native-date-picker"
import { theme } from "../../helpers/theme"
import type { DateTimeInputProps, DateTimeMode } from "../dateTimeInput"

const VALUE_FORMATS = { date: "YYYY-MM-DD", time: "HH:mm", datetime: "YYYY-MM-DDTHH:mm" }

function toDeviceDate(value: string, mode: DateTimeMode): Date {
	return dayjs(mode === "time" ? `2000-01-01T${value}` : value).toDate()
}

export function PhoneDateTimeInput({
	label,
	mode,
	value,
	minimum,
	maximum,
	onChange,
	children,
}: DateTimeInputProps): ReactNode {
	const [isOpen, setIsOpen] = useState(false)

	function handlePress(): void {
		Keyboard.dismiss()
		setIsOpen(true)
	}

	function handleConfirm(date: Date): void {
		setIsOpen(false)
		onChange(dayjs(date).format(VALUE_FORMATS[mode]))
	}

	return (
		<>
			<Pressable
				role="button"
				aria-label={label}
				aria-valuetext={value}
				onPress={handlePress}
				style={({ pressed }) => pressed && { opacity: theme.opacity.pressed }}
			>
				{children}
			</Pressable>
			{/* On Android, each mounted picker removes the listeners of all others whenever it renders. */}
			{isOpen && (
				<DatePicker
					modal
					open
					title={label}
					mode={mode}
					theme="light"
					date={toDeviceDate(value, mode)}
					minimumDate={minimum ? toDeviceDate(minimum, mode) : undefined}
					maximumDate={maximum ? toDeviceDate(maximum, mode) : undefined}
					onConfirm={handleConfirm}
					onCancel={() => setIsOpen(false)}
				/>
			)}
		</>
	)
}
