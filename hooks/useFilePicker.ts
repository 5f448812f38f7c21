import type { PickedFile } from "../domain/media/localFile"
import { formatCount } from "../helpers/formatText"
import { showErrorToast, showFailureToast } from "../lib/toast"
import { useDependencies } from "./useDependencies"
import { usePermissionRequest } from "./usePermissionRequest"

export type FileSource = "photoCamera" | "videoCamera" | "photoGallery" | "videoGallery" | "documents"

/** Returns a function that opens a system picker. It resolves with no files on cancel, denial or failure. */
export function useFilePicker(): (source: FileSource, maxCount?: number) => Promise<PickedFile[]> {
	const { mediaPicker } = useDependencies()
	const requestPermission = usePermissionRequest()

	async function openPicker(source: FileSource, maxCount: number): Promise<PickedFile[]> {
		switch (source) {
			case "photoCamera":
				return (await requestPermission("camera")) ? mediaPicker.captureWithCamera("photo") : []
			case "videoCamera":
				return (await requestPermission("camera")) && (await requestPermission("microphone"))
					? mediaPicker.captureWithCamera("video")
					: []
			case "photoGallery":
				return mediaPicker.pickFromGallery("photo", maxCount)
			case "videoGallery":
				return mediaPicker.pickFromGallery("video", maxCount)
			case "documents":
				return mediaPicker.pickDocuments(maxCount)
		}
	}

	return async (source, maxCount = 1) => {
		try {
			const files = await openPicker(source, maxCount)
			// Document pickers, browsers and older Android galleries do not enforce a selection limit.
			if (files.length > maxCount) {
				showErrorToast(
					`There is room for ${formatCount(maxCount, "file")}. The other ${files.length - maxCount} weren't added.`,
				)
			}
			return files.slice(0, maxCount)
		} catch (error) {
			showFailureToast(error)
			return []
		}
	}
}
