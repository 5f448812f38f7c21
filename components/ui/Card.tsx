import type { ReactNode } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { theme } from "../../helpers/theme"
import { Touchable } from "./Touchable"

interface CardProps {
	/** Makes the whole card one button; it must then contain no other control. */
	onPress?: () => void
	accessibilityLabel?: string
	style?: StyleProp<ViewStyle>
	children: ReactNode
}

export function Card({ onPress, accessibilityLabel, style, children }: CardProps): ReactNode {
	if (!onPress) return <View style={[styles.card, style]}>{children}</View>
	return (
		<Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={[styles.card, style]}>
			{children}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	card: {
		gap: theme.spacing.md,
		padding: theme.spacing.card,
		borderRadius: theme.radius.lg,
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: theme.colors.divider,
		backgroundColor: theme.colors.surface,
		boxShadow: theme.shadows.card,
	},
})
