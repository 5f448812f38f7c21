import type { ReactNode } from "react"
import { listRecentWeeks, type PointSummary } from "../../domain/points/pointSummary"
import { formatWeekLabels, formatWeeklyPoints } from "../../helpers/formatPoints"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useToday } from "../../hooks/useToday"
import { BarChart } from "../ui"

const WEEK_COUNT = 7

/** The latest weeks. In an archived class these end with the last week that has points. */
export function WeeklyPointsChart({ summary }: { summary: PointSummary }): ReactNode {
	const { membership } = useCurrentClass()
	const today = useToday()
	const lastDate = membership.isClassArchived ? (summary.weeks.at(-1)?.key ?? today) : today
	const weeks = listRecentWeeks(summary, lastDate, WEEK_COUNT)
	const labels = formatWeekLabels(weeks)
	return (
		<BarChart
			description={formatWeeklyPoints(weeks)}
			bars={weeks.map(({ key, earned, deducted }, index) => ({
				id: key,
				label: labels[index] ?? "",
				value: earned,
				negativeValue: deducted,
			}))}
		/>
	)
}
