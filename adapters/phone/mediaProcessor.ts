import {
	ImageManipulator,
	SaveFormat,
	type ImageManipulatorContext,
	type ImageRef,
} from "expo-image-manipulator"
import { Video } from "react-native-compressor"
import { computeFittedSize, JPEG_QUALITY } from "../../domain/media/photoSize"
import type { EncodedFile, MediaProcessor } from "../mediaProcessor"

// The library cannot add a background on a phone, and Android's JPEG encoder turns transparency black.
const TRANSPARENT_MIME_PATTERN = /^image\/(png|webp|gif)$/

/** Frees the bitmap after use. It is native memory, which the garbage collector frees too late in a batch. */
async function renderImage<Result>(
	context: ImageManipulatorContext,
	handleImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
	const image = await context.renderAsync().finally(() => context.release())
	return handleImage(image).finally(() => image.release())
}

async function resizePhoto(photo: EncodedFile, maxDimensionPx: number): Promise<EncodedFile> {
	const format = TRANSPARENT_MIME_PATTERN.test(photo.mime) ? SaveFormat.PNG : SaveFormat.JPEG
	const { uri } = await renderImage(ImageManipulator.manipulate(photo.uri), (original) => {
		const resizing = ImageManipulator.manipulate(original).resize(computeFittedSize(original, maxDimensionPx))
		return renderImage(resizing, (resized) => resized.saveAsync({ format, compress: JPEG_QUALITY }))
	})
	return { uri, mime: `image/${format}` }
}

export const phoneMediaProcessor: MediaProcessor = {
	resizePhoto,
	compressVideo: async ({ uri }) => ({
		uri: await Video.compress(uri, { compressionMethod: "auto", maxSize: 1280 }),
		mime: "video/mp4",
	}),
}
