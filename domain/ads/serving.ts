import { z } from "zod"
import { articleCategorySchema } from "../education/article"
import { idSchema } from "../schemas"
import { HOUR_MS } from "../time"
import { advertiserSchema } from "./advertiser"
import type { AdCampaign } from "./campaign"
import { adCreativeSchema, type AdCreative } from "./creative"

export const TOKEN_LIFETIME_MS = HOUR_MS
export const MAX_EXCLUDED_ID_COUNT = 1000

const excludedIdsSchema = z.array(idSchema).max(MAX_EXCLUDED_ID_COUNT)

/** Everything that selection knows about a request. It is strict, so that any other field is rejected. */
export const adRequestSchema = z.strictObject({
	/** The category on screen, or null for All. */
	category: articleCategorySchema.nullable(),
	excludedAdvertiserIds: excludedIdsSchema,
	excludedCampaignIds: excludedIdsSchema,
})
export type AdRequest = z.infer<typeof adRequestSchema>

export const adContentSchema = z.object({
	campaignId: idSchema,
	advertiser: advertiserSchema,
	creative: adCreativeSchema,
	destinationUrl: z.string().startsWith("https://"),
})
type AdContent = z.infer<typeof adContentSchema>

export function toAdContent(
	{ id, advertiserId, advertiserName, destinationUrl }: AdCampaign,
	creative: AdCreative,
): AdContent {
	return { campaignId: id, advertiser: { id: advertiserId, name: advertiserName }, creative, destinationUrl }
}

export const servedAdSchema = adContentSchema.extend({
	token: idSchema,
	campaignCategory: articleCategorySchema.nullable(),
	isHouse: z.boolean(),
})
export type ServedAd = z.infer<typeof servedAdSchema>

export const adEventSchema = z.strictObject({ token: idSchema, kind: z.enum(["impression", "click"]) })
export type AdEvent = z.infer<typeof adEventSchema>
