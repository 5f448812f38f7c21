import { useEffect, useEffectEvent, useState } from "react"
import { toFailure, type Failure } from "../domain/failures"
import type { PickedFile } from "../domain/media/localFile"
import type { Original, OriginalTarget } from "../domain/media/original"
import { logError } from "../helpers/logError"
import { showSkippedFilesToast } from "../lib/toast"
import { readOriginals, saveOriginals } from "../services/media/originals"
import {
	stageOriginals,
	type DeliverAttachment,
	type StagingProgress,
} from "../services/media/stageOriginals"
import { useSession } from "./useSession"
import { useStableValue } from "./useSubscription"

interface FileStagingOptions {
	deliverAttachment: DeliverAttachment
	/** Receives the files that were dropped. The default shows a toast. */
	onFailures?: (failures: Failure[]) => void
	/** False delays the files that were picked before the screen opened. */
	canResume?: boolean
}

export interface FileStaging {
	/** The file being compressed; null when none is. */
	progress: StagingProgress | null
	/** Accepts promises, so that `progress` also covers the encoding of a recording. */
	addFiles: (files: (PickedFile | Promise<PickedFile>)[]) => void
}

/** Saves picked files, then compresses and delivers them. It resumes those that a restart interrupted. */
export function useFileStaging(
	target: OriginalTarget,
	{ deliverAttachment, onFailures = showSkippedFilesToast, canResume = true }: FileStagingOptions,
): FileStaging {
	const { context } = useSession()
	const stableTarget = useStableValue(target)
	const [progress, setProgress] = useState<StagingProgress | null>(null)

	async function stageFiles(originals: Original[] | Promise<Original[]>): Promise<void> {
		try {
			const failures = await stageOriginals(context, await originals, deliverAttachment, setProgress)
			if (failures.length > 0) onFailures(failures)
		} catch (error) {
			onFailures([toFailure(error)])
		}
		setProgress(null)
	}

	const resumeStaging = useEffectEvent(stageFiles)
	useEffect(() => {
		if (!canResume) return
		readOriginals(context, stableTarget).then((originals) => {
			if (originals.length > 0) void resumeStaging(originals)
		}, logError)
	}, [context, stableTarget, canResume])

	async function saveFiles(files: Promise<PickedFile[]>): Promise<Original[]> {
		await saveOriginals(context, target, await files)
		return readOriginals(context, target)
	}

	return {
		progress,
		addFiles(files) {
			if (files.length === 0) return
			setProgress({ index: 0, fileCount: files.length })
			void stageFiles(saveFiles(Promise.all(files.map(async (file) => file))))
		},
	}
}
