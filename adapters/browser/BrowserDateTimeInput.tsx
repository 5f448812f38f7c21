import { useState, type CSSProperties, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { DateTimeInputProps } from "../dateTimeInput"

const INPUT_TYPES = { date: "date", time: "time", datetime: "datetime-local" }

/** Lays a transparent HTML input over `children`. */
export function BrowserDateTimeInput({
	label,
	mode,
	value,
	minimum,
	maximum,
	onChange,
	children,
}: DateTimeInputProps): ReactNode {
	const [isFocused, setIsFocused] = useState(false)
	return (
		<View style={isFocused && styles.focused}>
			<View aria-hidden>{children}</View>
			<input
				aria-label={label}
				type={INPUT_TYPES[mode]}
				value={value}
				min={minimum}
				max={maximum}
				onClick={(event) => event.currentTarget.showPicker()}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				onChange={({ currentTarget }) =>
					currentTarget.value && currentTarget.validity.valid && onChange(currentTarget.value)
				}
				style={inputStyle}
			/>
		</View>
	)
}

const inputStyle: CSSProperties = {
	position: "absolute",
	inset: 0,
	width: "100%",
	height: "100%",
	boxSizing: "border-box",
	opacity: 0,
	cursor: "pointer",
}

const styles = StyleSheet.create({
	focused: {
		borderRadius: theme.radius.sm,
		outlineWidth: 2,
		outlineStyle: "solid",
		outlineColor: theme.colors.primary,
	},
})
