import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"

export const layoutStyles = StyleSheet.create({
	fill: { flex: 1 },
	/** Keeps content readable on a wide window. */
	column: { width: "100%", maxWidth: theme.maxColumnWidth, alignSelf: "center" },
	/** The page gutter and the gap between cards. */
	page: { flexGrow: 1, gap: theme.spacing.md, padding: theme.spacing.lg },
	/** The outline of a text field or of a control that looks like one. */
	input: {
		minHeight: 48,
		paddingHorizontal: 14,
		borderRadius: theme.radius.sm,
		borderWidth: 1,
		borderColor: theme.colors.inputBorder,
		backgroundColor: theme.colors.surface,
	},
	/** Cancels a text Button's padding, so that its label aligns with the text above it. */
	flushTextButton: { marginHorizontal: -theme.spacing.sm },
})
