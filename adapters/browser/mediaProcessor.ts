import { invariant } from "es-toolkit/util/invariant"
import { computeFittedSize, JPEG_QUALITY } from "../../domain/media/photoSize"
import { theme } from "../../helpers/theme"
import type { EncodedFile, MediaProcessor } from "../mediaProcessor"

const HEIC_MIME_PATTERN = /^image\/hei[cf]/

/** Both decoders apply the photo's orientation. */
async function decodePhoto({ uri, mime }: EncodedFile): Promise<ImageBitmap> {
	const blob = await (await fetch(uri)).blob()
	if (!HEIC_MIME_PATTERN.test(mime)) return createImageBitmap(blob)
	// Most browsers cannot decode HEIC. The decoder is 3 MB, so it is loaded only when needed.
	const { heicTo } = await import("heic-to")
	return heicTo({ blob, type: "bitmap" })
}

async function resizePhoto(photo: EncodedFile, maxDimensionPx: number): Promise<EncodedFile> {
	const bitmap = await decodePhoto(photo)
	const { width, height } = computeFittedSize(bitmap, maxDimensionPx)
	const canvas = new OffscreenCanvas(width, height)
	const context = canvas.getContext("2d")
	invariant(context, "OffscreenCanvas has no 2d context")
	// JPEG has no transparency, and the encoder would turn it black.
	context.fillStyle = theme.colors.surface
	context.fillRect(0, 0, width, height)
	context.imageSmoothingQuality = "high"
	context.drawImage(bitmap, 0, 0, width, height)
	bitmap.close()
	const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY })
	return { uri: URL.createObjectURL(blob), mime: blob.type }
}

// A browser has no video transcoder, so the PC uploads a video as it is.
export const browserMediaProcessor: MediaProcessor = { resizePhoto, compressVideo: async (video) => video }
