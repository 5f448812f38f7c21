import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { IconName } from "../../helpers/iconName"
import { theme, type ColorName } from "../../helpers/theme"
import { Icon, Text, Touchable } from "../ui"

interface CallControlButtonProps {
	/** "hang-up" is the handset turned down. */
	icon: IconName | "hang-up"
	label: string
	/** The fill of a button, or of a switch while it is on. */
	color: ColorName
	/** Makes the control a switch. */
	isOn?: boolean
	isDisabled?: boolean
	onPress: () => void
}

export function CallControlButton({
	icon,
	label,
	color,
	isOn,
	isDisabled = false,
	onPress,
}: CallControlButtonProps): ReactNode {
	const isSwitch = isOn !== undefined
	const isFilled = isOn ?? true
	return (
		<Touchable
			role={isSwitch ? "switch" : "button"}
			aria-label={label}
			aria-checked={isOn}
			disabled={isDisabled}
			onPress={() => onPress()}
			style={[styles.control, isDisabled && styles.disabled]}
		>
			<View
				style={[
					styles.circle,
					!isSwitch && styles.largeCircle,
					{ backgroundColor: theme.colors[isFilled ? color : "neutralTint"] },
				]}
			>
				<View style={icon === "hang-up" && styles.turnedDown}>
					<Icon
						name={icon === "hang-up" ? "call" : icon}
						size={isSwitch ? 24 : 30}
						color={isFilled ? "inverseText" : "text"}
					/>
				</View>
			</View>
			<Text variant="label" isCentered maxFontSizeMultiplier={theme.maxFontScale.header}>
				{label}
			</Text>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	control: { alignItems: "center", gap: theme.spacing.sm, minWidth: 72 },
	circle: {
		width: 56,
		height: 56,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.pill,
	},
	largeCircle: { width: 72, height: 72 },
	turnedDown: { transform: [{ rotate: "135deg" }] },
	disabled: { opacity: theme.opacity.disabled },
})
