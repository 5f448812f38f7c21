import {
	adCampaignSchema,
	campaignScopeSchema,
	getCampaignMediaItem,
	setCampaignStateSchema,
} from "../../../domain/ads/campaign"
import { assertStateTransition } from "../../../domain/ads/campaignStatus"
import { AppError } from "../../../domain/failures"
import { assertOperator } from "../authorization"
import { defineCallable } from "../callable"
import { findDocument, readDocument } from "../documents"
import { deleteItemFiles } from "../media/mediaFiles"
import { getCampaignRef } from "./references"
import { rebuildServingIndex } from "./servingIndex"

/** Launches, pauses, resumes or ends a campaign. */
export const setCampaignState = defineCallable(
	setCampaignStateSchema,
	async ({ campaignId, state }, user) => {
		assertOperator(user)
		const nowMs = Date.now()
		assertStateTransition(await readDocument(adCampaignSchema, getCampaignRef(campaignId)), state, nowMs)
		await getCampaignRef(campaignId).update({ state })
		await rebuildServingIndex(nowMs)
	},
)

/** Deletes a draft. A campaign that was launched is kept as the record of its invoice. */
export const deleteCampaign = defineCallable(campaignScopeSchema, async ({ campaignId }, user) => {
	assertOperator(user)
	const campaign = await findDocument(adCampaignSchema, getCampaignRef(campaignId))
	if (campaign && campaign.state !== "draft")
		throw new AppError(
			"campaign-launched",
			`state of campaign ${campaignId} is "${campaign.state}", expected "draft"`,
		)
	await getCampaignRef(campaignId).delete()
	await deleteItemFiles(getCampaignMediaItem(campaignId))
})
