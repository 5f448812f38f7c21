import type { ReactNode } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { theme, type ColorName } from "../../helpers/theme"

interface BubbleProps {
	/** The user's own entries are on the right. */
	isOwn: boolean
	background: ColorName
	style?: StyleProp<ViewStyle>
	children: ReactNode
}

export function Bubble({ isOwn, background, style, children }: BubbleProps): ReactNode {
	return (
		<View
			style={[
				styles.bubble,
				isOwn ? styles.own : styles.received,
				{ backgroundColor: theme.colors[background] },
				style,
			]}
		>
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	bubble: {
		maxWidth: "82%",
		gap: theme.spacing.xs,
		paddingHorizontal: 14,
		paddingVertical: 10,
		borderRadius: theme.radius.md,
	},
	own: { alignSelf: "flex-end", borderBottomRightRadius: theme.spacing.xs },
	received: { alignSelf: "flex-start", borderBottomLeftRadius: theme.spacing.xs },
})
