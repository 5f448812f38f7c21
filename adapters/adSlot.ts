import type { ReportAdInput } from "../domain/ads/adReport"
import type { AdEvent, AdRequest, ServedAd } from "../domain/ads/serving"

export interface LoadedAd extends ServedAd {
	/** A local copy, so that the banner appears complete. */
	imageUri: string
}

export interface AdSlot {
	/** Resolves with null when no campaign is eligible. Each ad has a new token. */
	requestAd: (request: AdRequest) => Promise<LoadedAd | null>
	/** Resolves with whether the event was counted. A token counts one impression and one click. */
	recordEvent: (event: AdEvent) => Promise<boolean>
	/** Rejects with reason "not-found" for an unknown or expired token. */
	reportAd: (report: ReportAdInput) => Promise<void>
}
