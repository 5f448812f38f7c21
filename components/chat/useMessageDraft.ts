import { z } from "zod"
import type { ThreadScope } from "../../domain/chat/thread"
import { useStoredValue, type StoredValue } from "../../hooks/useStoredValue"

const draftSchema = z.string()

export function useMessageDraft({ classId, threadId }: ThreadScope): StoredValue<string> {
	return useStoredValue(`drafts/message/${classId}/${threadId}`, draftSchema)
}
