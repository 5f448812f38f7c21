import { useCallback, useEffect, useRef, useState } from "react"
import type { FieldValues, UseFormReturn } from "react-hook-form"
import type { z } from "zod"
import { getUserKey, readStoredValue, writeStoredValue } from "../adapters/storedValues"
import { logError } from "../helpers/logError"
import { showFailureToast } from "../lib/toast"
import { deleteOriginals, readOriginals } from "../services/media/originals"
import { useSession } from "./useSession"

export interface FormDraft {
	name: string
	/** Whether the device's storage has been read. */
	isLoaded: boolean
	/** Whether the form was filled from a saved draft. */
	isRestored: boolean
	/** Saves `values` without changing the form. */
	saveDraft: (values: FieldValues) => void
	/** Keeps the draft, whatever `hasContent` returns, for a file that is about to be added. */
	retainDraft: () => void
	/** Ends `retainDraft`, unless a file is still pending. It can be called after the form has closed. */
	releaseDraft: () => Promise<void>
	/** Deletes the draft. The form's current values become the baseline for later edits. */
	clearDraft: () => void
	/** Deletes the draft and returns the form to its default values. */
	discardDraft: () => void
}

/**
 * Saves a form's values on the device as they change and restores them when the form opens again.
 * `draftSchema` checks types only, because a draft may be incomplete or over a limit.
 * A draft for which `hasContent` is false is kept only while a file that was picked for it is pending.
 */
export function useFormDraft<Values extends FieldValues, Output>(
	form: UseFormReturn<Values, unknown, Output>,
	name: string,
	draftSchema: z.ZodType<Values>,
	hasContent?: (draft: Values) => boolean,
): FormDraft {
	const { userId, context } = useSession()
	const { storage } = context
	const key = getUserKey(userId, `drafts/${name}`)
	const baselineRef = useRef(JSON.stringify(form.getValues()))
	const hasPendingFilesRef = useRef(false)
	const [isLoaded, setIsLoaded] = useState(false)
	const [isRestored, setIsRestored] = useState(false)

	const releaseDraft = useCallback(async () => {
		if (!hasContent) return
		hasPendingFilesRef.current = (await readOriginals(context, { kind: "draft", name })).length > 0
		const draft = await readStoredValue(storage, key, draftSchema)
		if (!draft || hasPendingFilesRef.current) return
		// The form can have changed during the read.
		if (!hasContent(draft) && !hasContent(form.getValues())) await storage.removeItem(key)
	}, [form, context, storage, name, key, draftSchema, hasContent])

	useEffect(() => {
		let canRestore = true
		const unsubscribe = form.subscribe({
			formState: { values: true },
			callback({ values }) {
				const isChanged = JSON.stringify(values) !== baselineRef.current
				if (isChanged) canRestore = false
				if (hasPendingFilesRef.current || (isChanged && (hasContent?.(values) ?? true))) {
					writeStoredValue(storage, key, values).catch(showFailureToast)
				} else if (!canRestore) {
					storage.removeItem(key).catch(logError)
				}
			},
		})
		releaseDraft()
			.then(() => readStoredValue(storage, key, draftSchema))
			.then((draft) => {
				if (draft && canRestore) {
					form.reset(draft, { keepDefaultValues: true })
					setIsRestored(true)
				}
				canRestore = false
				setIsLoaded(true)
			}, logError)
		return () => {
			canRestore = false
			unsubscribe()
		}
	}, [form, storage, key, draftSchema, hasContent, releaseDraft])

	function saveDraft(values: FieldValues): void {
		writeStoredValue(storage, key, values).catch(logError)
	}

	function retainDraft(): void {
		if (!hasContent) return
		hasPendingFilesRef.current = true
		saveDraft(form.getValues())
	}

	function clearDraft(): void {
		baselineRef.current = JSON.stringify(form.getValues())
		hasPendingFilesRef.current = false
		setIsRestored(false)
		storage.removeItem(key).catch(logError)
		deleteOriginals(context, { kind: "draft", name }).catch(logError)
	}

	function discardDraft(): void {
		form.reset()
		clearDraft()
	}

	return { name, isLoaded, isRestored, saveDraft, retainDraft, releaseDraft, clearDraft, discardDraft }
}
