import { hash } from "node:crypto"
import { range } from "es-toolkit"
import { FieldValue } from "firebase-admin/firestore"
import { z } from "zod"
import { AppError } from "../../../domain/failures"
import type { Attachment } from "../../../domain/media/attachment"
import {
	CHUNK_SIZE_BYTES,
	countChunks,
	getItemPath,
	mediaFileSchema,
	type MediaFile,
	type MediaItem,
} from "../../../domain/media/mediaFile"
import { createIfAbsent, readDocument } from "../documents"
import { mediaFiles } from "./mediaFiles"

type FileDescription = Pick<MediaFile, "id" | "ownerId" | "name" | "mime"> & { item: MediaItem }

export async function readFileChunk(fileId: string, index: number): Promise<Buffer> {
	const chunkRef = mediaFiles.doc(fileId).collection("chunks").doc(String(index))
	return Buffer.from((await readDocument(z.object({ data: z.string() }), chunkRef)).data, "base64")
}

export async function readFileContent(file: MediaFile): Promise<Buffer> {
	return Buffer.concat(
		await Promise.all(range(countChunks(file.sizeBytes)).map((index) => readFileChunk(file.id, index))),
	)
}

/** Repeats an interrupted write. A complete file is kept, since an item may already refer to it. */
async function writeChunkedFile(
	{ id, item, ownerId, name, mime }: FileDescription,
	sizeBytes: number,
	readChunk: (index: number) => Buffer | Promise<Buffer>,
): Promise<void> {
	const fileRef = mediaFiles.doc(id)
	const isCreated = await createIfAbsent(fileRef, {
		...item,
		ownerId,
		name,
		mime,
		sizeBytes,
		isComplete: false,
		createdAt: FieldValue.serverTimestamp(),
	})
	if (!isCreated && (await fileRef.get()).get("isComplete")) return
	for (const index of range(countChunks(sizeBytes))) {
		const data = (await readChunk(index)).toString("base64")
		await fileRef.collection("chunks").doc(String(index)).set({ data })
	}
	await fileRef.update({ sizeBytes, isComplete: true })
}

export function writeMediaFile(description: FileDescription, content: Buffer): Promise<void> {
	return writeChunkedFile(description, content.length, (index) =>
		content.subarray(index * CHUNK_SIZE_BYTES, (index + 1) * CHUNK_SIZE_BYTES),
	)
}

/** Holds one chunk in memory, because a function's concurrent requests share 256 MiB. */
async function copyMediaFile(fileId: string, source: MediaItem, destination: MediaItem): Promise<string> {
	const file = await readDocument(mediaFileSchema, mediaFiles.doc(fileId))
	if (getItemPath(file) !== getItemPath(source)) {
		throw new AppError("permission-denied", `file ${fileId} does not belong to ${getItemPath(source)}`)
	}
	// The derived ID makes the copy idempotent.
	const id = hash("sha256", `${fileId}/${getItemPath(destination)}`)
	await writeChunkedFile({ ...file, id, item: destination }, file.sizeBytes, (index) =>
		readFileChunk(fileId, index),
	)
	return id
}

/** Gives `destination` its own copy of an attachment of `source`. */
export async function copyAttachment(
	attachment: Attachment,
	source: MediaItem,
	destination: MediaItem,
): Promise<Attachment> {
	const { fileId, thumbnailFileId } = attachment
	return {
		...attachment,
		fileId: await copyMediaFile(fileId, source, destination),
		thumbnailFileId: thumbnailFileId && (await copyMediaFile(thumbnailFileId, source, destination)),
	}
}
