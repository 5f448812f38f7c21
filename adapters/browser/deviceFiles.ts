import { del, get, keys, set } from "idb-keyval"
import { toSafeFileName, type LocalFile } from "../../domain/media/localFile"
import type { DeviceFiles, FileKey } from "../deviceFiles"

// A blob URL has the app's origin, so a type that a browser would run as a page is stored as plain bytes.
const PASSIVE_MIME_PATTERN = /^(image\/(jpeg|png)|(audio|video)\/[\w.-]+)(;|$)/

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

/** Keeps files as blobs in IndexedDB. */
export const browserDeviceFiles: DeviceFiles = {
	async readBytes(uri, offset, length) {
		const blob = await fetchBlob(uri)
		return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer())
	},
	getSizeBytes: async (uri) => (await fetchBlob(uri)).size,
	async findFile(key) {
		const file = await get<File>(toStorageKey(key))
		return file ? toLocalFile(toStorageKey(key), file) : null
	},
	createWriter(key, description) {
		const parts: Blob[] = []
		return {
			append: (bytes) => parts.push(new Blob([new Uint8Array(bytes)])),
			commit: () => storeFile(key, parts, description),
		}
	},
	moveFile: async (key, source) => storeFile(key, [await fetchBlob(source.uri)], source),
	deleteFile: (key) => deleteStoredFile(toStorageKey(key)),
	async clearArea(area) {
		const storageKeys = (await keys<string>()).filter((storageKey) => storageKey.startsWith(`${area}/`))
		await Promise.all(storageKeys.map(deleteStoredFile))
	},
}
