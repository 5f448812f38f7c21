import { sortBy } from "es-toolkit/array/sortBy"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { getUserKey, readStoredValues, writeStoredValue } from "../../adapters/storedValues"
import type { PickedFile } from "../../domain/media/localFile"
import { originalSchema, type Original, type OriginalTarget } from "../../domain/media/original"
import { logError } from "../../helpers/logError"
import { createId } from "../../lib/createId"
import type { ServiceContext } from "../context"

/** Also the name of the original's lock. */
export function getOriginalKey({ userId }: ServiceContext, fileId: string): string {
	return getUserKey(userId, `originals/${fileId}`)
}

/** In picked order. Without `target`, resolves with all of the account's. */
export async function readOriginals(context: ServiceContext, target?: OriginalTarget): Promise<Original[]> {
	const originals = await readStoredValues(context.storage, getOriginalKey(context, ""), originalSchema)
	return sortBy(
		originals.filter((original) => !target || isEqual(original.target, target)),
		["pickedAt", "index"],
	)
}

/** A sign-out or a discarded draft deletes an original without waiting for its lock. */
export async function isOriginalDeleted(context: ServiceContext, { fileId }: Original): Promise<boolean> {
	return (await context.storage.getItem(getOriginalKey(context, fileId))) === null
}

export async function deleteOriginal(
	context: ServiceContext,
	{ fileId, thumbnailFileId }: Original,
): Promise<void> {
	const { storage, deviceFiles } = context
	await storage.removeItem(getOriginalKey(context, fileId))
	await Promise.all([
		deviceFiles.deleteFile({ area: "originals", id: fileId }),
		deviceFiles.deleteFile({ area: "uploads", id: fileId }),
		deviceFiles.deleteFile({ area: "uploads", id: thumbnailFileId }),
	])
}

export async function deleteOriginals(context: ServiceContext, target: OriginalTarget): Promise<void> {
	const originals = await readOriginals(context, target)
	await Promise.all(originals.map((original) => deleteOriginal(context, original)))
}

export function buildOriginal(target: OriginalTarget, file: PickedFile): Original {
	return {
		fileId: createId(),
		thumbnailFileId: createId(),
		target,
		batchId: createId(),
		pickedAt: Date.now(),
		index: 0,
		file,
		attemptCount: 0,
		attachment: null,
	}
}

function saveOriginal(context: ServiceContext, original: Original): Promise<void> {
	const { fileId, file } = original
	const key = getOriginalKey(context, fileId)
	return context.locks.runExclusive(key, async () => {
		await writeStoredValue(context.storage, key, original)
		// iOS chooses a video's decoder by the extension, and `file.name` can have another than the content.
		const name = `original${/\.\w+$/.exec(file.uri)?.[0] ?? ""}`
		// A browser can lack the space for the original and still have enough for the compressed file.
		await context.deviceFiles.moveFile({ area: "originals", id: fileId }, { ...file, name }).catch(logError)
	})
}

/** Keeps picked files across restarts until `stageOriginals` delivers them. Saves all of `files` or none. */
export async function saveOriginals(
	context: ServiceContext,
	target: OriginalTarget,
	files: PickedFile[],
): Promise<void> {
	const batch = { batchId: createId(), pickedAt: Date.now() }
	const originals = files.map((file, index) => ({ ...buildOriginal(target, file), ...batch, index }))
	const results = await Promise.allSettled(originals.map((original) => saveOriginal(context, original)))
	const rejection = results.find((result) => result.status === "rejected")
	if (!rejection) return
	await Promise.all(originals.map((original) => deleteOriginal(context, original)))
	throw rejection.reason
}
