import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface SegmentedControlProps<Value extends string> {
	segments: readonly { value: Value; label: string }[]
	value: Value
	onChange: (value: NoInfer<Value>) => void
}

export function SegmentedControl<Value extends string>({
	segments,
	value,
	onChange,
}: SegmentedControlProps<Value>): ReactNode {
	return (
		<View role="tablist" style={styles.track}>
			{segments.map((segment) => {
				const isSelected = segment.value === value
				return (
					<Touchable
						key={segment.value}
						role="tab"
						aria-selected={isSelected}
						onPress={() => onChange(segment.value)}
						style={[styles.segment, isSelected && styles.selected]}
					>
						<Text
							variant="label"
							color={isSelected ? "primary" : "text"}
							isCentered
							maxFontSizeMultiplier={theme.maxFontScale.compact}
						>
							{segment.label}
						</Text>
					</Touchable>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	track: { flexDirection: "row", borderRadius: theme.spacing.lg, backgroundColor: theme.colors.track },
	// The border draws the inset, so that the whole height of the track is the touch target.
	segment: {
		flex: 1,
		minHeight: theme.touchTargetSize,
		justifyContent: "center",
		borderRadius: theme.spacing.lg,
		borderWidth: theme.spacing.xs,
		borderColor: theme.colors.track,
	},
	selected: { backgroundColor: theme.colors.surface },
})
