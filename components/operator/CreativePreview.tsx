import type { ReactNode } from "react"
import type { AdCreative } from "../../domain/ads/creative"
import { useMediaUri } from "../../hooks/useMediaUri"
import { AdBanner } from "../ads/AdBanner"

interface CreativePreviewProps {
	advertiserName: string
	creative: AdCreative
}

/** The banner as readers see it, with each empty field's label in its position. It counts nothing. */
export function CreativePreview({ advertiserName, creative }: CreativePreviewProps): ReactNode {
	const { uri } = useMediaUri(creative.imageFileId || null)
	const texts = {
		headline: creative.headline.trim() || "Headline",
		tagline: creative.tagline.trim() || "One line of text",
		callToAction: creative.callToAction.trim() || "Call to action",
	}
	return (
		<AdBanner
			advertiserName={advertiserName.trim() || "Advertiser"}
			creative={{ ...creative, ...texts }}
			imageUri={uri}
		/>
	)
}
