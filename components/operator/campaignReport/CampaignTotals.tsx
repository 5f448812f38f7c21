import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { AdCampaign } from "../../../domain/ads/campaign"
import { calculateAmountDue, countBillableImpressions } from "../../../domain/ads/campaignReport"
import { formatClickThroughRate, formatMoney } from "../../../helpers/formatCampaign"
import { formatCount } from "../../../helpers/formatText"
import { Card, Column, Divider, Row, Text } from "../../ui"

export function CampaignTotals({ campaign }: { campaign: AdCampaign }): ReactNode {
	const { booking, impressionCount, clickCount } = campaign
	const totals = [
		{ label: "Impressions", value: impressionCount.toLocaleString("en-US") },
		{ label: "Clicks", value: clickCount.toLocaleString("en-US") },
		{ label: "Click-through", value: formatClickThroughRate(campaign) },
	]
	return (
		<Card>
			{booking && (
				<>
					<Column>
						<Text variant="label">Amount due</Text>
						<Text variant="display" color="primary">
							{formatMoney(calculateAmountDue(booking, impressionCount), booking.currency)}
						</Text>
						<Text variant="detail" color="secondaryText">
							{`${formatCount(countBillableImpressions(booking, impressionCount), "impression")} at ${formatMoney(booking.cpmMinorUnits, booking.currency)} CPM`}
						</Text>
					</Column>
					<Divider />
				</>
			)}
			<Row gap="md" canWrap>
				{totals.map(({ label, value }) => (
					<Column key={label} accessible style={styles.total}>
						<Text variant="heading">{value}</Text>
						<Text variant="caption" color="secondaryText">
							{label}
						</Text>
					</Column>
				))}
			</Row>
		</Card>
	)
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } })
