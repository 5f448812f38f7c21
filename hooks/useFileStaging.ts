import { useEffect, useEffectEvent, useState } from "react"
import type { Failure } from "../domain/failures"
import type { PickedFile } from "../domain/media/localFile"
import type { Original, OriginalTarget } from "../domain/media/original"
import { logError } from "../helpers/logError"
import { toLoggedFailure } from "../helpers/toLoggedFailure"
import { showSkippedFilesToast } from "../lib/toast"
import { readOriginals, saveOriginals } from "../services/media/originals"
import {
	stageOriginals,
	type DeliverAttachment,
	type StagingProgress,
} from "../services/media/stageOriginals"
import { useSession } from "./useSession"
import { useStableValue } from "./useStableValue"

interface FileStagingOptions {
	deliverAttachment: DeliverAttachment
	/** Receives the files that were dropped. The default shows a toast. */
	onFailures?: (failures: Failure[]) => void
	/** Called after each run, when its files have been delivered or dropped. */
	onSettled?: () => Promise<void>
	/** False delays the files that were picked before the screen opened. */
	canResume?: boolean
}

export interface FileStaging {
	/** The file being compressed; null when none is. */
	progress: StagingProgress | null
	addFiles: (files: PickedFile[]) => void
	/** Takes the `completion` of `recordOriginal`, so that `progress` covers the wait for it. */
	addRecording: (completion: Promise<void>) => void
}

/** Saves picked files, then compresses and delivers them. It resumes those that a restart interrupted. */
export function useFileStaging(
	target: OriginalTarget,
	{ deliverAttachment, onFailures = showSkippedFilesToast, onSettled, canResume = true }: FileStagingOptions,
): FileStaging {
	const { context } = useSession()
	const stableTarget = useStableValue(target)
	const [progress, setProgress] = useState<StagingProgress | null>(null)

	async function stageFiles(originals: Original[] | Promise<Original[]>): Promise<void> {
		try {
			const failures = await stageOriginals(context, await originals, deliverAttachment, setProgress)
			if (failures.length > 0) onFailures(failures)
		} catch (error) {
			onFailures([toLoggedFailure(error)])
		}
		await onSettled?.().catch(logError)
		setProgress(null)
	}

	const resumeStaging = useEffectEvent(stageFiles)
	useEffect(() => {
		if (!canResume) return
		readOriginals(context, stableTarget).then((originals) => {
			if (originals.length > 0) void resumeStaging(originals)
		}, logError)
	}, [context, stableTarget, canResume])

	function stageAfterSave(pendingSave: Promise<void>, fileCount: number): void {
		setProgress({ index: 0, fileCount })
		void stageFiles(pendingSave.then(() => readOriginals(context, target)))
	}

	return {
		progress,
		addFiles(files) {
			if (files.length > 0) stageAfterSave(saveOriginals(context, target, files), files.length)
		},
		addRecording: (completion) => stageAfterSave(completion, 1),
	}
}
