import { noop } from "es-toolkit/function/noop"
import type { MediaItem } from "../../domain/media/mediaFile"
import type { ServiceContext } from "../context"

export function releaseStagedImage({ deviceFiles }: ServiceContext, fileId: string): Promise<void> {
	return deviceFiles.deleteFile({ area: "uploads", id: fileId })
}

/** Uploads those of `fileIds` that are staged, runs `saveItem` and then deletes the staged copies. */
export async function saveWithStagedImages(
	context: ServiceContext,
	item: MediaItem,
	fileIds: string[],
	saveItem: () => Promise<unknown>,
): Promise<void> {
	await Promise.all(
		fileIds.map(async (id) => {
			const file = await context.deviceFiles.findFile({ area: "uploads", id })
			if (file) await context.mediaStore.upload({ ...file, id, item }, noop)
		}),
	)
	await saveItem()
	await Promise.all(fileIds.map((id) => releaseStagedImage(context, id)))
}
