import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { CampaignForm } from "../../components/operator/campaignForm/CampaignForm"
import { ResultView, Screen } from "../../components/ui"
import type { CampaignScope } from "../../domain/ads/campaign"
import { useSubscription } from "../../hooks/useSubscription"
import { campaignSubscription } from "../../services/operator/campaignSubscriptions"

export function CampaignEditScreen({ route }: StaticScreenProps<CampaignScope>): ReactNode {
	const result = useSubscription(campaignSubscription, { campaignId: route.params.campaignId })
	// The form starts again when the server's copy replaces the cached one; its draft keeps any edits.
	const formKey = result.isLive ? "live" : "cached"
	return (
		<Screen title="Edit campaign" subtitle={result.data?.name}>
			<ResultView result={result}>
				{(campaign) => <CampaignForm key={formKey} campaign={campaign} />}
			</ResultView>
		</Screen>
	)
}
