import type { MessageContent } from "../../domain/chat/message"
import type { ThreadScope } from "../../domain/chat/thread"
import { MAX_ATTACHMENT_COUNT } from "../../domain/media/attachment"
import { useFilePicker, type FileSource } from "../../hooks/useFilePicker"
import { useFileStaging } from "../../hooks/useFileStaging"
import { useSession } from "../../hooks/useSession"
import { createId } from "../../lib/createId"
import { sendMessageWrite } from "../../services/chat/outboxWrites"
import { enqueuePhoto } from "../../services/media/enqueuePhoto"

interface MessageSender {
	enqueueMessage: (content: MessageContent) => Promise<void>
	/** Opens a picker and queues one message for each photo. */
	enqueuePhotos: (source: FileSource) => Promise<void>
	isPreparingPhotos: boolean
}

export function useMessageSender(scope: ThreadScope): MessageSender {
	const { outbox } = useSession()
	const pickFiles = useFilePicker()
	const { progress, addFiles } = useFileStaging(
		{ kind: "chat", classId: scope.classId, threadId: scope.threadId },
		{ deliverAttachment: (attachment, original) => enqueuePhoto(outbox, attachment, original) },
	)

	function enqueueMessage(content: MessageContent): Promise<void> {
		const messageId = createId()
		return outbox.enqueueWrite(sendMessageWrite, messageId, { ...scope, messageId, ...content })
	}

	async function enqueuePhotos(source: FileSource): Promise<void> {
		addFiles(await pickFiles(source, MAX_ATTACHMENT_COUNT))
	}

	return { enqueueMessage, enqueuePhotos, isPreparingPhotos: progress !== null }
}
