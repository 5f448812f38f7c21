import { getDocumentAsync } from "expo-document-picker"
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerResult } from "expo-image-picker"
import { MAX_DURATION_SEC, type PickedFile } from "../../domain/media/localFile"
import type { DeviceFiles } from "../deviceFiles"
import type { MediaPicker } from "../mediaPicker"

const PICKER_FORMATS = {
	photo: { mediaTypes: "images", name: "Photo.jpg", mime: "image/jpeg" },
	video: { mediaTypes: "videos", name: "Video.mp4", mime: "video/mp4" },
} as const

/** A photo picked as a document is still re-encoded, which removes its GPS data. */
const PHOTO_MIME_PATTERN = /^image\/(jpeg|png|heic|heif|webp|avif)$/

/** `durationUnitsPerSecond`: expo-image-picker reports milliseconds on phones and seconds in browsers. */
export function createMediaPicker(deviceFiles: DeviceFiles, durationUnitsPerSecond: number): MediaPicker {
	function toPickedFiles(kind: "photo" | "video", result: ImagePickerResult): Promise<PickedFile[]> {
		return Promise.all(
			(result.assets ?? []).map(async (asset) => ({
				kind,
				uri: asset.uri,
				name: asset.fileName ?? PICKER_FORMATS[kind].name,
				mime: asset.mimeType ?? PICKER_FORMATS[kind].mime,
				sizeBytes: await deviceFiles.getSizeBytes(asset.uri),
				durationSec: asset.duration ? asset.duration / durationUnitsPerSecond : null,
			})),
		)
	}

	return {
		async pickFromGallery(kind, maxCount) {
			const { mediaTypes } = PICKER_FORMATS[kind]
			const options = { mediaTypes, allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount }
			return toPickedFiles(kind, await launchImageLibraryAsync(options))
		},
		async captureWithCamera(kind) {
			const { mediaTypes } = PICKER_FORMATS[kind]
			return toPickedFiles(
				kind,
				await launchCameraAsync({ mediaTypes, videoMaxDuration: MAX_DURATION_SEC.video }),
			)
		},
		async pickDocuments(maxCount) {
			const result = await getDocumentAsync({ multiple: maxCount > 1, base64: false })
			return Promise.all(
				(result.assets ?? []).map(async ({ uri, name, mimeType }): Promise<PickedFile> => {
					const mime = mimeType || "application/octet-stream"
					const kind = PHOTO_MIME_PATTERN.test(mime) ? "photo" : "document"
					return { kind, uri, name, mime, sizeBytes: await deviceFiles.getSizeBytes(uri), durationSec: null }
				}),
			)
		},
	}
}
