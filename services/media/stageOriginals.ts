import { readStoredValue, writeStoredValue } from "../../adapters/storedValues"
import { AppError, type Failure } from "../../domain/failures"
import type { Attachment } from "../../domain/media/attachment"
import type { PickedFile } from "../../domain/media/localFile"
import { originalSchema, type Original } from "../../domain/media/original"
import { toLoggedFailure } from "../../helpers/toLoggedFailure"
import type { ServiceContext } from "../context"
import { stageAttachment } from "./attachments"
import { deleteOriginal, getOriginalKey, isOriginalDeleted } from "./originals"

/** Bounds the restarts that a file can cause if its compression crashes the app. */
const MAX_ATTEMPT_COUNT = 3

/** Resolves with false if the target cannot take the attachment now, which keeps it for a later run. */
export type DeliverAttachment = (attachment: Attachment, original: Original) => Promise<boolean>

export interface StagingProgress {
	index: number
	fileCount: number
}

async function readSourceFile(
	{ audio, deviceFiles }: ServiceContext,
	{ fileId, file }: Original,
): Promise<PickedFile> {
	if (file.kind === "audio") {
		const recording = await audio.readRecording(fileId)
		if (!recording) throw new AppError("recording-failed", `recording ${fileId} has no data`)
		return { ...file, ...recording }
	}
	const { uri } = (await deviceFiles.findFile({ area: "originals", id: fileId })) ?? file
	return { ...file, uri }
}

async function compressOriginal(context: ServiceContext, original: Original): Promise<Attachment> {
	const { storage, deviceFiles } = context
	const { fileId, attemptCount } = original
	const key = getOriginalKey(context, fileId)
	if (attemptCount >= MAX_ATTEMPT_COUNT)
		throw new AppError("file-interrupted", `compression of file ${fileId} started ${attemptCount} times`)
	await writeStoredValue(storage, key, { ...original, attemptCount: attemptCount + 1 })

	const attachment = await stageAttachment(context, await readSourceFile(context, original), original)
	if (await isOriginalDeleted(context, original))
		throw new AppError("file-missing", `original ${fileId} was deleted`)
	await writeStoredValue(storage, key, { ...original, attachment })
	await deviceFiles.deleteFile({ area: "originals", id: fileId })
	return attachment
}

async function stageOriginal(
	context: ServiceContext,
	key: string,
	deliverAttachment: DeliverAttachment,
): Promise<Failure | null> {
	// The previous holder of the lock may have finished it.
	const original = await readStoredValue(context.storage, key, originalSchema)
	if (!original) return null
	try {
		const attachment = original.attachment ?? (await compressOriginal(context, original))
		if (!(await deliverAttachment(attachment, original))) return null
	} catch (error) {
		const wasDeleted = await isOriginalDeleted(context, original)
		await deleteOriginal(context, original)
		return wasDeleted ? null : { ...toLoggedFailure(error), subject: original.file.name }
	}
	await context.storage.removeItem(key)
	return null
}

/**
 * Compresses and delivers `originals` in order. Concurrent runs, also in other tabs, deliver each once.
 * Resolves with a named failure for each file that was dropped.
 */
export async function stageOriginals(
	context: ServiceContext,
	originals: Original[],
	deliverAttachment: DeliverAttachment,
	onProgress?: (progress: StagingProgress) => void,
): Promise<Failure[]> {
	const failures: Failure[] = []
	for (const [index, { fileId }] of originals.entries()) {
		onProgress?.({ index, fileCount: originals.length })
		const key = getOriginalKey(context, fileId)
		const failure = await context.locks.runExclusive(key, () =>
			stageOriginal(context, key, deliverAttachment),
		)
		if (failure) failures.push(failure)
	}
	return failures
}
