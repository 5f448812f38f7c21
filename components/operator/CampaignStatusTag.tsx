import type { ReactNode } from "react"
import type { CampaignStatus } from "../../domain/ads/campaignStatus"
import { Tag, type TagProps } from "../ui"

const STATUS_TAGS: Record<CampaignStatus, TagProps> = {
	draft: { label: "Draft", icon: "create", tone: "neutral" },
	scheduled: { label: "Scheduled", icon: "calendar", tone: "blue" },
	active: { label: "Active", icon: "radio", tone: "success" },
	paused: { label: "Paused", icon: "pause", tone: "warning" },
	ended: { label: "Ended", icon: "checkmark-done", tone: "violet" },
}

export function CampaignStatusTag({ status }: { status: CampaignStatus }): ReactNode {
	return <Tag {...STATUS_TAGS[status]} />
}
