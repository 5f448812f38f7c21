import { debounce } from "es-toolkit/function/debounce"
import { useEffect, useMemo, useRef } from "react"
import type { OutboxItem } from "../../domain/outbox/outboxItem"
import {
	getNextEditTime,
	termCommentSchema,
	termCommentTextSchema,
	type TermComment,
} from "../../domain/reports/termComment"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useIsScreenActive } from "../../hooks/useIsScreenActive"
import { useSession } from "../../hooks/useSession"
import { useStoredValue } from "../../hooks/useStoredValue"
import { createId } from "../../lib/createId"
import { showFailureToast } from "../../lib/toast"
import { termCommentWrite } from "../../services/reports/outboxWrites"
import { useTermComments } from "./useTermComments"

const AUTOSAVE_DELAY_MS = 800
const draftSchema = termCommentSchema.nullable()

interface CommentAutosave {
	/** What the field shows. Undefined until the device's draft has loaded. */
	comment: TermComment | undefined
	/** Whether the field holds an edit that has not reached the outbox. */
	isDirty: boolean
	validationError: string | undefined
	/** The student's latest save in the outbox. */
	outboxItem: OutboxItem | undefined
	setText: (text: string) => void
}

/**
 * Keeps every keystroke in a draft on the device and queues the draft when typing pauses. Each edit is
 * saved as private, so that neither half a sentence nor an inserted private note reaches a family.
 */
export function useCommentAutosave(studentId: string): CommentAutosave {
	const { classId } = useCurrentClass()
	const { outbox } = useSession()
	const isScreenActive = useIsScreenActive()
	const { findComment, outboxItems } = useTermComments()
	const {
		value: draft,
		isLoaded,
		setValue: setDraft,
	} = useStoredValue(`drafts/termComment/${classId}/${studentId}`, draftSchema)
	const saved = findComment(studentId) ?? { studentId, text: "", shared: false, editedAt: 0 }
	const comment = draft && draft.editedAt > saved.editedAt ? draft : saved
	const isDirty = comment === draft
	const validationError = termCommentTextSchema.safeParse(comment.text).error?.issues[0]?.message
	const outboxItem = outboxItems.findLast((item) => item.payload.studentId === studentId)
	const lastItemIdRef = useRef(outboxItem?.id)
	const lastEditedAtRef = useRef(0)

	const scheduleSave = useMemo(() => {
		async function enqueueSave(edit: TermComment): Promise<void> {
			const supersededId = lastItemIdRef.current
			// A new ID each time: acknowledging a save in flight would remove a newer one with the same ID.
			lastItemIdRef.current = createId()
			await outbox.enqueueWrite(termCommentWrite, lastItemIdRef.current, { ...edit, classId })
			if (lastEditedAtRef.current <= edit.editedAt) setDraft(null)
			if (supersededId) await outbox.discardItem(supersededId)
		}
		return debounce((edit: TermComment) => void enqueueSave(edit).catch(showFailureToast), AUTOSAVE_DELAY_MS)
	}, [outbox, classId, setDraft])

	useEffect(() => {
		if (draft && isDirty && !validationError) scheduleSave(draft)
		else scheduleSave.cancel()
	}, [scheduleSave, draft, isDirty, validationError])

	// Sharing, or another device, can save a later version before the draft is queued.
	useEffect(() => {
		if (draft && !isDirty && lastEditedAtRef.current <= draft.editedAt) setDraft(null)
	}, [draft, isDirty, setDraft])

	// Leaving the screen, or the app, saves without the delay.
	useEffect(() => scheduleSave.flush, [scheduleSave, isScreenActive])

	function setText(text: string): void {
		const editedAt = getNextEditTime(comment, Date.now())
		lastEditedAtRef.current = editedAt
		setDraft({ studentId, text: text.trim() === "" ? "" : text, shared: false, editedAt })
	}

	return { comment: isLoaded ? comment : undefined, isDirty, validationError, outboxItem, setText }
}
