import type { ReactNode } from "react"
import { CampaignForm } from "../../components/operator/campaignForm/CampaignForm"
import { Screen } from "../../components/ui"

export function CampaignCreateScreen(): ReactNode {
	return (
		<Screen title="New campaign">
			<CampaignForm campaign={null} />
		</Screen>
	)
}
