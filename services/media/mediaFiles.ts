import { fromByteArray } from "base64-js"
import type { Attachment } from "../../domain/media/attachment"
import type { FileDescription } from "../../domain/media/localFile"
import { createId } from "../../lib/createId"
import type { ServiceContext } from "../context"

/** For an image that is only displayed. Decoders take the format from the content, so it also serves a PNG. */
export const THUMBNAIL_DESCRIPTION: FileDescription = { name: "Photo.jpg", mime: "image/jpeg" }

/** The URI of a local copy: the staged file while it is unsent, otherwise the download. */
export async function getMediaUri(
	{ deviceFiles, mediaStore }: ServiceContext,
	fileId: string,
	description?: FileDescription,
): Promise<string> {
	const stagedFile = await deviceFiles.findFile({ area: "uploads", id: fileId })
	return stagedFile?.uri ?? mediaStore.getUrl(fileId, description)
}

export async function openAttachment(
	context: ServiceContext,
	{ fileId, name, mime }: Attachment,
): Promise<void> {
	await context.sharing.openFile({ uri: await getMediaUri(context, fileId), name, mime })
}

/** Saves generated text, such as a CSV export, as UTF-8 and hands it to the share sheet or the downloads. */
export async function shareTextFile(
	{ deviceFiles, sharing }: ServiceContext,
	{ name, mime, text }: { name: string; mime: string; text: string },
): Promise<void> {
	const writer = deviceFiles.createWriter({ area: "downloads", id: createId() }, { name, mime })
	writer.append(new TextEncoder().encode(text))
	await sharing.shareFile({ ...(await writer.commit()), mime })
}

/** Inlines a local file, for an HTML document that may load nothing else. */
export async function readDataUri(
	{ deviceFiles }: ServiceContext,
	uri: string,
	mime: string,
): Promise<string> {
	const bytes = await deviceFiles.readBytes(uri, 0, await deviceFiles.getSizeBytes(uri))
	return `data:${mime};base64,${fromByteArray(bytes)}`
}
