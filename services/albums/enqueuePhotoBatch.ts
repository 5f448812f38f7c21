import type { AlbumScope } from "../../domain/albums/album"
import type { PhotoUpload } from "../../domain/albums/photo"
import { toFailure, type Failure } from "../../domain/failures"
import type { PickedFile } from "../../domain/media/localFile"
import { createId } from "../../lib/createId"
import type { ServiceContext } from "../context"
import { releaseAttachment, stageAttachment } from "../media/attachments"
import type { Outbox } from "../outbox/outbox"
import { photoUploadWrite } from "./outboxWrites"

interface PhotoBatch extends AlbumScope {
	files: PickedFile[]
	/** Called before each file is compressed. */
	onFileStart: (index: number) => void
}

async function enqueuePhoto(context: ServiceContext, outbox: Outbox, upload: PhotoUpload): Promise<void> {
	try {
		await outbox.enqueueWrite(photoUploadWrite, upload.id, upload)
	} catch (error) {
		await releaseAttachment(context, upload.attachment)
		throw error
	}
}

/** Enqueues each file as soon as it is compressed. Resolves with a named failure for each file that was skipped. */
export async function enqueuePhotoBatch(
	context: ServiceContext,
	outbox: Outbox,
	{ classId, albumId, files, onFileStart }: PhotoBatch,
): Promise<Failure[]> {
	const batchId = createId()
	const startMs = Date.now()
	const failures: Failure[] = []
	for (const [index, file] of files.entries()) {
		onFileStart(index)
		try {
			const attachment = await stageAttachment(context, file)
			await enqueuePhoto(context, outbox, {
				id: createId(),
				classId,
				albumId,
				batchId,
				sortKey: startMs - index,
				attachment,
			})
		} catch (error) {
			const { reason } = toFailure(error)
			// The teacher signed out, so the rest can be neither enqueued nor reported.
			if (reason === "unauthenticated") return []
			failures.push({ reason, subject: file.name })
		}
	}
	return failures
}
