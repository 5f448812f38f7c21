import { useState, type ReactNode } from "react"
import { getNetAmount, sortReasons, type PointSummary } from "../../domain/points/pointSummary"
import { formatAmount } from "../../helpers/formatPoints"
import { Button, Column, LabeledBar } from "../ui"

const COLLAPSED_REASON_COUNT = 6

export function ReasonChart({ summary }: { summary: PointSummary }): ReactNode {
	const [isExpanded, setIsExpanded] = useState(false)
	const reasons = sortReasons(summary).map((reason) => ({ label: reason.key, amount: getNetAmount(reason) }))
	const maxMagnitude = Math.abs(reasons[0]?.amount ?? 0)
	return (
		<Column gap="md">
			{(isExpanded ? reasons : reasons.slice(0, COLLAPSED_REASON_COUNT)).map(({ label, amount }) => (
				<LabeledBar
					key={label}
					label={label}
					valueText={formatAmount(amount)}
					fraction={Math.abs(amount) / maxMagnitude}
					tone={amount < 0 ? "danger" : "success"}
				/>
			))}
			{reasons.length > COLLAPSED_REASON_COUNT && (
				<Button
					label={isExpanded ? "Show fewer" : `Show all ${reasons.length} reasons`}
					variant="text"
					isCompact
					onPress={() => setIsExpanded(!isExpanded)}
				/>
			)}
		</Column>
	)
}
