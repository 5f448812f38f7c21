import type { FileDescription, LocalFile } from "../domain/media/localFile"

/**
 * The system may clear "downloads" when space is low, and keeps the others. Only "uploads" is ever sent;
 * "originals" holds recordings and picked files, which can have GPS data, until they are compressed.
 */
export type StorageArea = "downloads" | "uploads" | "originals"

export interface FileKey {
	area: StorageArea
	id: string
}

export interface FileWriter {
	append: (bytes: Uint8Array) => void
	/** Makes the file visible to `findFile`, so that an interrupted write leaves no partial file. */
	commit: () => Promise<LocalFile>
}

/** The app's private files on this device. */
export interface DeviceFiles {
	readBytes: (uri: string, offset: number, length: number) => Promise<Uint8Array>
	getSizeBytes: (uri: string) => Promise<number>
	findFile: (key: FileKey) => Promise<LocalFile | null>
	createWriter: (key: FileKey, description: FileDescription) => FileWriter
	/** Commits what an interrupted writer had appended, except in "downloads". Resolves with the file, or null. */
	recoverFile: (key: FileKey, description: FileDescription) => Promise<LocalFile | null>
	/** Takes over a temporary file; `source.uri` is invalid afterwards. */
	moveFile: (key: FileKey, source: Omit<LocalFile, "sizeBytes">) => Promise<LocalFile>
	deleteFile: (key: FileKey) => Promise<void>
	clearArea: (area: StorageArea, isKept?: (id: string) => boolean) => Promise<void>
}
