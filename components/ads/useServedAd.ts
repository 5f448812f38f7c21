import { useEffect, useEffectEvent, useState } from "react"
import type { LoadedAd } from "../../adapters/adSlot"
import { listExcludedCampaignIds } from "../../domain/ads/adHistory"
import { MAX_EXCLUDED_ID_COUNT, TOKEN_LIFETIME_MS } from "../../domain/ads/serving"
import type { ArticleFilter } from "../../domain/education/articleMonths"
import { toCalendarDate } from "../../domain/time"
import { getDeviceTimeZone } from "../../helpers/formatDate"
import { logError } from "../../helpers/logError"
import { useDependencies } from "../../hooks/useDependencies"
import { useIsScreenActive } from "../../hooks/useIsScreenActive"
import { useNow } from "../../hooks/useNow"
import { useIsOnline } from "../../hooks/useStore"
import { useAdHistory } from "./useAdHistory"
import { useHiddenAdvertisers } from "./useHiddenAdvertisers"

/** An ad on a screen that stays open is replaced well before its token expires. */
const REFRESH_INTERVAL_MS = TOKEN_LIFETIME_MS / 2

/** One ad for the list that `filter` selects. Null while loading, offline, after a failure and once hidden. */
export function useServedAd(filter: ArticleFilter | null): LoadedAd | null {
	const { adSlot } = useDependencies()
	const isOnline = useIsOnline()
	const isScreenActive = useIsScreenActive()
	const history = useAdHistory()
	const hiddenAdvertisers = useHiddenAdvertisers()
	const nowMs = useNow()
	const [mountedAtMs] = useState(nowMs)
	const [response, setResponse] = useState<{ requestKey: string; ad: LoadedAd | null }>()

	const hiddenIds = (hiddenAdvertisers.value ?? []).map((advertiser) => advertiser.id)
	const refreshCount = Math.floor((nowMs - mountedAtMs) / REFRESH_INTERVAL_MS)
	const requestKey = filter && `${filter.month}/${filter.category}/${refreshCount}`
	const hasResponse = response?.requestKey === requestKey
	const isRequestDue =
		!hasResponse && isOnline && isScreenActive && history.isLoaded && hiddenAdvertisers.isLoaded

	const requestAd = useEffectEvent(() => {
		const today = toCalendarDate(Date.now(), getDeviceTimeZone())
		return adSlot.requestAd({
			category: filter?.category ?? null,
			excludedAdvertiserIds: hiddenIds.slice(-MAX_EXCLUDED_ID_COUNT),
			excludedCampaignIds: listExcludedCampaignIds(history.value, today).slice(-MAX_EXCLUDED_ID_COUNT),
		})
	})

	useEffect(() => {
		if (requestKey === null || !isRequestDue) return
		let isCurrent = true
		requestAd().then((ad) => isCurrent && setResponse({ requestKey, ad }), logError)
		return () => {
			isCurrent = false
		}
	}, [requestKey, isRequestDue])

	const ad = hasResponse && isOnline ? response.ad : null
	if (
		!ad ||
		hiddenIds.includes(ad.advertiser.id) ||
		history.value.reportedCampaignIds.includes(ad.campaignId)
	)
		return null
	return ad
}
