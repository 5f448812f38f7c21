import { range, sum } from "es-toolkit"
import { randomUUID } from "node:crypto"
import type { AdReport } from "../../../domain/ads/adReport"
import { getCampaignMediaItem, type AdCampaign } from "../../../domain/ads/campaign"
import type { AdCreative } from "../../../domain/ads/creative"
import { toAdContent } from "../../../domain/ads/serving"
import { sumDeliveries, type DailyStatistic } from "../../../domain/ads/statistics"
import { getAdReportRef, getCampaignRef, getStatisticRef } from "../../../functions/src/ads/references"
import { rebuildServingIndex } from "../../../functions/src/ads/servingIndex"
import { writeMediaFile } from "../../../functions/src/media/fileContent"
import { demoAccounts } from "../../accounts/demoAccounts"
import { AD_IMAGES } from "../demo/adImages"
import { buildCampaign, buildCreative } from "./campaignFields"
import { writeDocuments } from "./writeDocuments"

/** Writes the campaigns and adds them to the serving index. */
async function seedCampaigns(campaigns: AdCampaign[]): Promise<void> {
	await writeDocuments(
		campaigns.map(({ id, startAt, endAt, ...fields }) => [
			getCampaignRef(id),
			{ ...fields, startAt: new Date(startAt), endAt: new Date(endAt) },
		]),
	)
	await rebuildServingIndex(Date.now())
}

/** Writes a campaign with its daily statistics, from which its totals are summed. */
export async function seedCampaign(
	overrides: Partial<AdCampaign> = {},
	statistics: DailyStatistic[] = [],
): Promise<AdCampaign> {
	const campaign = buildCampaign({ ...sumDeliveries(statistics), ...overrides })
	await Promise.all([
		writeDocuments(statistics.map((statistic) => [getStatisticRef(campaign.id, statistic.date), statistic])),
		seedCampaigns([campaign]),
	])
	return campaign
}

/** Adds `count` active campaigns that are far behind their pace and share one image. */
export async function seedServableCampaigns(count: number): Promise<AdCampaign[]> {
	const imageFileId = randomUUID()
	const campaigns = range(count).map((index) =>
		buildCampaign({
			id: `${imageFileId}-${index}`,
			advertiserName: `Advertiser ${index + 1}`,
			creatives: [buildCreative({ imageFileId })],
		}),
	)
	const item = getCampaignMediaItem(`${imageFileId}-0`)
	await writeMediaFile(
		{ id: imageFileId, item, ownerId: demoAccounts.operator.id, name: "Ad.svg", mime: "image/svg+xml" },
		Buffer.from(AD_IMAGES.book),
	)
	await seedCampaigns(campaigns)
	return campaigns
}

export async function seedAdReport(
	campaign: AdCampaign,
	creative: AdCreative,
	reasonCounts: AdReport["reasonCounts"],
	reportedAtMs = Date.now(),
): Promise<void> {
	await getAdReportRef(campaign.id, creative.id).set({
		...toAdContent(campaign, creative),
		reasonCounts,
		reportCount: sum(Object.values(reasonCounts)),
		lastReportedAt: new Date(reportedAtMs),
	})
}
