import { useRef, useState } from "react"
import { getFailureMessage } from "../../domain/failures"
import type { Attachment } from "../../domain/media/attachment"
import { toLoggedFailure } from "../../helpers/toLoggedFailure"
import { usePermissionRequest } from "../../hooks/usePermissionRequest"
import { useSession } from "../../hooks/useSession"
import { showErrorToast, showToast } from "../../lib/toast"
import { getMediaUri } from "../../services/media/mediaFiles"

interface PhotoSaver {
	/** Null while idle. */
	savedCount: number | null
	savePhotos: (photos: Attachment[]) => void
}

/** Saves full-size photos to the photo library. After a failure, the toast's retry saves only the rest. */
export function useSavePhotos(onSaved?: () => void): PhotoSaver {
	const { context } = useSession()
	const requestPermission = usePermissionRequest()
	const isSavingRef = useRef(false)
	const [savedCount, setSavedCount] = useState<number | null>(null)

	async function saveFromIndex(photos: Attachment[], startIndex: number): Promise<void> {
		if (isSavingRef.current) return
		isSavingRef.current = true
		let index = startIndex
		try {
			if (!(await requestPermission("photoLibrary"))) return
			for (const { fileId, name, mime } of photos.slice(startIndex)) {
				setSavedCount(index)
				await context.sharing.savePhoto({ uri: await getMediaUri(context, fileId), name, mime })
				index += 1
			}
			showToast(photos.length === 1 ? "Photo saved" : `${photos.length} photos saved`)
			onSaved?.()
		} catch (error) {
			const progress = index === 0 ? "Not saved." : `Saved ${index} of ${photos.length}.`
			showErrorToast(`${progress} ${getFailureMessage(toLoggedFailure(error))}`, {
				label: "Retry",
				onPress: () => void saveFromIndex(photos, index),
			})
		} finally {
			isSavingRef.current = false
			setSavedCount(null)
		}
	}

	return { savedCount, savePhotos: (photos) => void saveFromIndex(photos, 0) }
}
