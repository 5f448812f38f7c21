import type { AdSlot, LoadedAd } from "../../adapters/adSlot"
import type { AdEvent } from "../../domain/ads/serving"
import { AppError } from "../../domain/failures"
import { createId } from "../../lib/createId"
import { AD_IMAGES } from "../seed/demo/adImages"

const FIXED_AD: Omit<LoadedAd, "token"> = {
	campaignId: "reading-boxes",
	advertiser: { id: "maple-street-books", name: "Maple Street Books" },
	creative: {
		id: "reading-boxes",
		imageFileId: "open-book",
		imageAltText: "An open book",
		headline: "Winter reading boxes",
		tagline: "Three new books every month.",
		callToAction: "Learn more",
	},
	destinationUrl: "https://example.com/reading-boxes",
	campaignCategory: null,
	isHouse: false,
	imageUri: `data:image/svg+xml;base64,${btoa(AD_IMAGES.book)}`,
}

/** Serves one fixed banner and keeps its events in memory. */
export function createFakeAdSlot(): AdSlot {
	const countedKindsByToken = new Map<string, Set<AdEvent["kind"]>>()
	return {
		async requestAd({ excludedAdvertiserIds, excludedCampaignIds }) {
			if (
				excludedAdvertiserIds.includes(FIXED_AD.advertiser.id) ||
				excludedCampaignIds.includes(FIXED_AD.campaignId)
			)
				return null
			const token = createId()
			countedKindsByToken.set(token, new Set())
			return { ...FIXED_AD, token }
		},
		async recordEvent({ token, kind }) {
			const countedKinds = countedKindsByToken.get(token)
			if (!countedKinds || countedKinds.has(kind)) return false
			countedKinds.add("impression").add(kind)
			return true
		},
		async reportAd({ token }) {
			if (!countedKindsByToken.has(token)) throw new AppError("not-found", `token ${token} is unknown`)
		},
	}
}
