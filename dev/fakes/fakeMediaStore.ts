import type { DeviceFiles } from "../../adapters/deviceFiles"
import type { MediaStore, MediaUpload, ProgressHandler } from "../../adapters/mediaStore"
import { AppError } from "../../domain/failures"

/** Keeps uploaded files in memory. Any other file is read from `seededStore`, if one is given. */
export class FakeMediaStore implements MediaStore {
	private readonly files = new Map<string, { upload: MediaUpload; bytes: Uint8Array }>()

	constructor(
		private readonly deviceFiles: DeviceFiles,
		private readonly seededStore?: MediaStore,
	) {}

	async upload(file: MediaUpload, onProgress: ProgressHandler): Promise<void> {
		if (!this.files.has(file.id)) {
			this.files.set(file.id, {
				upload: file,
				bytes: await this.deviceFiles.readBytes(file.uri, 0, file.sizeBytes),
			})
		}
		onProgress(1)
	}

	async getUrl(id: string): Promise<string> {
		const file = this.files.get(id)
		if (!file && this.seededStore) return this.seededStore.getUrl(id)
		if (!file) throw new AppError("not-found", `file ${id} does not exist`)
		const cachedFile = await this.deviceFiles.findFile({ area: "downloads", id })
		if (cachedFile) return cachedFile.uri
		const writer = this.deviceFiles.createWriter({ area: "downloads", id }, file.upload)
		writer.append(file.bytes)
		return (await writer.commit()).uri
	}

	async remove(id: string): Promise<void> {
		this.files.delete(id)
	}
}
