import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme, type ColorName } from "../../helpers/theme"
import { Column, Row } from "./Stack"
import { Text } from "./Text"

const PLOT_HEIGHT = 72
const LABEL_HEIGHT = 18

interface ChartBar {
	id: string
	/** Axis label. Leave it empty on some bars of a dense chart. */
	label: string
	/** Drawn upward; at least 0. */
	value: number
	/** Magnitude drawn downward. */
	negativeValue?: number
}

interface BarChartProps {
	bars: ChartBar[]
	/** The text alternative: what the chart shows, with its values. */
	description: string
	color?: ColorName
	hasValueLabels?: boolean
}

function ChartLabel({ text, color }: { text: string; color: ColorName }): ReactNode {
	return (
		<View style={styles.labelAnchor}>
			<View style={styles.label}>
				<Text
					variant={color === "secondaryText" ? "caption" : "tag"}
					color={color}
					isCentered
					allowFontScaling={false}
				>
					{text}
				</Text>
			</View>
		</View>
	)
}

export function BarChart({
	bars,
	description,
	color = "chartMint",
	hasValueLabels = true,
}: BarChartProps): ReactNode {
	const maxValue = Math.max(1, ...bars.map((bar) => bar.value))
	const maxNegativeValue = Math.max(0, ...bars.map((bar) => bar.negativeValue ?? 0))
	const unitHeight = PLOT_HEIGHT / (maxValue + maxNegativeValue)
	const valueLabelHeight = hasValueLabels ? LABEL_HEIGHT : 0

	return (
		<Row accessible role="img" aria-label={description} align="flex-start">
			{bars.map(({ id, label, value, negativeValue = 0 }) => (
				<Column key={id} isFlexible aria-hidden>
					<Column justify="flex-end" style={{ height: maxValue * unitHeight + valueLabelHeight }}>
						{hasValueLabels && value > 0 && <ChartLabel text={String(value)} color="text" />}
						<View
							style={[
								styles.bar,
								{ height: value * unitHeight, backgroundColor: theme.colors[value > 0 ? color : "divider"] },
							]}
						/>
					</Column>
					{maxNegativeValue > 0 && (
						<View style={[styles.negativeArea, { height: maxNegativeValue * unitHeight + valueLabelHeight }]}>
							{negativeValue > 0 && (
								<View style={[styles.bar, styles.negativeBar, { height: negativeValue * unitHeight }]} />
							)}
							{hasValueLabels && negativeValue > 0 && (
								<ChartLabel text={`−${negativeValue}`} color="danger" />
							)}
						</View>
					)}
					<View style={styles.axis}>
						<ChartLabel text={label} color="secondaryText" />
					</View>
				</Column>
			))}
		</Row>
	)
}

const styles = StyleSheet.create({
	bar: { alignSelf: "center", width: "64%", maxWidth: 28, minHeight: 2, borderRadius: 6 },
	negativeArea: { marginTop: 2 },
	negativeBar: { backgroundColor: theme.colors.chartCoral },
	axis: { marginTop: theme.spacing.xs },
	// A label is centered on its bar and may be wider than the bar's column.
	labelAnchor: { height: LABEL_HEIGHT, alignItems: "center" },
	label: { position: "absolute", width: 56 },
})
