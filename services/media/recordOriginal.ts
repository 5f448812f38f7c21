import { noop } from "es-toolkit/function/noop"
import { writeStoredValue } from "../../adapters/storedValues"
import { AppError } from "../../domain/failures"
import { MAX_DURATION_SEC, type PickedFile } from "../../domain/media/localFile"
import type { Original, OriginalTarget } from "../../domain/media/original"
import { logError } from "../../helpers/logError"
import type { ServiceContext } from "../context"
import { buildOriginal, deleteOriginal, getOriginalKey, isOriginalDeleted } from "./originals"

const EMPTY_RECORDING: PickedFile = {
	kind: "audio",
	uri: "",
	name: "Recording",
	mime: "",
	sizeBytes: 0,
	durationSec: 0,
}

export interface OriginalRecording {
	stop: () => void
	/** Resolves after `stop`, once the original can be staged. Rejects if the recording did not start. */
	completion: Promise<void>
}

async function saveDuration(context: ServiceContext, original: Original, durationSec: number): Promise<void> {
	if (await isOriginalDeleted(context, original)) return
	const file = { ...original.file, durationSec }
	await writeStoredValue(context.storage, getOriginalKey(context, original.fileId), { ...original, file })
}

/**
 * Records into an original that is stored from the start, so that `stageOriginals` also delivers a recording
 * that a restart interrupted. `onProgress` receives whole seconds, up to the duration limit.
 */
export function recordOriginal(
	context: ServiceContext,
	target: OriginalTarget,
	onProgress: (durationSec: number) => void,
): OriginalRecording {
	const original = buildOriginal(target, EMPTY_RECORDING)
	const key = getOriginalKey(context, original.fileId)
	let savedDurationSec = 0
	let lastSave = Promise.resolve()
	let stop = noop
	const stopRequest = new Promise<void>((resolve) => {
		stop = resolve
	})

	function handleProgress(elapsedSec: number): void {
		const durationSec = Math.min(Math.floor(elapsedSec), MAX_DURATION_SEC.audio)
		if (durationSec <= savedDurationSec) return
		savedDurationSec = durationSec
		lastSave = lastSave.then(() => saveDuration(context, original, durationSec)).catch(logError)
		onProgress(durationSec)
	}

	async function recordUntilStopped(): Promise<void> {
		await writeStoredValue(context.storage, key, original)
		const recording = await context.audio
			.startRecording(original.fileId, handleProgress)
			.catch(async (error: unknown) => {
				await deleteOriginal(context, original)
				throw new AppError(
					"recording-failed",
					`start of recording ${original.fileId} failed: ${String(error)}`,
				)
			})
		await stopRequest
		// What was written before a failure is still playable.
		await recording.stop().catch(logError)
		await lastSave
		// A sign-out in another tab deleted the entry, and `stop` has written the file again.
		if (await isOriginalDeleted(context, original)) await deleteOriginal(context, original)
	}

	return { stop, completion: context.locks.runExclusive(key, recordUntilStopped) }
}
