import { z } from "zod"
import { articleCategorySchema } from "../education/article"
import type { MediaItem } from "../media/mediaFile"
import {
	buildRequiredTextSchema,
	calendarDateSchema,
	hasUniqueIds,
	idSchema,
	instantSchema,
	MAX_NAME_LENGTH,
	timeZoneSchema,
} from "../schemas"
import { addDays, toInstant } from "../time"
import { adCreativeSchema, MAX_CREATIVE_COUNT } from "./creative"
import { currencySchema } from "./money"
import { deliverySchema } from "./statistics"

// The product of these two limits is below Number.MAX_SAFE_INTEGER, so the amount due is exact.
const MAX_IMPRESSION_GOAL = 100_000_000
const MAX_CPM_MINOR_UNITS = 10_000_000
const MAX_URL_LENGTH = 2000

export const campaignScopeSchema = z.object({ campaignId: idSchema })
export type CampaignScope = z.infer<typeof campaignScopeSchema>

const bookingSchema = z.object({
	impressionGoal: z
		.int("Enter a whole number, such as 10,000")
		.min(1, "Enter at least 1 impression")
		.max(MAX_IMPRESSION_GOAL, `Enter up to ${MAX_IMPRESSION_GOAL.toLocaleString("en-US")} impressions`),
	/** The price of 1,000 impressions. */
	cpmMinorUnits: z
		.int("Enter a price such as 12.50, with no decimals for KRW or JPY")
		.min(1, "Enter a price above zero")
		.max(MAX_CPM_MINOR_UNITS, "Enter up to 100,000, or 10,000,000 for KRW or JPY"),
	currency: currencySchema,
})
export type Booking = z.infer<typeof bookingSchema>

const campaignDateSchema = calendarDateSchema.regex(/^2/, "Choose a year from 2000 to 2999")

/** The fields that an operator edits. */
export const campaignContentSchema = z.object({
	name: buildRequiredTextSchema(MAX_NAME_LENGTH, "Enter a campaign name"),
	advertiserName: buildRequiredTextSchema(MAX_NAME_LENGTH, "Enter the advertiser's name"),
	destinationUrl: z
		.url({
			protocol: /^https$/,
			hostname: z.regexes.domain,
			normalize: true,
			error: "Enter a web address that starts with https://",
		})
		.max(MAX_URL_LENGTH, "Use 2,000 characters or fewer"),
	/** Null runs the campaign under every category. */
	category: articleCategorySchema.nullable(),
	/** Both dates are inclusive, in `timeZone`. */
	startDate: campaignDateSchema,
	endDate: campaignDateSchema,
	timeZone: timeZoneSchema,
	/** Null for a house campaign, which has no goal or price. */
	booking: bookingSchema.nullable(),
	creatives: z.array(adCreativeSchema).min(1).max(MAX_CREATIVE_COUNT).refine(hasUniqueIds),
})
type CampaignContent = z.infer<typeof campaignContentSchema>

export const saveCampaignSchema = campaignContentSchema
	.extend({ campaignId: idSchema, isLaunching: z.boolean() })
	.refine(({ startDate, endDate }) => startDate <= endDate, {
		path: ["endDate"],
		error: "Choose a day on or after the first day",
	})
export type SaveCampaignInput = z.infer<typeof saveCampaignSchema>

/** What the operator has decided. `getCampaignStatus` combines it with the time and the delivery. */
const campaignStateSchema = z.enum(["draft", "launched", "paused", "ended"])
export type CampaignState = z.infer<typeof campaignStateSchema>

export const setCampaignStateSchema = campaignScopeSchema.extend({
	state: campaignStateSchema.exclude(["draft"]),
})

export const adCampaignSchema = campaignContentSchema.extend({
	...deliverySchema.shape,
	id: idSchema,
	advertiserId: idSchema,
	state: campaignStateSchema,
	startAt: instantSchema,
	/** Exclusive. */
	endAt: instantSchema,
	takenDownCreativeIds: z.array(idSchema),
})
export type AdCampaign = z.infer<typeof adCampaignSchema>

export function getFlightInstants({
	startDate,
	endDate,
	timeZone,
}: Pick<CampaignContent, "startDate" | "endDate" | "timeZone">): Pick<AdCampaign, "startAt" | "endAt"> {
	return { startAt: toInstant(startDate, timeZone), endAt: toInstant(addDays(endDate, 1), timeZone) }
}

export function getCampaignMediaItem(campaignId: string): MediaItem {
	return { classId: null, itemCollection: "adCampaigns", itemId: campaignId }
}

export function getCampaignFileIds({ creatives }: Pick<CampaignContent, "creatives">): string[] {
	return creatives.map((creative) => creative.imageFileId)
}
