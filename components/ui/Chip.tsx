import { createContext, use, type ReactNode } from "react"
import { ScrollView, StyleSheet, useWindowDimensions, type DimensionValue } from "react-native"
import type { IconName } from "../../helpers/iconName"
import { theme } from "../../helpers/theme"
import { Icon } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

/** Of the window width, so that the next chip in a `ChipScroller` stays partly visible. */
const MAX_WIDTH_FRACTION = 0.7

const ChipMaxWidthContext = createContext<DimensionValue>("100%")

interface ChipProps {
	label: string
	icon?: IconName
	/** "button" is for a chip that performs an action and has no selected state. */
	role?: "radio" | "checkbox" | "button"
	isSelected?: boolean
	onPress: () => void
}

export function Chip({ label, icon, role = "radio", isSelected = false, onPress }: ChipProps): ReactNode {
	const color = isSelected ? "inverseText" : "text"
	const maxWidth = use(ChipMaxWidthContext)
	return (
		<Touchable
			role={role}
			aria-label={label}
			aria-checked={role === "button" ? undefined : isSelected}
			onPress={() => onPress()}
			style={[styles.chip, { maxWidth }, isSelected && styles.selected]}
		>
			{icon && <Icon name={icon} size={16} color={color} />}
			{/* The end of a label can be the number that tells two students apart. */}
			<Text variant="label" color={color} numberOfLines={1} ellipsizeMode="middle">
				{label}
			</Text>
		</Touchable>
	)
}

/** One horizontally scrolling line of chips that extends under the page gutter. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
	const { width } = useWindowDimensions()
	return (
		<ScrollView
			horizontal
			// A wide window is usually on a PC, where a mouse needs the scroll bar.
			showsHorizontalScrollIndicator={width > theme.maxColumnWidth}
			keyboardShouldPersistTaps="handled"
			style={styles.scroller}
			contentContainerStyle={styles.scrollerContent}
		>
			<ChipMaxWidthContext value={width * MAX_WIDTH_FRACTION}>{children}</ChipMaxWidthContext>
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		minHeight: theme.touchTargetSize,
		paddingHorizontal: 14,
		borderRadius: theme.radius.pill,
		borderWidth: 1,
		borderColor: theme.colors.chipBorder,
		backgroundColor: theme.colors.surface,
	},
	selected: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primary },
	scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -theme.spacing.lg },
	scrollerContent: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
})
