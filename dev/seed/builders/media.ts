import { randomUUID } from "node:crypto"
import type { Attachment } from "../../../domain/media/attachment"
import type { MediaItem } from "../../../domain/media/mediaFile"
import { writeMediaFile } from "../../../functions/src/media/fileContent"

export interface AttachmentContent extends Pick<Attachment, "kind" | "name" | "mime"> {
	content: Buffer
	thumbnail?: Buffer
	durationSec?: number
}

export async function seedAttachment(
	item: MediaItem,
	ownerId: string,
	{ kind, name, mime, content, thumbnail, durationSec }: AttachmentContent,
): Promise<Attachment> {
	async function seedFile(bytes: Buffer): Promise<string> {
		const id = randomUUID()
		await writeMediaFile({ id, item, ownerId, name, mime }, bytes)
		return id
	}
	const thumbnailFileId = thumbnail ? await seedFile(thumbnail) : null
	return {
		fileId: await seedFile(content),
		thumbnailFileId,
		kind,
		name,
		mime,
		sizeBytes: content.length,
		durationSec: durationSec ?? null,
	}
}
