import { noop } from "es-toolkit/function/noop"
import type { ProgressHandler } from "../../adapters/mediaStore"
import { AppError } from "../../domain/failures"
import { getAttachmentFileIds, type Attachment } from "../../domain/media/attachment"
import { assertWithinMediaLimits, type PickedFile } from "../../domain/media/localFile"
import type { MediaItem } from "../../domain/media/mediaFile"
import { PHOTO_DIMENSION_PX, THUMBNAIL_DIMENSION_PX } from "../../domain/media/photoSize"
import { createId } from "../../lib/createId"
import type { ServiceContext } from "../context"

function replaceExtension(name: string, extension: string): string {
	return `${name.replace(/\.\w+$/, "")}.${extension}`
}

async function stageFile(
	{ deviceFiles }: ServiceContext,
	fileId: string,
	source: { uri: string; name: string; mime: string },
): Promise<Pick<Attachment, "fileId" | "name" | "mime" | "sizeBytes">> {
	try {
		const { sizeBytes } = await deviceFiles.moveFile({ area: "uploads", id: fileId }, source)
		return { fileId, name: source.name, mime: source.mime, sizeBytes }
	} catch (error) {
		// The system can delete a picker's temporary file at any time.
		const sizeBytes = await deviceFiles.getSizeBytes(source.uri).catch(() => 0)
		const reason = sizeBytes > 0 ? "storage-full" : "file-missing"
		throw new AppError(reason, `staging of file ${fileId} failed: ${String(error)}`, source.name)
	}
}

/** Stages one re-encoded copy of the photo, without a thumbnail. */
export async function stageResizedPhoto(
	context: ServiceContext,
	photo: PickedFile,
	maxDimensionPx: number,
	fileId = createId(),
): Promise<Attachment> {
	assertWithinMediaLimits(photo)
	const { uri, mime } = await context.mediaProcessor
		.resizePhoto(photo, maxDimensionPx)
		.catch((error: unknown) => {
			throw new AppError(
				"photo-unreadable",
				`decoding of a ${photo.mime} photo failed: ${String(error)}`,
				photo.name,
			)
		})
	const file = await stageFile(context, fileId, {
		uri,
		name: replaceExtension(photo.name, mime === "image/png" ? "png" : "jpg"),
		mime,
	})
	return { ...file, kind: "photo", thumbnailFileId: null, durationSec: null }
}

/** Checks the limits, compresses the file and keeps it on the device, across restarts, until it is released. */
export async function stageAttachment(
	context: ServiceContext,
	file: PickedFile,
	{ fileId, thumbnailFileId } = { fileId: createId(), thumbnailFileId: createId() },
): Promise<Attachment> {
	const { kind, durationSec } = file
	if (kind === "photo") {
		const photo = await stageResizedPhoto(context, file, PHOTO_DIMENSION_PX, fileId)
		await stageResizedPhoto(context, file, THUMBNAIL_DIMENSION_PX, thumbnailFileId)
		return { ...photo, thumbnailFileId }
	}
	assertWithinMediaLimits(file)
	const { uri, mime } = kind === "video" ? await context.mediaProcessor.compressVideo(file) : file
	const name = mime === "video/mp4" ? replaceExtension(file.name, "mp4") : file.name
	return {
		...(await stageFile(context, fileId, { uri, name, mime })),
		kind,
		thumbnailFileId: null,
		durationSec,
	}
}

/** Uploads a staged attachment. Calling it again resumes, or returns at once when it is complete. */
export async function uploadAttachment(
	{ deviceFiles, mediaStore }: ServiceContext,
	{ fileId, thumbnailFileId, name, mime }: Attachment,
	item: MediaItem,
	onProgress: ProgressHandler,
): Promise<void> {
	async function uploadStagedFile(id: string, onFileProgress: ProgressHandler): Promise<void> {
		const file = await deviceFiles.findFile({ area: "uploads", id })
		if (!file) throw new AppError("file-missing", `staged file ${id} is missing`, name)
		if (file.sizeBytes === 0) throw new AppError("file-empty", `staged file ${id} has sizeBytes 0`, name)
		await mediaStore.upload({ ...file, name, mime, id, item }, onFileProgress)
	}
	if (thumbnailFileId) await uploadStagedFile(thumbnailFileId, noop)
	await uploadStagedFile(fileId, onProgress)
}

/** Deletes the staged copy, once the attachment's item is saved or discarded. */
export async function releaseAttachment(
	{ deviceFiles }: ServiceContext,
	attachment: Attachment,
): Promise<void> {
	await Promise.all(
		getAttachmentFileIds(attachment).map((id) => deviceFiles.deleteFile({ area: "uploads", id })),
	)
}

/** Deletes a staged attachment and its upload. A saved attachment is left for its item's trigger to delete. */
export async function discardAttachment(context: ServiceContext, attachment: Attachment): Promise<void> {
	if (!(await context.deviceFiles.findFile({ area: "uploads", id: attachment.fileId }))) return
	await releaseAttachment(context, attachment)
	await Promise.all(getAttachmentFileIds(attachment).map((id) => context.mediaStore.remove(id)))
}
