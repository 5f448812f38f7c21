import { sumBy } from "es-toolkit/math/sumBy"
import { useState, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { ObservationSummary } from "../../domain/observations/observationSummary"
import type { LabeledStudent } from "../../domain/roster/student"
import { formatTotal } from "../../helpers/formatPoints"
import { formatCount } from "../../helpers/formatText"
import { theme } from "../../helpers/theme"
import { useScaledWidth } from "../../hooks/useScaledWidth"
import { ReasonChart } from "../points/ReasonChart"
import { WeeklyPointsChart } from "../points/WeeklyPointsChart"
import { Avatar, Card, Column, Row, SegmentedControl, Text } from "../ui"
import type { StudentPoints } from "./useStudentPoints"

/** In points at the default text size. Below it, a one-line `totalLabel` would truncate the name. */
const ONE_LINE_LABEL_MIN_WIDTH = 360

const CHART_SEGMENTS = [
	{ value: "weeks", label: "By week" },
	{ value: "reasons", label: "By reason" },
] as const

interface ReportSummaryCardProps {
	student: LabeledStudent
	points: StudentPoints
	totalLabel: string
	/** Undefined while loading. */
	observations: ObservationSummary | undefined
}

function formatItemCounts({ areas, recordCount }: ObservationSummary): string {
	const noteCount = sumBy(areas, (area) => area.noteCount)
	const counts = [formatCount(noteCount, "note"), formatCount(recordCount, "record")]
	// A no-break space keeps each number on the line of its noun.
	return counts.map((count) => count.replace(" ", "\u00A0")).join(" · ")
}

export function ReportSummaryCard({
	student,
	points: { summary, total },
	totalLabel,
	observations,
}: ReportSummaryCardProps): ReactNode {
	const [chartName, setChartName] = useState<"weeks" | "reasons">("weeks")
	const isNarrow = useScaledWidth() < ONE_LINE_LABEL_MIN_WIDTH
	const Chart = chartName === "weeks" ? WeeklyPointsChart : ReasonChart
	return (
		<Card>
			<Row gap="md">
				<Avatar id={student.id} name={student.name} size={52} />
				<Column isFlexible>
					<Text
						role="heading"
						variant="title"
						numberOfLines={2}
						maxFontSizeMultiplier={theme.maxFontScale.compact}
					>
						{student.name}
					</Text>
					<Text variant="caption" color="secondaryText">
						{observations === undefined
							? `No. ${student.number}`
							: `No. ${student.number} · ${formatItemCounts(observations)}`}
					</Text>
				</Column>
				{total !== undefined && (
					<Column accessible aria-label={`${totalLabel}: ${formatTotal(total)}`} align="flex-end">
						<Text variant="display" color="primary" maxFontSizeMultiplier={theme.maxFontScale.compact}>
							{formatTotal(total)}
						</Text>
						<Text
							variant="caption"
							color="secondaryText"
							maxFontSizeMultiplier={theme.maxFontScale.compact}
							style={styles.totalLabel}
						>
							{isNarrow ? totalLabel.replace(" ", "\n") : totalLabel}
						</Text>
					</Column>
				)}
			</Row>
			{summary.data && summary.data.weeks.length > 0 && (
				<>
					<SegmentedControl segments={CHART_SEGMENTS} value={chartName} onChange={setChartName} />
					<Chart summary={summary.data} />
				</>
			)}
		</Card>
	)
}

const styles = StyleSheet.create({ totalLabel: { textAlign: "right" } })
