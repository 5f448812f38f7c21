import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { MAX_BATCH_PHOTO_COUNT } from "../../domain/albums/photo"
import type { Failure } from "../../domain/failures"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useFilePicker } from "../../hooks/useFilePicker"
import { useFileStaging } from "../../hooks/useFileStaging"
import { useSession } from "../../hooks/useSession"
import { showSkippedFilesToast } from "../../lib/toast"
import { enqueuePhoto } from "../../services/media/enqueuePhoto"
import type { StagingProgress } from "../../services/media/stageOriginals"

export interface PhotoBatchState {
	/** The file being compressed; null when none is. */
	preparation: StagingProgress | null
	/** The files of the last batch that were skipped. */
	failures: Failure[]
	addPhotos: () => void
	dismissFailures: () => void
}

/** Picks photos and hands them to the outbox. The work continues after the screen closes. */
export function usePhotoBatch(albumId: string): PhotoBatchState {
	const navigation = useNavigation()
	const { outbox } = useSession()
	const { classId } = useCurrentClass()
	const pickFiles = useFilePicker()
	const [failures, setFailures] = useState<Failure[]>([])
	const { progress: preparation, addFiles } = useFileStaging(
		{ kind: "album", classId, albumId },
		{
			deliverAttachment: (attachment, original) => enqueuePhoto(outbox, attachment, original),
			onFailures(batchFailures) {
				setFailures(batchFailures)
				if (!navigation.isFocused()) showSkippedFilesToast(batchFailures)
			},
		},
	)

	async function addPhotos(): Promise<void> {
		const files = await pickFiles("photoGallery", MAX_BATCH_PHOTO_COUNT)
		if (files.length > 0) setFailures([])
		addFiles(files)
	}

	return { preparation, failures, addPhotos: () => void addPhotos(), dismissFailures: () => setFailures([]) }
}
