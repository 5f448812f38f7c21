import { createContext, use, type ReactNode } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import type { IconName } from "../../helpers/iconName"
import { theme, type ColorName } from "../../helpers/theme"
import { Icon } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

type ButtonVariant = "primary" | "secondary" | "neutral" | "danger" | "text"

export interface ButtonColors {
	background: ColorName
	foreground: ColorName
	border?: ColorName
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
	primary: { background: "primary", foreground: "inverseText" },
	secondary: { background: "primaryTint", foreground: "primary" },
	neutral: { background: "neutralTint", foreground: "text" },
	danger: { background: "danger", foreground: "inverseText" },
	text: { background: "transparent", foreground: "primary" },
}

/** True inside a screen's header. */
export const HeaderContext = createContext(false)

export interface ButtonProps {
	label: string
	/** Replaces `label` for screen readers where the label alone is ambiguous. */
	accessibilityLabel?: string
	icon?: IconName
	variant?: ButtonVariant
	/** Replaces the variant's colors, for a button in another company's brand. */
	colors?: ButtonColors
	/** For headers and rows; the full size is for footers. */
	isCompact?: boolean
	isLoading?: boolean
	isDisabled?: boolean
	onPress: () => void
}

export function Button({
	label,
	accessibilityLabel = label,
	icon,
	variant = "primary",
	colors = VARIANT_COLORS[variant],
	isCompact = false,
	isLoading = false,
	isDisabled = false,
	onPress,
}: ButtonProps): ReactNode {
	const { background, foreground, border } = colors
	const maxFontScale = theme.maxFontScale[use(HeaderContext) && isCompact ? "header" : "content"]
	return (
		<Touchable
			aria-label={accessibilityLabel}
			aria-busy={isLoading}
			disabled={isDisabled || isLoading}
			onPress={() => onPress()}
			style={[
				styles.button,
				{ backgroundColor: theme.colors[background] },
				border && { borderWidth: 1, borderColor: theme.colors[border] },
				isCompact && styles.compact,
				variant === "text" && styles.textOnly,
				isDisabled && styles.disabled,
			]}
		>
			{isLoading && <ActivityIndicator aria-hidden color={theme.colors[foreground]} />}
			{icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
			<Text
				variant={isCompact ? "label" : "strong"}
				color={foreground}
				isCentered
				maxFontSizeMultiplier={maxFontScale}
			>
				{label}
			</Text>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing.sm,
		minHeight: 52,
		minWidth: theme.touchTargetSize,
		paddingHorizontal: theme.spacing.lg,
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radius.md,
	},
	compact: { minHeight: theme.touchTargetSize, gap: theme.spacing.xs },
	textOnly: { paddingHorizontal: theme.spacing.sm },
	disabled: { opacity: theme.opacity.disabled },
})
