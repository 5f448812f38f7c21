import { useEffect, useState, type ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { toDateBounds } from "../../domain/reports/dateRange"
import type { ReportScope } from "../../domain/reports/reportScope"
import type { DateRange } from "../../domain/time"
import { formatDateRange } from "../../helpers/formatDate"
import { formatTotal } from "../../helpers/formatPoints"
import { logError } from "../../helpers/logError"
import { theme } from "../../helpers/theme"
import { applyRequestTimeout } from "../../helpers/timeout"
import { useSession } from "../../hooks/useSession"
import { useStableValue } from "../../hooks/useStableValue"
import { useIsOnline } from "../../hooks/useStore"
import { useSubscription } from "../../hooks/useSubscription"
import { fetchRangeTotal, pointSummarySubscription } from "../../services/points/studentPoints"
import { Button, ListCard, ListRow, Tag, Text } from "../ui"

interface RangeTotalCardProps {
	scope: ReportScope
	range: DateRange
	totalLabel: string
}

export function RangeTotalCard({ scope, range, totalLabel }: RangeTotalCardProps): ReactNode {
	const { context } = useSession()
	const isOnline = useIsOnline()
	const parameters = useStableValue({ ...scope, ...toDateBounds(range) })
	// A sum has no listener, so it is fetched again whenever the student's summary changes.
	const summary = useSubscription(pointSummarySubscription, scope).data
	const [attemptCount, setAttemptCount] = useState(0)
	const [total, setTotal] = useState<number | "loading" | "failed">("loading")
	const title = `${totalLabel} in these dates`

	useEffect(() => {
		if (!isOnline) return
		let isCurrent = true
		setTotal("loading")
		applyRequestTimeout(fetchRangeTotal(context, parameters)).then(
			(sum) => isCurrent && setTotal(sum),
			(error: unknown) => {
				logError(error)
				if (isCurrent) setTotal("failed")
			},
		)
		return () => {
			isCurrent = false
		}
	}, [context, parameters, summary, isOnline, attemptCount])

	function renderTotal(): ReactNode {
		if (!isOnline) return <Tag label="Needs internet" icon="cloud-offline" />
		if (total === "loading") return <ActivityIndicator aria-label="Loading" color={theme.colors.primary} />
		if (total === "failed")
			return (
				<Button
					label="Try again"
					variant="secondary"
					isCompact
					onPress={() => setAttemptCount(attemptCount + 1)}
				/>
			)
		return (
			<Text variant="title" color="primary" aria-label={`${title}: ${formatTotal(total)}`}>
				{formatTotal(total)}
			</Text>
		)
	}

	return (
		<ListCard>
			<ListRow title={title} subtitle={formatDateRange(range)} trailing={renderTotal()} />
		</ListCard>
	)
}
