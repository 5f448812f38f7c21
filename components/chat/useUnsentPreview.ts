import { formatMessagePreview } from "../../domain/chat/message"
import type { ThreadScope } from "../../domain/chat/thread"
import { usePendingWrites } from "../../hooks/usePendingWrites"
import { sendMessageWrite } from "../../services/chat/outboxWrites"
import { useMessageDraft } from "./useMessageDraft"

interface UnsentPreview {
	label: "Not sent" | "Queued" | "Draft"
	text: string
}

/** What the user wrote in a thread that the server does not have yet, or null. */
export function useUnsentPreview(scope: ThreadScope): UnsentPreview | null {
	const draft = useMessageDraft(scope).value?.trim()
	const item = usePendingWrites(sendMessageWrite, scope.classId, [])
		.filter(({ status, payload }) => status !== "sent" && payload.threadId === scope.threadId)
		.at(-1)
	if (item)
		return {
			label: item.status === "failed" ? "Not sent" : "Queued",
			text: formatMessagePreview(item.payload),
		}
	return draft ? { label: "Draft", text: formatMessagePreview({ text: draft, photo: null }) } : null
}
