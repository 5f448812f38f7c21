import type { ReactNode } from "react"
import type { AdCampaign } from "../../domain/ads/campaign"
import type { CampaignStatus } from "../../domain/ads/campaignStatus"
import { useOperation } from "../../hooks/useOperation"
import { setCampaignState } from "../../services/operator/campaignOperations"
import { Button } from "../ui"

const PAUSE_ACTION = { label: "Pause", icon: "pause", state: "paused" } as const
const STATE_ACTIONS = {
	draft: { label: "Launch", icon: "rocket", state: "launched" },
	scheduled: PAUSE_ACTION,
	active: PAUSE_ACTION,
	paused: { label: "Resume", icon: "play", state: "launched" },
} as const

interface CampaignStateButtonProps {
	campaign: AdCampaign
	status: Exclude<CampaignStatus, "ended">
}

/** Launches, pauses or resumes a campaign in one tap. */
export function CampaignStateButton({ campaign, status }: CampaignStateButtonProps): ReactNode {
	const update = useOperation(setCampaignState)
	const { label, icon, state } = STATE_ACTIONS[status]
	return (
		<Button
			label={label}
			accessibilityLabel={`${label} ${campaign.name}`}
			icon={icon}
			variant="secondary"
			isCompact
			isLoading={update.isPending}
			onPress={() => update.run({ campaignId: campaign.id, state })}
		/>
	)
}
