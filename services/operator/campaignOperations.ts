import { collection, getDocsFromServer, orderBy, query } from "firebase/firestore"
import { resolveAdReportSchema } from "../../domain/ads/adReport"
import {
	campaignScopeSchema,
	getCampaignFileIds,
	getCampaignMediaItem,
	saveCampaignSchema,
	setCampaignStateSchema,
	type AdCampaign,
	type SaveCampaignInput,
} from "../../domain/ads/campaign"
import { dailyStatisticSchema, sumDeliveries } from "../../domain/ads/statistics"
import { parseDocuments } from "../../domain/documents"
import { buildCampaignCsv } from "../../helpers/campaignCsv"
import { defineCommand, defineOrderedCommand } from "../callables"
import type { ServiceContext } from "../context"
import { addDraftDeletion } from "../itemDrafts"
import { shareTextFile } from "../media/mediaFiles"
import { addRequestTime } from "../requestOrder"
import { saveWithStagedImages } from "./stagedImages"

const sendCampaign = defineCommand("saveCampaign", saveCampaignSchema)

export const setCampaignState = defineOrderedCommand("setCampaignState", setCampaignStateSchema)
export const deleteCampaign = addDraftDeletion(
	defineOrderedCommand("deleteCampaign", campaignScopeSchema),
	({ campaignId }) => campaignId,
)
export const resolveAdReport = defineCommand("resolveAdReport", resolveAdReportSchema)

// The request time precedes the uploads, so that a slow upload does not make this save the latest.
export const saveCampaign = addRequestTime((context: ServiceContext, input: SaveCampaignInput) =>
	saveWithStagedImages(context, getCampaignMediaItem(input.campaignId), getCampaignFileIds(input), () =>
		sendCampaign(context, input),
	),
)

export async function fetchCampaignCsv({ firestore }: ServiceContext, campaign: AdCampaign): Promise<string> {
	const snapshot = await getDocsFromServer(
		query(collection(firestore, "adCampaigns", campaign.id, "adStatistics"), orderBy("date")),
	)
	const statistics = parseDocuments(dailyStatisticSchema, snapshot)
	// The totals come from the same snapshot as the rows, so that they agree while the campaign runs.
	return buildCampaignCsv({ ...campaign, ...sumDeliveries(statistics) }, statistics)
}

export function shareCampaignCsv(
	context: ServiceContext,
	{ advertiserName, name }: AdCampaign,
	text: string,
): Promise<void> {
	return shareTextFile(context, { name: `${advertiserName} - ${name}.csv`, mime: "text/csv", text })
}
