import { AppError } from "../failures"
import type { AdCampaign, CampaignState } from "./campaign"
import type { AdCreative } from "./creative"

export type CampaignStatus = "draft" | "scheduled" | "active" | "paused" | "ended"

export function getCampaignStatus(campaign: AdCampaign, nowMs: number): CampaignStatus {
	const { state, booking, impressionCount, startAt, endAt } = campaign
	if (state === "draft" || state === "ended") return state
	if (nowMs >= endAt || (booking && impressionCount >= booking.impressionGoal)) return "ended"
	if (state === "paused") return "paused"
	return nowMs < startAt ? "scheduled" : "active"
}

/** Orders current campaigns, then upcoming ones and drafts, then ended ones. Pausing does not change the rank. */
export function getCampaignListRank(campaign: AdCampaign, nowMs: number): number {
	const status = getCampaignStatus(campaign, nowMs)
	if (status === "ended") return 2
	return status === "draft" || nowMs < campaign.startAt ? 1 : 0
}

export function listServableCreatives({ creatives, takenDownCreativeIds }: AdCampaign): AdCreative[] {
	return creatives.filter((creative) => !takenDownCreativeIds.includes(creative.id))
}

function assertServableCreative(campaign: AdCampaign): void {
	if (listServableCreatives(campaign).length === 0)
		throw new AppError("creatives-taken-down", `campaign ${campaign.id} has no servable creative`)
}

export function assertStateTransition(campaign: AdCampaign, nextState: CampaignState, nowMs: number): void {
	const { id, state, endAt } = campaign
	if (state === nextState) return
	if (state === "ended") throw new AppError("campaign-ended", `campaign ${id} is in the final state "ended"`)
	if (nextState === "launched") {
		if (nowMs >= endAt)
			throw new AppError("campaign-dates-passed", `endAt ${endAt} of campaign ${id} is before ${nowMs}`)
		assertServableCreative(campaign)
	} else if (state === "draft") {
		throw new AppError("campaign-not-launched", `draft campaign ${id} cannot become "${nextState}"`)
	}
}

/** Keeps a launched campaign servable, and its counted impressions within its dates and of one kind, paid or house. */
export function assertCampaignEdit(previous: AdCampaign, next: AdCampaign, nowMs: number): void {
	if (next.state === "launched") assertServableCreative(next)
	if (previous.impressionCount === 0) return
	if ((previous.booking === null) !== (next.booking === null))
		throw new AppError(
			"campaign-kind-delivered",
			`booking of campaign ${next.id} cannot be added or removed after delivery`,
		)
	const isExcludingElapsedTime =
		next.startAt > previous.startAt || next.endAt < Math.min(previous.endAt, nowMs)
	if (isExcludingElapsedTime) {
		throw new AppError(
			"campaign-dates-delivered",
			`dates ${next.startDate} to ${next.endDate} exclude days on which campaign ${next.id} ran`,
		)
	}
}
