import type { FileDescription, LocalFile } from "../domain/media/localFile"
import type { MediaItem } from "../domain/media/mediaFile"

export interface MediaUpload extends LocalFile {
	/** Client-generated. Uploading the same ID again resumes, or does nothing once complete. */
	id: string
	item: MediaItem
}

/** `fraction` is from 0 to 1. */
export type ProgressHandler = (fraction: number) => void

export interface MediaStore {
	upload: (file: MediaUpload, onProgress: ProgressHandler) => Promise<void>
	/**
	 * Resolves with the URI of a local copy. No public URL exists. A small file's copy may take `description`
	 * in place of its stored name and type, which saves a request.
	 */
	getUrl: (id: string, description?: FileDescription) => Promise<string>
	remove: (id: string) => Promise<void>
}
