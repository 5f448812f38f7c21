import {
	adCampaignSchema,
	getCampaignFileIds,
	getCampaignMediaItem,
	getFlightInstants,
	saveCampaignSchema,
} from "../../../domain/ads/campaign"
import { assertCampaignEdit, assertStateTransition } from "../../../domain/ads/campaignStatus"
import { EMPTY_DELIVERY } from "../../../domain/ads/statistics"
import { assertOperator } from "../authorization"
import { defineCallable } from "../callable"
import { createIfAbsent, findDocument } from "../documents"
import { deleteDetachedFiles } from "../media/mediaFiles"
import { deriveAdvertiserId } from "./advertiserId"
import { getCampaignRef } from "./references"
import { rebuildServingIndex } from "./servingIndex"

const INITIAL_FIELDS = { ...EMPTY_DELIVERY, state: "draft" as const, takenDownCreativeIds: [] }

/** Creates or edits a campaign. An edit never writes the counts, which impressions change concurrently. */
export const saveCampaign = defineCallable(
	saveCampaignSchema,
	async ({ campaignId, isLaunching, ...content }, user) => {
		assertOperator(user)
		const nowMs = Date.now()
		const campaignRef = getCampaignRef(campaignId)
		const previous = await findDocument(adCampaignSchema, campaignRef)
		const edits = {
			...content,
			...getFlightInstants(content),
			advertiserId: deriveAdvertiserId(content.advertiserName),
		}
		const campaign = { ...INITIAL_FIELDS, ...previous, ...edits, id: campaignId }
		const isFirstLaunch = isLaunching && campaign.state === "draft"
		if (previous) assertCampaignEdit(previous, campaign, nowMs)
		if (isFirstLaunch) assertStateTransition(campaign, "launched", nowMs)

		const fields = {
			...edits,
			startAt: new Date(edits.startAt),
			endAt: new Date(edits.endAt),
			...(isFirstLaunch && { state: "launched" }),
		}
		if (previous) {
			await campaignRef.update(fields)
			await deleteDetachedFiles(
				getCampaignMediaItem(campaignId),
				getCampaignFileIds(previous),
				getCampaignFileIds(content),
			)
		} else {
			await createIfAbsent(campaignRef, { ...INITIAL_FIELDS, ...fields })
		}
		await rebuildServingIndex(nowMs)
	},
)
