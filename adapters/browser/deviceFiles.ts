import { compact } from "es-toolkit/array/compact"
import { del, delMany, get, getMany, keys, set } from "idb-keyval"
import { toSafeFileName, type LocalFile } from "../../domain/media/localFile"
import { logError } from "../../helpers/logError"
import type { DeviceFiles, FileKey, FileWriter } from "../deviceFiles"

// A blob URL has the app's origin, so a type that a browser would run as a page is stored as plain bytes.
const PASSIVE_MIME_PATTERN = /^(image\/(jpeg|png)|(audio|video)\/[\w.-]+)(;|$)/

/** A writer saves a segment at this size, which is one second of a call track. */
const SEGMENT_SIZE_BYTES = 16_000

const objectUrls = new Map<string, string>()

function toStorageKey({ area, id }: FileKey): string {
	return `${area}/${id}`
}

function toLocalFile(storageKey: string, file: File): LocalFile {
	const uri = objectUrls.get(storageKey) ?? URL.createObjectURL(file)
	objectUrls.set(storageKey, uri)
	return { uri, name: file.name, mime: file.type, sizeBytes: file.size }
}

async function fetchBlob(uri: string): Promise<Blob> {
	return (await fetch(uri)).blob()
}

async function deleteStoredFile(storageKey: string): Promise<void> {
	const uri = objectUrls.get(storageKey)
	if (uri) URL.revokeObjectURL(uri)
	objectUrls.delete(storageKey)
	await del(storageKey)
}

async function storeFile(
	key: FileKey,
	parts: Blob[],
	{ name, mime }: Pick<LocalFile, "name" | "mime">,
): Promise<LocalFile> {
	const storageKey = toStorageKey(key)
	const file = new File(parts, toSafeFileName(name), {
		type: PASSIVE_MIME_PATTERN.test(mime) ? mime : "application/octet-stream",
	})
	await deleteStoredFile(storageKey)
	await set(storageKey, file)
	return toLocalFile(storageKey, file)
}

/** IndexedDB sorts keys as text, so the padding keeps the segments in order. */
function toSegmentKey(key: FileKey, index: number): string {
	return `${toStorageKey(key)}/${String(index).padStart(8, "0")}`
}

async function findStorageKeys(prefix: string): Promise<string[]> {
	return (await keys<string>()).filter((storageKey) => storageKey.startsWith(prefix))
}

function createWriter(key: FileKey, description: Pick<LocalFile, "name" | "mime">): FileWriter {
	const segments: Blob[] = []
	const segmentKeys: string[] = []
	let segment = new Blob()
	return {
		append(bytes) {
			segment = new Blob([segment, new Uint8Array(bytes)])
			if (segment.size < SEGMENT_SIZE_BYTES) return
			if (key.area !== "downloads") {
				const segmentKey = toSegmentKey(key, segments.length)
				segmentKeys.push(segmentKey)
				set(segmentKey, segment).catch(logError)
			}
			segments.push(segment)
			segment = new Blob()
		},
		async commit() {
			const file = await storeFile(key, [...segments, segment], description)
			if (segmentKeys.length > 0) await delMany(segmentKeys)
			return file
		},
	}
}

async function findFile(key: FileKey): Promise<LocalFile | null> {
	const file = await get<File>(toStorageKey(key))
	return file ? toLocalFile(toStorageKey(key), file) : null
}

/** Keeps files as blobs in IndexedDB. */
export const browserDeviceFiles: DeviceFiles = {
	async readBytes(uri, offset, length) {
		const blob = await fetchBlob(uri)
		return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer())
	},
	getSizeBytes: async (uri) => (await fetchBlob(uri)).size,
	findFile,
	createWriter,
	async recoverFile(key, description) {
		const segmentKeys = await findStorageKeys(`${toStorageKey(key)}/`)
		if (segmentKeys.length > 0 && !(await findFile(key)))
			await storeFile(key, compact(await getMany<Blob>(segmentKeys)), description)
		await delMany(segmentKeys)
		return findFile(key)
	},
	moveFile: async (key, source) => storeFile(key, [await fetchBlob(source.uri)], source),
	deleteFile: (key) => deleteStoredFile(toStorageKey(key)),
	async clearArea(area, isKept) {
		const storageKeys = await findStorageKeys(`${area}/`)
		const deletedKeys = storageKeys.filter((storageKey) => !isKept?.(storageKey.split("/")[1] ?? ""))
		await Promise.all(deletedKeys.map(deleteStoredFile))
	},
}
