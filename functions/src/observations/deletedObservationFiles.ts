import { observationKeySchema } from "../../../domain/observations/observation"
import { DAY_MS, HOUR_MS } from "../../../domain/time"
import { firestore, getOwningClassId } from "../admin"
import { deleteItemFiles } from "../media/mediaFiles"
import { processJobItems } from "../scheduledJob"

/** Files outlast the deletion of their observation by at least this long, so that Undo can restore it. */
const MIN_AGE_MS = HOUR_MS
// Each tombstone is examined by three daily runs, so that two failed runs leave nothing behind.
const MAX_AGE_MS = MIN_AGE_MS + 3 * DAY_MS

/** Deletes the files of deleted notes and records. The tombstones stay. */
export async function purgeDeletedObservationFiles(nowMs: number): Promise<void> {
	const earliest = new Date(nowMs - MAX_AGE_MS)
	const latest = new Date(nowMs - MIN_AGE_MS)
	const snapshots = await Promise.all([
		firestore
			.collectionGroup("progressNotes")
			.where("deletedAt", ">", earliest)
			.where("deletedAt", "<=", latest)
			.get(),
		firestore
			.collectionGroup("classRecords")
			.where("deletedAt", ">", earliest)
			.where("deletedAt", "<=", latest)
			.get(),
	])
	const tombstones = snapshots.flatMap((snapshot) => snapshot.docs)
	await processJobItems("tombstones", tombstones, async ({ ref }) => {
		const key = { classId: getOwningClassId(ref), itemCollection: ref.parent.id, itemId: ref.id }
		await deleteItemFiles(observationKeySchema.parse(key))
	})
}
