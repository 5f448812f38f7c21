import type { ReactNode } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { theme } from "../../helpers/theme"
import { useBottomInset } from "../../hooks/useBottomInset"
import { layoutStyles } from "./layoutStyles"
import { Column } from "./Stack"

/** The bar at the bottom of a screen that holds its primary action. */
export function Footer({ onLayout, children }: Pick<ViewProps, "onLayout" | "children">): ReactNode {
	const paddingBottom = useBottomInset()
	return (
		<View onLayout={onLayout} style={[styles.footer, { paddingBottom }]}>
			<Column gap="sm" style={[layoutStyles.column, styles.content]}>
				{children}
			</Column>
		</View>
	)
}

const styles = StyleSheet.create({
	footer: { borderTopWidth: 1, borderTopColor: theme.colors.divider, backgroundColor: theme.colors.surface },
	content: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
})
