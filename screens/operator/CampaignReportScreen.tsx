import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { CampaignCard } from "../../components/operator/CampaignCard"
import { CampaignActions } from "../../components/operator/campaignReport/CampaignActions"
import { CampaignTotals } from "../../components/operator/campaignReport/CampaignTotals"
import { CreativeTotals } from "../../components/operator/campaignReport/CreativeTotals"
import { DailyDelivery } from "../../components/operator/campaignReport/DailyDelivery"
import { GroupTitle, PageScroll, ResultView, Screen } from "../../components/ui"
import type { CampaignScope } from "../../domain/ads/campaign"
import { getCampaignStatus } from "../../domain/ads/campaignStatus"
import { useNow } from "../../hooks/useNow"
import { useSubscription } from "../../hooks/useSubscription"
import { campaignSubscription } from "../../services/operator/campaignSubscriptions"

export function CampaignReportScreen({ route }: StaticScreenProps<CampaignScope>): ReactNode {
	const nowMs = useNow()
	const result = useSubscription(campaignSubscription, { campaignId: route.params.campaignId })
	return (
		<Screen
			title="Campaign"
			action={
				result.data && (
					<CampaignActions campaign={result.data} status={getCampaignStatus(result.data, nowMs)} />
				)
			}
		>
			<ResultView result={result}>
				{(campaign) => (
					<PageScroll>
						<CampaignCard campaign={campaign} nowMs={nowMs} />
						<CampaignTotals campaign={campaign} />
						{campaign.impressionCount > 0 && <DailyDelivery campaign={campaign} nowMs={nowMs} />}
						<GroupTitle title="By creative" />
						<CreativeTotals campaign={campaign} />
					</PageScroll>
				)}
			</ResultView>
		</Screen>
	)
}
