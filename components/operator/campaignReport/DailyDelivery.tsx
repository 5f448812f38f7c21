import { useState, type ReactNode } from "react"
import type { AdCampaign } from "../../../domain/ads/campaign"
import { fillDailyStatistics, listReportPeriods } from "../../../domain/ads/campaignReport"
import { formatDateRange } from "../../../helpers/formatDate"
import { useSubscription } from "../../../hooks/useSubscription"
import { dailyStatisticsSubscription } from "../../../services/operator/campaignSubscriptions"
import { Card, Divider, IconButton, layoutStyles, PendingState, Row, Text } from "../../ui"
import { DailyChart } from "./DailyChart"

interface DailyDeliveryProps {
	campaign: AdCampaign
	nowMs: number
}

/** Daily impressions and clicks, one period at a time. Renders nothing before the first day. */
export function DailyDelivery({ campaign, nowMs }: DailyDeliveryProps): ReactNode {
	const [periodIndex, setPeriodIndex] = useState(0)
	const periods = listReportPeriods(campaign, nowMs)
	const period = periods[periodIndex]
	const statistics = useSubscription(
		dailyStatisticsSubscription,
		period ? { campaignId: campaign.id, ...period } : null,
	)
	if (!period) return null
	if (!statistics.data) return <PendingState failure={statistics.failure} />

	const days = fillDailyStatistics(statistics.data, period)
	return (
		<Card>
			{periods.length > 1 && (
				<Row>
					<IconButton
						icon="chevron-back"
						label="Earlier days"
						background="inset"
						isDisabled={periodIndex === periods.length - 1}
						onPress={() => setPeriodIndex(periodIndex + 1)}
					/>
					<Text variant="label" isCentered style={layoutStyles.fill}>
						{formatDateRange(period)}
					</Text>
					<IconButton
						icon="chevron-forward"
						label="Later days"
						background="inset"
						isDisabled={periodIndex === 0}
						onPress={() => setPeriodIndex(periodIndex - 1)}
					/>
				</Row>
			)}
			<DailyChart title="Daily impressions" days={days} countName="impressionCount" color="chartMint" />
			<Divider />
			<DailyChart title="Daily clicks" days={days} countName="clickCount" color="chartPink" />
		</Card>
	)
}
