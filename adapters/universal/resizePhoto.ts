import { ImageManipulator, SaveFormat } from "expo-image-manipulator"

const JPEG_QUALITY = 0.8

export async function resizePhoto(uri: string, maxDimensionPx: number): Promise<string> {
	const context = ImageManipulator.manipulate(uri)
	const original = await context.renderAsync()
	const scale = Math.min(1, maxDimensionPx / Math.max(original.width, original.height))
	const resized = await context
		.resize({ width: Math.max(1, Math.round(original.width * scale)) })
		.renderAsync()
	const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
	// Decoded bitmaps are native memory, which the JavaScript garbage collector frees too late in a batch.
	for (const sharedObject of [original, resized, context]) sharedObject.release()
	return result.uri
}
