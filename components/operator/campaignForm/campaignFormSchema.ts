import { isEqual } from "es-toolkit/predicate/isEqual"
import type { Control } from "react-hook-form"
import { z } from "zod"
import { saveCampaignSchema, type AdCampaign, type SaveCampaignInput } from "../../../domain/ads/campaign"
import type { AdCreative } from "../../../domain/ads/creative"
import {
	currencySchema,
	getFractionDigitCount,
	parseScaledInteger,
	toDecimalText,
} from "../../../domain/ads/money"
import { articleCategorySchema } from "../../../domain/education/article"
import { addDays, toCalendarDate } from "../../../domain/time"
import { getDeviceTimeZone } from "../../../helpers/formatDate"
import { createId } from "../../../lib/createId"

const DEFAULT_DAY_COUNT = 30

export const campaignDraftSchema = z.object({
	campaignId: z.string(),
	name: z.string(),
	advertiserName: z.string(),
	destinationUrl: z.string(),
	category: articleCategorySchema.nullable(),
	startDate: z.string(),
	endDate: z.string(),
	timeZone: z.string(),
	isHouse: z.boolean(),
	// The text as typed, with the price in major units. The keys match the booking's, so its errors find their fields.
	booking: z.object({ impressionGoal: z.string(), cpmMinorUnits: z.string(), currency: currencySchema }),
	creatives: z.array(
		z.record(
			z.enum(["id", "imageFileId", "imageAltText", "headline", "tagline", "callToAction"]),
			z.string(),
		),
	),
})
export type CampaignFormValues = z.infer<typeof campaignDraftSchema>
export type CampaignFormControl = Control<CampaignFormValues, unknown, SaveCampaignInput>

/** The pressed button decides `isLaunching`, after validation. */
function toSaveInput({
	isHouse,
	booking: { impressionGoal, cpmMinorUnits, currency },
	...fields
}: CampaignFormValues): SaveCampaignInput {
	const booking = {
		impressionGoal: parseScaledInteger(impressionGoal, 0),
		cpmMinorUnits: parseScaledInteger(cpmMinorUnits, getFractionDigitCount(currency)),
		currency,
	}
	return { ...fields, booking: isHouse ? null : booking, isLaunching: false }
}

export const campaignFormSchema = campaignDraftSchema.transform(toSaveInput).pipe(saveCampaignSchema)

export function buildEmptyCreative(): AdCreative {
	return {
		id: createId(),
		imageFileId: "",
		imageAltText: "",
		headline: "",
		tagline: "",
		callToAction: "Learn more",
	}
}

export function buildCampaignFormValues(campaign: AdCampaign | null): CampaignFormValues {
	const timeZone = campaign?.timeZone ?? getDeviceTimeZone()
	const today = toCalendarDate(Date.now(), timeZone)
	const booking = campaign?.booking
	return {
		campaignId: campaign?.id ?? createId(),
		name: campaign?.name ?? "",
		advertiserName: campaign?.advertiserName ?? "",
		destinationUrl: campaign?.destinationUrl ?? "",
		category: campaign?.category ?? null,
		startDate: campaign?.startDate ?? today,
		endDate: campaign?.endDate ?? addDays(today, DEFAULT_DAY_COUNT - 1),
		timeZone,
		isHouse: booking === null,
		booking: {
			impressionGoal: booking ? String(booking.impressionGoal) : "",
			cpmMinorUnits: booking ? toDecimalText(booking.cpmMinorUnits, booking.currency) : "",
			currency: booking?.currency ?? "USD",
		},
		creatives: campaign?.creatives ?? [buildEmptyCreative()],
	}
}

/** `values` without their campaign ID and images, or null if saving them gives `savedCampaign`. */
export function getUnsavedCampaignValues(
	values: CampaignFormValues,
	savedCampaign: AdCampaign,
): Partial<CampaignFormValues> | null {
	const savedInput = toSaveInput(buildCampaignFormValues(savedCampaign))
	if (isEqual(campaignFormSchema.safeParse(values).data, savedInput)) return null
	const { campaignId, creatives, ...fields } = values
	return { ...fields, creatives: creatives.map((creative) => ({ ...creative, imageFileId: "" })) }
}
