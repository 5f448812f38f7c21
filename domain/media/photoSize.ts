export const PHOTO_DIMENSION_PX = 1600
export const THUMBNAIL_DIMENSION_PX = 360
export const JPEG_QUALITY = 0.8

interface Size {
	width: number
	height: number
}

/** Scales a size down, never up, until its longer side is at most `maxDimensionPx`. */
export function computeFittedSize({ width, height }: Size, maxDimensionPx: number): Size {
	const scale = Math.min(1, maxDimensionPx / Math.max(width, height))
	return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) }
}
