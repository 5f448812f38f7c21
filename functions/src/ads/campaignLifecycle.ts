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
import { parseOptionalDocument, parseRequiredDocument } from "../documents"
import { deleteItemFiles } from "../media/mediaFiles"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { getCampaignRef } from "./references"
import { rebuildServingIndex } from "./servingIndex"

/** Launches, pauses, resumes or ends a campaign. */
export const setCampaignState = defineCallable(
	setCampaignStateSchema,
	async ({ campaignId, state }, user, origin) => {
		assertOperator(user)
		const nowMs = Date.now()
		const campaignRef = getCampaignRef(campaignId)
		await runOrderedTransaction(origin, [campaignRef], async (transaction) => {
			const campaign = parseRequiredDocument(adCampaignSchema, await transaction.get(campaignRef))
			assertStateTransition(campaign, state, nowMs)
			transaction.update(campaignRef, { state })
		})
		await rebuildServingIndex(nowMs)
	},
)

/** Deletes a draft. A campaign that was launched is kept as the record of its invoice. */
export const deleteCampaign = defineCallable(campaignScopeSchema, async ({ campaignId }, user, origin) => {
	assertOperator(user)
	const campaignRef = getCampaignRef(campaignId)
	await runOrderedTransaction(origin, [campaignRef], async (transaction) => {
		const campaign = parseOptionalDocument(adCampaignSchema, await transaction.get(campaignRef))
		if (campaign && campaign.state !== "draft")
			throw new AppError(
				"campaign-launched",
				`state of campaign ${campaignId} is "${campaign.state}", expected "draft"`,
			)
		transaction.delete(campaignRef)
	})
	await deleteItemFiles(getCampaignMediaItem(campaignId))
})
