import type { ReactNode } from "react"
import type { DailyStatistic, EventCounts } from "../../../domain/ads/statistics"
import { parseWallClock } from "../../../domain/time"
import type { ColorName } from "../../../helpers/theme"
import { BarChart, Column, Row, Text } from "../../ui"

const MAX_AXIS_LABEL_COUNT = 4
const MAX_LABELED_BAR_COUNT = 7

interface DailyChartProps {
	title: string
	days: DailyStatistic[]
	countName: keyof EventCounts
	color: ColorName
}

export function DailyChart({ title, days, countName, color }: DailyChartProps): ReactNode {
	const bars = days.map((day) => ({
		id: day.date,
		label: parseWallClock(day.date).format("MMM D"),
		value: day[countName],
	}))
	const labelInterval = Math.ceil(bars.length / MAX_AXIS_LABEL_COUNT)
	const maxValue = Math.max(...bars.map((bar) => bar.value))
	return (
		<Column gap="sm">
			<Row gap="sm" justify="space-between">
				<Text variant="strong">{title}</Text>
				<Text variant="caption" color="secondaryText">{`Highest: ${maxValue.toLocaleString("en-US")}`}</Text>
			</Row>
			<BarChart
				bars={bars.map((bar, index) =>
					index % labelInterval === Math.floor(labelInterval / 2) ? bar : { ...bar, label: "" },
				)}
				description={`${title}. ${bars.map(({ label, value }) => `${label}: ${value}`).join(", ")}`}
				color={color}
				hasValueLabels={bars.length <= MAX_LABELED_BAR_COUNT}
			/>
		</Column>
	)
}
