import type { ReactNode } from "react"
import type { AdCampaign } from "../../domain/ads/campaign"
import { isBehindPace } from "../../domain/ads/campaignReport"
import { getCampaignStatus } from "../../domain/ads/campaignStatus"
import { formatDateRange } from "../../helpers/formatDate"
import { formatCount } from "../../helpers/formatText"
import { Card, Column, Icon, LabeledBar, Row, Tag, Text, Touchable } from "../ui"
import { CampaignStateButton } from "./CampaignStateButton"
import { CampaignStatusTag } from "./CampaignStatusTag"

interface CampaignCardProps {
	campaign: AdCampaign
	nowMs: number
	onPress?: () => void
}

/** A campaign's status, name, dates and delivery against its goal. */
export function CampaignCard({ campaign, nowMs, onPress }: CampaignCardProps): ReactNode {
	const { id, name, advertiserName, booking, impressionCount } = campaign
	const status = getCampaignStatus(campaign, nowMs)
	const content = (
		<Column gap="md">
			<Row gap="sm">
				<Column isFlexible>
					<Text variant="heading">{name}</Text>
					<Text variant="detail">{advertiserName}</Text>
					<Text variant="detail" color="secondaryText">
						{formatDateRange(campaign)}
					</Text>
				</Column>
				{onPress && <Icon name="chevron-forward" />}
			</Row>
			{booking ? (
				<LabeledBar
					label={`${impressionCount.toLocaleString("en-US")} of ${formatCount(booking.impressionGoal, "impression")}`}
					valueText={`${Math.floor((100 * impressionCount) / booking.impressionGoal)}%`}
					fraction={impressionCount / booking.impressionGoal}
					tone="success"
				/>
			) : (
				<Text
					variant="detail"
					color="secondaryText"
				>{`${formatCount(impressionCount, "impression")} in unsold space`}</Text>
			)}
		</Column>
	)
	return (
		<Card>
			<Row gap="sm">
				<Row gap="xs" canWrap isFlexible>
					<CampaignStatusTag status={status} />
					{!booking && <Tag label="House" icon="home" />}
					{status === "active" && isBehindPace(campaign, nowMs) && (
						<Tag label="Behind pace" icon="trending-down" tone="danger" />
					)}
				</Row>
				{status !== "ended" && <CampaignStateButton key={id} campaign={campaign} status={status} />}
			</Row>
			{onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
		</Card>
	)
}
