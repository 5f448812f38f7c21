import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Text } from "./Text"

const MAX_SHOWN_COUNT = 99

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
	if (count === 0) return null
	return (
		<View style={styles.badge}>
			<Text variant="tag" color="inverseText" maxFontSizeMultiplier={theme.maxFontScale.badge}>
				{count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	badge: {
		minWidth: 22,
		minHeight: 22,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: theme.spacing.xs,
		borderRadius: theme.radius.pill,
		borderWidth: 1.5,
		borderColor: theme.colors.surface,
		backgroundColor: theme.colors.primary,
	},
})
