import type { Transaction } from "firebase-admin/firestore"
import {
	adCampaignSchema,
	getCampaignFileIds,
	getCampaignMediaItem,
	getFlightInstants,
	saveCampaignSchema,
	type AdCampaign,
	type SaveCampaignInput,
} from "../../../domain/ads/campaign"
import { assertCampaignEdit, assertStateTransition } from "../../../domain/ads/campaignStatus"
import { EMPTY_DELIVERY } from "../../../domain/ads/statistics"
import { assertOperator } from "../authorization"
import { defineCallable } from "../callable"
import { parseOptionalDocument } from "../documents"
import { deleteDetachedFiles } from "../media/mediaFiles"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { deriveAdvertiserId } from "./advertiserId"
import { getCampaignRef } from "./references"
import { rebuildServingIndex } from "./servingIndex"

const INITIAL_FIELDS = { ...EMPTY_DELIVERY, state: "draft" as const, takenDownCreativeIds: [] }

/** Resolves with the previous campaign. An edit never writes the counts, which impressions change. */
async function writeCampaign(
	transaction: Transaction,
	{ campaignId, isLaunching, ...content }: SaveCampaignInput,
	nowMs: number,
): Promise<AdCampaign | null> {
	const campaignRef = getCampaignRef(campaignId)
	const previous = parseOptionalDocument(adCampaignSchema, await transaction.get(campaignRef))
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
	if (previous) transaction.update(campaignRef, fields)
	else transaction.create(campaignRef, { ...INITIAL_FIELDS, ...fields })
	return previous
}

/** Creates or edits a campaign. */
export const saveCampaign = defineCallable(saveCampaignSchema, async (input, user, origin) => {
	assertOperator(user)
	const nowMs = Date.now()
	const previous = await runOrderedTransaction(origin, [getCampaignRef(input.campaignId)], (transaction) =>
		writeCampaign(transaction, input, nowMs),
	)
	if (previous) {
		await deleteDetachedFiles(
			getCampaignMediaItem(input.campaignId),
			getCampaignFileIds(previous),
			getCampaignFileIds(input),
		)
	}
	await rebuildServingIndex(nowMs)
})
