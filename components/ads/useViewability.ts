import { useEffect, useEffectEvent, type RefObject } from "react"
import type { View } from "react-native"
import { isBannerInView, MIN_VIEW_DURATION_MS } from "../../domain/ads/viewability"
import { useIsScreenActive } from "../../hooks/useIsScreenActive"

// Polling sees every cause of movement: scrolling, a changed list and a resized window.
const POLL_INTERVAL_MS = 100

interface ViewabilityOptions {
	bannerRef: RefObject<View | null>
	viewportRef: RefObject<View | null>
	isEnabled: boolean
	onViewed: () => void
}

/** Calls `onViewed` after the banner has been in view on the active screen for MIN_VIEW_DURATION_MS without a break. */
export function useViewability({ bannerRef, viewportRef, isEnabled, onViewed }: ViewabilityOptions): void {
	const isMeasuring = useIsScreenActive() && isEnabled
	const handleViewed = useEffectEvent(onViewed)

	useEffect(() => {
		if (!isMeasuring) return
		let inViewSinceMs: number | null = null

		function handleSample(isInView: boolean): void {
			const nowMs = performance.now()
			inViewSinceMs = isInView ? (inViewSinceMs ?? nowMs) : null
			if (inViewSinceMs !== null && nowMs - inViewSinceMs >= MIN_VIEW_DURATION_MS) {
				clearInterval(timer)
				handleViewed()
			}
		}

		const timer = setInterval(() => {
			viewportRef.current?.measureInWindow((_left, viewportTop, _width, viewportHeight) =>
				bannerRef.current?.measureInWindow((_bannerLeft, top, _bannerWidth, height) =>
					handleSample(isBannerInView({ top, height }, { top: viewportTop, height: viewportHeight })),
				),
			)
		}, POLL_INTERVAL_MS)
		return () => clearInterval(timer)
	}, [isMeasuring, bannerRef, viewportRef])
}
