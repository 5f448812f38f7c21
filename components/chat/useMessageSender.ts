import type { MessageContent } from "../../domain/chat/message"
import type { ThreadScope } from "../../domain/chat/thread"
import { formatFailures } from "../../domain/failures"
import { MAX_ATTACHMENT_COUNT } from "../../domain/media/attachment"
import { useFilePicker, type FileSource } from "../../hooks/useFilePicker"
import { useSession } from "../../hooks/useSession"
import { createId } from "../../lib/createId"
import { showErrorToast } from "../../lib/toast"
import { sendMessageWrite } from "../../services/chat/outboxWrites"
import { stageAttachments } from "../../services/media/attachments"

interface MessageSender {
	enqueueMessage: (content: MessageContent) => Promise<void>
	/** Opens a picker and queues one message for each photo. */
	enqueuePhotos: (source: FileSource) => Promise<void>
}

export function useMessageSender(scope: ThreadScope): MessageSender {
	const { context, outbox } = useSession()
	const pickFiles = useFilePicker()

	function enqueueMessage(content: MessageContent): Promise<void> {
		const messageId = createId()
		return outbox.enqueueWrite(sendMessageWrite, messageId, { ...scope, messageId, ...content })
	}

	async function enqueuePhotos(source: FileSource): Promise<void> {
		const { attachments, failures } = await stageAttachments(
			context,
			await pickFiles(source, MAX_ATTACHMENT_COUNT),
		)
		if (failures.length > 0) showErrorToast(formatFailures(failures))
		for (const photo of attachments) await enqueueMessage({ text: "", photo })
	}

	return { enqueueMessage, enqueuePhotos }
}
