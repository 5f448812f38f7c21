import type { ReactNode } from "react"
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native"
import { theme, type ColorName, type TextVariant } from "../../helpers/theme"

export interface TextProps extends NativeTextProps {
	variant?: TextVariant
	color?: ColorName
	isCentered?: boolean
}

export function Text({
	variant = "body",
	color = "text",
	isCentered = false,
	style,
	...props
}: TextProps): ReactNode {
	return (
		<NativeText
			maxFontSizeMultiplier={theme.maxFontScale.content}
			style={[
				styles.text,
				theme.typography[variant],
				{ color: theme.colors[color] },
				isCentered && styles.centered,
				style,
			]}
			{...props}
		/>
	)
}

const styles = StyleSheet.create({ text: { flexShrink: 1 }, centered: { textAlign: "center" } })
