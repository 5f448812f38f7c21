import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { IconName } from "../../helpers/iconName"
import { theme, type ColorName } from "../../helpers/theme"
import { Icon } from "./Icon"
import { Touchable } from "./Touchable"

interface IconButtonProps {
	icon: IconName
	label: string
	color?: ColorName
	background?: ColorName
	isDisabled?: boolean
	onPress: () => void
}

export function IconButton({
	icon,
	label,
	color = "text",
	background = "transparent",
	isDisabled = false,
	onPress,
}: IconButtonProps): ReactNode {
	return (
		<Touchable
			aria-label={label}
			disabled={isDisabled}
			onPress={() => onPress()}
			style={[styles.button, { backgroundColor: theme.colors[background] }, isDisabled && styles.disabled]}
		>
			<Icon name={icon} size={22} color={color} />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		width: theme.touchTargetSize,
		height: theme.touchTargetSize,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.pill,
	},
	disabled: { opacity: theme.opacity.disabled },
})
