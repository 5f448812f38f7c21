import { useEffect, useRef, useState } from "react"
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
	/** Saves `values` without changing the form, and then every change, whatever `hasContent` returns. */
	saveDraft: (values: FieldValues) => void
	/** Deletes the draft. The form's current values become the baseline for later edits. */
	clearDraft: () => void
	/** Deletes the draft and returns the form to its default values. */
	discardDraft: () => void
}

/**
 * Saves a form's values on the device as they change and restores them when the form opens again.
 * `draftSchema` checks types only, because a draft may be incomplete or over a limit.
 * A draft for which `hasContent` is false is restored only while a file that was picked for it is pending.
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
	const isAlwaysSavedRef = useRef(false)
	const [isLoaded, setIsLoaded] = useState(false)
	const [isRestored, setIsRestored] = useState(false)

	useEffect(() => {
		let canRestore = true
		const unsubscribe = form.subscribe({
			formState: { values: true },
			callback({ values }) {
				const isChanged = JSON.stringify(values) !== baselineRef.current
				if (isChanged) canRestore = false
				if (isAlwaysSavedRef.current || (isChanged && (hasContent?.(values) ?? true))) {
					writeStoredValue(storage, key, values).catch(showFailureToast)
				} else if (!canRestore) {
					storage.removeItem(key).catch(logError)
				}
			},
		})
		async function readDraft(): Promise<Values | undefined> {
			const draft = await readStoredValue(storage, key, draftSchema)
			if (!draft || !hasContent) return draft
			isAlwaysSavedRef.current = (await readOriginals(context, { kind: "draft", name })).length > 0
			return isAlwaysSavedRef.current || hasContent(draft) ? draft : undefined
		}
		readDraft().then((draft) => {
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
	}, [form, context, storage, name, key, draftSchema, hasContent])

	function saveDraft(values: FieldValues): void {
		isAlwaysSavedRef.current = true
		writeStoredValue(storage, key, values).catch(logError)
	}

	function clearDraft(): void {
		baselineRef.current = JSON.stringify(form.getValues())
		isAlwaysSavedRef.current = false
		setIsRestored(false)
		storage.removeItem(key).catch(logError)
		deleteOriginals(context, { kind: "draft", name }).catch(logError)
	}

	function discardDraft(): void {
		form.reset()
		clearDraft()
	}

	return { name, isLoaded, isRestored, saveDraft, clearDraft, discardDraft }
}
