import { toFailure } from "../../domain/failures"
import type { Attachment } from "../../domain/media/attachment"
import type { Original } from "../../domain/media/original"
import { photoUploadWrite } from "../albums/outboxWrites"
import { sendMessageWrite } from "../chat/outboxWrites"
import type { Outbox } from "../outbox/outbox"

/** Queues a compressed album or chat photo. Resolves with false for a draft's, and after the session's end. */
export async function enqueuePhoto(
	outbox: Outbox,
	attachment: Attachment,
	{ fileId: id, target, batchId, pickedAt, index }: Original,
): Promise<boolean> {
	if (target.kind === "draft") return false
	try {
		if (target.kind === "album") {
			const upload = { ...target, id, batchId, sortKey: pickedAt - index, attachment }
			await outbox.enqueueWrite(photoUploadWrite, id, upload)
		} else {
			const message = { ...target, messageId: id, text: "", photo: attachment }
			await outbox.enqueueWrite(sendMessageWrite, id, message)
		}
		return true
	} catch (error) {
		if (toFailure(error).reason === "unauthenticated") return false
		throw error
	}
}
