import { randomUUID } from "node:crypto"
import { getFlightInstants, type AdCampaign } from "../../../domain/ads/campaign"
import type { AdCreative } from "../../../domain/ads/creative"
import { EMPTY_DELIVERY } from "../../../domain/ads/statistics"
import { addDays, toCalendarDate } from "../../../domain/time"
import { deriveAdvertiserId } from "../../../functions/src/ads/advertiserId"

export function buildCreative(overrides: Partial<AdCreative> = {}): AdCreative {
	return {
		id: "creative-1",
		imageFileId: "image-1",
		imageAltText: "An open book",
		headline: "Winter reading boxes",
		tagline: "Three new books every month.",
		callToAction: "Learn more",
		...overrides,
	}
}

/** By default a launched, paid campaign that is ten days into its dates and has delivered nothing. */
export function buildCampaign(overrides: Partial<AdCampaign> = {}): AdCampaign {
	const today = toCalendarDate(Date.now(), "UTC")
	const fields: Omit<AdCampaign, "advertiserId" | "startAt" | "endAt"> = {
		...EMPTY_DELIVERY,
		id: randomUUID(),
		name: "Reading boxes",
		advertiserName: "Maple Street Books",
		destinationUrl: "https://example.com/reading-boxes",
		category: null,
		startDate: addDays(today, -10),
		endDate: addDays(today, 19),
		timeZone: "UTC",
		booking: { impressionGoal: 100_000, cpmMinorUnits: 1250, currency: "USD" },
		creatives: [buildCreative()],
		state: "launched",
		takenDownCreativeIds: [],
		...overrides,
	}
	return { advertiserId: deriveAdvertiserId(fields.advertiserName), ...getFlightInstants(fields), ...fields }
}
