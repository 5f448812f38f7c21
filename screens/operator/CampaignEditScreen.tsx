import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { CampaignForm } from "../../components/operator/campaignForm/CampaignForm"
import { ResultView, Screen } from "../../components/ui"
import type { CampaignScope } from "../../domain/ads/campaign"
import { useInitialResult } from "../../hooks/useInitialResult"
import { useSubscription } from "../../hooks/useSubscription"
import { campaignSubscription } from "../../services/operator/campaignSubscriptions"

export function CampaignEditScreen({ route }: StaticScreenProps<CampaignScope>): ReactNode {
	const result = useInitialResult(
		useSubscription(campaignSubscription, { campaignId: route.params.campaignId }),
	)

	return (
		<Screen title="Edit campaign" subtitle={result.data?.name}>
			<ResultView result={result}>{(campaign) => <CampaignForm campaign={campaign} />}</ResultView>
		</Screen>
	)
}
