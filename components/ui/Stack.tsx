import type { ReactNode } from "react"
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native"
import { theme, type SpacingName } from "../../helpers/theme"

interface StackProps extends ViewProps {
	gap?: SpacingName
	align?: ViewStyle["alignItems"]
	justify?: ViewStyle["justifyContent"]
	/** Takes the remaining space in its parent. */
	isFlexible?: boolean
}

export function Column({ gap, align, justify, isFlexible = false, style, ...props }: StackProps): ReactNode {
	const layout = { gap: gap && theme.spacing[gap], alignItems: align, justifyContent: justify }
	return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />
}

export function Row({
	align = "center",
	canWrap = false,
	style,
	...props
}: StackProps & { canWrap?: boolean }): ReactNode {
	return <Column align={align} style={[styles.row, canWrap && styles.wrapped, style]} {...props} />
}

const styles = StyleSheet.create({
	flexible: { flex: 1 },
	row: { flexDirection: "row" },
	wrapped: { flexWrap: "wrap" },
})
