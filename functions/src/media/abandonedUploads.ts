import { parseDocument } from "../../../domain/documents"
import { mediaFileSchema } from "../../../domain/media/mediaFile"
import { DAY_MS } from "../../../domain/time"
import { processJobItems } from "../scheduledJob"
import { isFileInUse } from "./fileUsage"
import { deleteMediaFile, mediaFiles } from "./mediaFiles"

const MIN_AGE_MS = 7 * DAY_MS
// Each file is examined by three daily runs, so that two failed runs leave nothing behind.
const MAX_AGE_MS = MIN_AGE_MS + 3 * DAY_MS

/** Deletes week-old files that are incomplete or were never attached to their item. */
export async function deleteAbandonedUploads(nowMs: number): Promise<void> {
	const snapshot = await mediaFiles
		.where("createdAt", "<=", new Date(nowMs - MIN_AGE_MS))
		.where("createdAt", ">", new Date(nowMs - MAX_AGE_MS))
		.get()
	await processJobItems("files", snapshot.docs, async (file) => {
		if (!(await isFileInUse(parseDocument(mediaFileSchema, file)))) await deleteMediaFile(file.ref)
	})
}
