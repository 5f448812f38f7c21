import type { ReactNode } from "react"
import type { ServedAd } from "../../domain/ads/serving"
import type { ArticleCategory } from "../../domain/education/article"
import type { SheetAction } from "../../hooks/useSheets"
import { showToast } from "../../lib/toast"
import { BottomSheet, SheetActionList } from "../ui"
import { AdExplanation } from "./AdExplanation"
import { AdReportReasons } from "./AdReportReasons"
import { useAdHistory } from "./useAdHistory"
import { useHiddenAdvertisers } from "./useHiddenAdvertisers"

const PAGE_TITLES = { menu: "Ad options", explanation: "Why this ad?", report: "Report ad" }
export type AdOptionsPage = keyof typeof PAGE_TITLES

interface AdOptionsSheetProps {
	ad: ServedAd
	category: ArticleCategory | null
	page: AdOptionsPage
	isVisible: boolean
	onPageChange: (page: AdOptionsPage) => void
	onClose: () => void
}

export function AdOptionsSheet({
	ad,
	category,
	page,
	isVisible,
	onPageChange,
	onClose,
}: AdOptionsSheetProps): ReactNode {
	const history = useAdHistory()
	const { value: hiddenAdvertisers = [], setValue: setHiddenAdvertisers } = useHiddenAdvertisers()

	// Both handlers remove the ad, which unmounts this sheet.
	function handleHide(): void {
		setHiddenAdvertisers([...hiddenAdvertisers, ad.advertiser])
		showToast(`Ads from ${ad.advertiser.name} are hidden`, {
			label: "Undo",
			onPress: () => setHiddenAdvertisers(hiddenAdvertisers),
		})
	}

	function handleReported(): void {
		history.setValue({
			...history.value,
			reportedCampaignIds: [...history.value.reportedCampaignIds, ad.campaignId],
		})
		showToast("Thanks. We'll review this ad, and it's now hidden for you.")
	}

	const actions: SheetAction[] = [
		{ label: PAGE_TITLES.explanation, icon: "help-circle", onPress: () => onPageChange("explanation") },
		{ label: "Hide this advertiser", icon: "eye-off", onPress: handleHide },
		{ label: PAGE_TITLES.report, icon: "flag", onPress: () => onPageChange("report") },
	]

	return (
		<BottomSheet isVisible={isVisible} title={PAGE_TITLES[page]} onClose={onClose}>
			{page === "menu" && <SheetActionList actions={actions} onSelect={(action) => action.onPress()} />}
			{page === "explanation" && <AdExplanation ad={ad} category={category} />}
			{page === "report" && <AdReportReasons token={ad.token} onReported={handleReported} />}
		</BottomSheet>
	)
}
