import { useRef, useState, type ReactNode, type RefObject } from "react"
import { Linking, View } from "react-native"
import type { LoadedAd } from "../../adapters/adSlot"
import { addImpression } from "../../domain/ads/adHistory"
import type { AdEvent } from "../../domain/ads/serving"
import type { ArticleCategory } from "../../domain/education/article"
import { toCalendarDate } from "../../domain/time"
import { getDeviceTimeZone } from "../../helpers/formatDate"
import { logError } from "../../helpers/logError"
import { useDependencies } from "../../hooks/useDependencies"
import { useAppSelector } from "../../hooks/useStore"
import { showFailureToast } from "../../lib/toast"
import { selectIsInCall } from "../../store/callSlice"
import { AdBanner } from "./AdBanner"
import { AdOptionsSheet, type AdOptionsPage } from "./AdOptionsSheet"
import { useAdHistory } from "./useAdHistory"
import { useViewability } from "./useViewability"

interface AdPlacementProps {
	ad: LoadedAd
	/** The category on screen, or null for All. */
	category: ArticleCategory | null
	/** The visible area of the list that holds the banner. */
	viewportRef: RefObject<View | null>
}

/** A served ad: its banner, its menu and the counting of its events. */
export function AdPlacement({ ad, category, viewportRef }: AdPlacementProps): ReactNode {
	const { adSlot } = useDependencies()
	const history = useAdHistory()
	const bannerRef = useRef<View>(null)
	const [isSheetVisible, setIsSheetVisible] = useState(false)
	const [sheetPage, setSheetPage] = useState<AdOptionsPage>("menu")
	// The call screen and the sheet cover the list without taking its focus.
	const isCovered = useAppSelector(selectIsInCall) || isSheetVisible
	const { campaignId, token } = ad

	function recordEvent(kind: AdEvent["kind"]): void {
		const date = toCalendarDate(Date.now(), getDeviceTimeZone())
		history.setValue(addImpression(history.value, { campaignId, token, date }))
		adSlot.recordEvent({ token, kind }).catch(logError)
	}

	function handlePress(): void {
		recordEvent("click")
		Linking.openURL(ad.destinationUrl).catch(showFailureToast)
	}

	function handleMenuPress(): void {
		setSheetPage("menu")
		setIsSheetVisible(true)
	}

	const hasImpression = history.value.impressions.some((impression) => impression.token === token)
	useViewability({
		bannerRef,
		viewportRef,
		isEnabled: !hasImpression && !isCovered,
		onViewed: () => recordEvent("impression"),
	})

	return (
		<View ref={bannerRef} collapsable={false}>
			<AdBanner
				advertiserName={ad.advertiser.name}
				creative={ad.creative}
				imageUri={ad.imageUri}
				onPress={handlePress}
				onMenuPress={handleMenuPress}
			/>
			<AdOptionsSheet
				ad={ad}
				category={category}
				page={sheetPage}
				isVisible={isSheetVisible}
				onPageChange={setSheetPage}
				onClose={() => setIsSheetVisible(false)}
			/>
		</View>
	)
}
