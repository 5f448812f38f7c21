import { fromByteArray, toByteArray } from "base64-js"
import { chunk } from "es-toolkit/array/chunk"
import { range } from "es-toolkit/math/range"
import {
	collection,
	doc,
	getCount,
	getDoc,
	serverTimestamp,
	setDoc,
	updateDoc,
	type DocumentReference,
} from "firebase/firestore/lite"
import { z } from "zod"
import { parseDocument } from "../../domain/documents"
import { AppError } from "../../domain/failures"
import type { FileDescription } from "../../domain/media/localFile"
import { CHUNK_SIZE_BYTES, countChunks, mediaFileSchema } from "../../domain/media/mediaFile"
import { retryAfterRejection } from "../../helpers/retryAfterRejection"
import { applyRequestTimeout } from "../../helpers/timeout"
import type { FirebaseClients } from "../../lib/firebase"
import { invokeCallable } from "../../lib/invokeCallable"
import type { DeviceFiles } from "../deviceFiles"
import type { MediaStore, MediaUpload, ProgressHandler } from "../mediaStore"

/** Chunks in flight, and in memory, for one file. */
const WINDOW_SIZE = 2

const chunkSchema = z.object({ data: z.string() })

interface FileHead extends FileDescription {
	chunkCount: number
	firstChunk: Uint8Array
}

async function writeToDevice<Result>(write: () => Result | Promise<Result>): Promise<Result> {
	try {
		return await write()
	} catch (error) {
		throw new AppError("storage-full", `write of a download failed: ${String(error)}`)
	}
}

/**
 * Stores a file as base64 chunks in Firestore. `Bytes` fields are not used: the SDK's React Native build
 * decodes them with String.fromCharCode.apply, which overflows the stack on large values.
 */
export class FirestoreMediaStore implements MediaStore {
	private readonly pendingDownloads = new Map<string, Promise<string>>()

	constructor(
		private readonly firebase: FirebaseClients,
		private readonly deviceFiles: DeviceFiles,
	) {}

	async upload(file: MediaUpload, onProgress: ProgressHandler): Promise<void> {
		await retryAfterRejection(() => this.resumeUpload(file, onProgress))
		onProgress(1)
	}

	getUrl(id: string, description?: FileDescription): Promise<string> {
		const download =
			this.pendingDownloads.get(id) ??
			this.downloadFile(id, description).finally(() => this.pendingDownloads.delete(id))
		this.pendingDownloads.set(id, download)
		return download
	}

	async remove(id: string): Promise<void> {
		await applyRequestTimeout(invokeCallable(this.firebase, "removeMediaFile", { fileId: id }))
		await this.deviceFiles.deleteFile({ area: "downloads", id })
	}

	private getFileRef(id: string): DocumentReference {
		return doc(this.firebase.restFirestore, "mediaFiles", id)
	}

	private async resumeUpload(file: MediaUpload, onProgress: ProgressHandler): Promise<void> {
		const firstIndex = await applyRequestTimeout(this.prepareUpload(file))
		if (firstIndex === null) return
		const chunkCount = countChunks(file.sizeBytes)
		let uploadedCount = firstIndex
		for (const indexes of chunk(range(firstIndex, chunkCount), WINDOW_SIZE)) {
			onProgress(uploadedCount / chunkCount)
			await Promise.all(indexes.map((index) => this.uploadChunk(file, index)))
			uploadedCount += indexes.length
		}
		await applyRequestTimeout(updateDoc(this.getFileRef(file.id), { isComplete: true }))
	}

	/** Creates the file document if absent. Returns the first chunk index to send, or null when complete. */
	private async prepareUpload({ id, item, name, mime, sizeBytes }: MediaUpload): Promise<number | null> {
		const fileRef = this.getFileRef(id)
		const snapshot = await getDoc(fileRef)
		if (!snapshot.exists()) {
			const ownerId = this.firebase.auth.currentUser?.uid
			await setDoc(fileRef, {
				...item,
				ownerId,
				name,
				mime,
				sizeBytes,
				isComplete: false,
				createdAt: serverTimestamp(),
			})
			return 0
		}
		if (parseDocument(mediaFileSchema, snapshot).isComplete) return null
		const storedCount = (await getCount(collection(fileRef, "chunks"))).data().count
		if (storedCount === countChunks(sizeBytes)) return storedCount
		// A window starts only after the previous one is stored, so only the last window can have gaps.
		return storedCount - (storedCount % WINDOW_SIZE)
	}

	private async uploadChunk(file: MediaUpload, index: number): Promise<void> {
		const offset = index * CHUNK_SIZE_BYTES
		const bytes = await this.deviceFiles.readBytes(
			file.uri,
			offset,
			Math.min(CHUNK_SIZE_BYTES, file.sizeBytes - offset),
		)
		await applyRequestTimeout(
			setDoc(doc(this.getFileRef(file.id), "chunks", String(index)), { data: fromByteArray(bytes) }),
		)
	}

	private async downloadChunk(id: string, index: number): Promise<Uint8Array> {
		const snapshot = await applyRequestTimeout(getDoc(doc(this.getFileRef(id), "chunks", String(index))))
		if (!snapshot.exists()) throw new AppError("not-found", `chunk ${index} of file ${id} is missing`)
		return toByteArray(parseDocument(chunkSchema, snapshot).data)
	}

	private async downloadHead(id: string, description?: FileDescription): Promise<FileHead> {
		const firstChunkDownload = this.downloadChunk(id, 0)
		if (description) {
			const firstChunk = await firstChunkDownload
			// Only a file's last chunk is short.
			if (firstChunk.length < CHUNK_SIZE_BYTES) return { ...description, chunkCount: 1, firstChunk }
		}
		const [snapshot, firstChunk] = await Promise.all([
			applyRequestTimeout(getDoc(this.getFileRef(id))),
			firstChunkDownload,
		])
		const { name, mime, sizeBytes, isComplete } = parseDocument(mediaFileSchema, snapshot)
		if (!isComplete) throw new AppError("not-found", `file ${id} is incomplete`)
		return { name, mime, chunkCount: countChunks(sizeBytes), firstChunk }
	}

	private async downloadFile(id: string, description?: FileDescription): Promise<string> {
		const cachedFile = await this.deviceFiles.findFile({ area: "downloads", id })
		if (cachedFile) return cachedFile.uri

		await this.firebase.auth.authStateReady()
		const userId = this.firebase.auth.currentUser?.uid
		const { name, mime, chunkCount, firstChunk } = await this.downloadHead(id, description)
		const writer = await writeToDevice(() =>
			this.deviceFiles.createWriter({ area: "downloads", id }, { name, mime }),
		)
		await writeToDevice(() => writer.append(firstChunk))
		for (const indexes of chunk(range(1, chunkCount), WINDOW_SIZE)) {
			const chunks = await Promise.all(indexes.map((index) => this.downloadChunk(id, index)))
			for (const bytes of chunks) await writeToDevice(() => writer.append(bytes))
		}
		const { uri } = await writeToDevice(() => writer.commit())
		// Sign-out clears the downloads, which must include one that was in flight.
		if (this.firebase.auth.currentUser?.uid === userId) return uri
		await this.deviceFiles.deleteFile({ area: "downloads", id })
		throw new AppError("unauthenticated", `the user signed out while file ${id} was downloading`)
	}
}
