export const MIN_VIEW_DURATION_MS = 1000
const MIN_VISIBLE_FRACTION = 0.5

/** In window coordinates. The list scrolls only vertically. */
interface VerticalBounds {
	top: number
	height: number
}

export function isBannerInView(banner: VerticalBounds, viewport: VerticalBounds): boolean {
	const visibleTop = Math.max(banner.top, viewport.top)
	const visibleBottom = Math.min(banner.top + banner.height, viewport.top + viewport.height)
	return banner.height > 0 && visibleBottom - visibleTop >= banner.height * MIN_VISIBLE_FRACTION
}
