import { kebabCase, range, sum } from "es-toolkit"
import { getCampaignMediaItem } from "../../../domain/ads/campaign"
import type { AdCreative } from "../../../domain/ads/creative"
import { sumDeliveries, type DailyStatistic } from "../../../domain/ads/statistics"
import { addDays, toCalendarDate } from "../../../domain/time"
import { demoAccounts } from "../../accounts/demoAccounts"
import { seedAdReport, seedCampaign } from "../builders/ads"
import { seedUser } from "../builders/classes"
import { seedAttachment } from "../builders/media"
import { DEMO_TIME_ZONE, getDemoInstant } from "../demoSchool"
import { createSamplePhoto } from "../sampleFiles"
import { DEMO_CAMPAIGNS, type DemoCampaign, type DemoCreative } from "./adCampaigns"
import { isWeekend } from "./schoolDays"

/** Lower at weekends, with a deterministic variation from day to day. */
function getTrafficWeight(date: string, dayIndex: number): number {
	return (isWeekend(date) ? 0.65 : 1) + 0.12 * Math.sin(dayIndex * 2.3)
}

function buildHistory(
	{ dayOffsets: [startOffset, endOffset], deliveredCount }: DemoCampaign,
	creatives: AdCreative[],
	today: string,
): DailyStatistic[] {
	const dates = range(startOffset, Math.min(endOffset + 1, 0)).map((dayOffset) => addDays(today, dayOffset))
	const totalWeight = sum(dates.map(getTrafficWeight))
	return dates.map((date, dayIndex) => {
		const dailyCount = (deliveredCount * getTrafficWeight(date, dayIndex)) / totalWeight
		const deliveries = creatives.map(({ id, headline }, index) => {
			const impressionCount = Math.round(dailyCount / creatives.length) + (dayIndex % 5) * index
			const clickRate = 0.014 - 0.004 * index + 0.004 * Math.sin(dayIndex * 1.7)
			const counts = { impressionCount, clickCount: Math.round(impressionCount * clickRate) }
			return { ...counts, creativeCounts: { [id]: { ...counts, headline } } }
		})
		return { ...sumDeliveries(deliveries), date }
	})
}

async function seedCreative(
	campaignId: string,
	{ imageSvg, reasonCounts, ...texts }: DemoCreative,
): Promise<AdCreative> {
	const { thumbnail, ...photo } = await createSamplePhoto("Ad.jpg", imageSvg)
	const image = await seedAttachment(getCampaignMediaItem(campaignId), demoAccounts.operator.id, {
		...photo,
		content: thumbnail ?? photo.content,
	})
	return { ...texts, id: kebabCase(texts.headline), imageFileId: image.fileId }
}

async function seedDemoCampaign(demoCampaign: DemoCampaign, nowMs: number): Promise<void> {
	const { dayOffsets, deliveredCount, ...fields } = demoCampaign
	const today = toCalendarDate(nowMs, DEMO_TIME_ZONE)
	const creatives = await Promise.all(fields.creatives.map((creative) => seedCreative(fields.id, creative)))
	const campaign = await seedCampaign(
		{
			...fields,
			creatives,
			destinationUrl: `https://example.com/${fields.id}`,
			startDate: addDays(today, dayOffsets[0]),
			endDate: addDays(today, dayOffsets[1]),
			timeZone: DEMO_TIME_ZONE,
		},
		buildHistory(demoCampaign, creatives, today),
	)
	for (const [index, creative] of creatives.entries()) {
		const reasonCounts = fields.creatives[index]?.reasonCounts
		if (reasonCounts) await seedAdReport(campaign, creative, reasonCounts, getDemoInstant(nowMs, -1, "19:25"))
	}
}

export async function seedDemoAds(nowMs: number): Promise<void> {
	await seedUser(demoAccounts.operator, { isOperator: true })
	for (const campaign of DEMO_CAMPAIGNS) await seedDemoCampaign(campaign, nowMs)
}
