import { findStoredKeys, getUserKey, readStoredValue, writeStoredValue } from "../../adapters/storedValues"
import { buildTrackAttachment, trackUploadSchema, type TrackUpload } from "../../domain/calls/recordingTrack"
import type { Attachment } from "../../domain/media/attachment"
import type { ServiceContext } from "../context"
import { releaseAttachment } from "../media/attachments"
import type { Outbox } from "../outbox/outbox"
import { uploadTrackWrite } from "./outboxWrites"

/** Also the name of the lock that keeps another tab from recovering a track that is still being recorded. */
function getTrackKey({ userId }: ServiceContext, fileId: string): string {
	return getUserKey(userId, `tracks/${fileId}`)
}

/** Saves what `recoverTracks` needs, and queues the track once `finishedTrack` resolves with it. */
export function enqueueTrackWhenFinished(
	context: ServiceContext,
	outbox: Outbox,
	upload: TrackUpload,
	finishedTrack: Promise<Attachment | null>,
): Promise<void> {
	const key = getTrackKey(context, upload.track.fileId)
	return context.locks.runExclusive(key, async () => {
		await writeStoredValue(context.storage, key, upload)
		const track = await finishedTrack
		if (!track) return
		await outbox.enqueueWrite(uploadTrackWrite, track.fileId, { ...upload, track })
		await context.storage.removeItem(key)
	})
}

async function recoverTrack(context: ServiceContext, outbox: Outbox, key: string): Promise<void> {
	const upload = await readStoredValue(context.storage, key, trackUploadSchema)
	if (!upload) return
	const { fileId } = upload.track
	const file = await context.deviceFiles.recoverFile({ area: "uploads", id: fileId }, upload.track)
	const track = buildTrackAttachment(fileId, file?.sizeBytes ?? 0)
	if (track.sizeBytes > 0) await outbox.enqueueWrite(uploadTrackWrite, fileId, { ...upload, track })
	else await releaseAttachment(context, track)
	await context.storage.removeItem(key)
}

/** Queues the audio of each recording that a restart, or the end of a session, interrupted. */
export async function recoverTracks(context: ServiceContext, outbox: Outbox): Promise<void> {
	const keys = await findStoredKeys(context.storage, getTrackKey(context, ""))
	await Promise.all(
		keys.map((key) => context.locks.runExclusive(key, () => recoverTrack(context, outbox, key))),
	)
}
