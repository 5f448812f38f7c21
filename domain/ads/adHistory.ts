import { countBy } from "es-toolkit/array/countBy"
import { union } from "es-toolkit/array/union"
import { z } from "zod"
import { calendarDateSchema, idSchema } from "../schemas"

export const DAILY_IMPRESSION_CAP = 3

const impressionSchema = z.object({ campaignId: idSchema, token: idSchema, date: calendarDateSchema })
type Impression = z.infer<typeof impressionSchema>

/** What a device keeps about the ads that it has shown. */
export const adHistorySchema = z.object({
	impressions: z.array(impressionSchema),
	reportedCampaignIds: z.array(idSchema),
})
export type AdHistory = z.infer<typeof adHistorySchema>

export const EMPTY_AD_HISTORY: AdHistory = { impressions: [], reportedCampaignIds: [] }

/** Counts each token once, and drops the impressions of other dates. */
export function addImpression(history: AdHistory, impression: Impression): AdHistory {
	const others = history.impressions.filter(
		({ date, token }) => date === impression.date && token !== impression.token,
	)
	return { ...history, impressions: [...others, impression] }
}

/** The campaigns that were reported, or that have reached DAILY_IMPRESSION_CAP on `today`. */
export function listExcludedCampaignIds(
	{ impressions, reportedCampaignIds }: AdHistory,
	today: string,
): string[] {
	const shownIds = impressions.filter(({ date }) => date === today).map(({ campaignId }) => campaignId)
	const cappedIds = Object.entries(countBy(shownIds, (id) => id))
		.filter(([, impressionCount]) => impressionCount >= DAILY_IMPRESSION_CAP)
		.map(([id]) => id)
	return union(reportedCampaignIds, cappedIds)
}
