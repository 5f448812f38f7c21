import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { MAX_BATCH_PHOTO_COUNT } from "../../domain/albums/photo"
import { formatFailures, type Failure } from "../../domain/failures"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useFilePicker } from "../../hooks/useFilePicker"
import { useSession } from "../../hooks/useSession"
import { showErrorToast } from "../../lib/toast"
import { enqueuePhotoBatch } from "../../services/albums/enqueuePhotoBatch"

export interface PhotoBatchState {
	/** The file being compressed; null when none is. */
	preparation: { index: number; fileCount: number } | null
	/** The files of the last batch that were skipped. */
	failures: Failure[]
	addPhotos: () => void
	dismissFailures: () => void
}

/** Picks photos and hands them to the outbox. The work continues after the screen closes. */
export function usePhotoBatch(albumId: string): PhotoBatchState {
	const navigation = useNavigation()
	const { context, outbox } = useSession()
	const { classId } = useCurrentClass()
	const pickFiles = useFilePicker()
	const [preparation, setPreparation] = useState<PhotoBatchState["preparation"]>(null)
	const [failures, setFailures] = useState<Failure[]>([])

	async function addPhotos(): Promise<void> {
		const files = await pickFiles("photoGallery", MAX_BATCH_PHOTO_COUNT)
		if (files.length === 0) return
		const batchFailures = await enqueuePhotoBatch(context, outbox, {
			classId,
			albumId,
			files,
			onFileStart: (index) => setPreparation({ index, fileCount: files.length }),
		})
		setPreparation(null)
		setFailures(batchFailures)
		if (batchFailures.length > 0 && !navigation.isFocused()) showErrorToast(formatFailures(batchFailures))
	}

	return { preparation, failures, addPhotos: () => void addPhotos(), dismissFailures: () => setFailures([]) }
}
