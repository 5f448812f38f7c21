import { useEffect, useRef, useState } from "react"
import type { FieldValues, UseFormReturn } from "react-hook-form"
import type { z } from "zod"
import { getUserKey, readStoredValue, writeStoredValue } from "../adapters/storedValues"
import { logError } from "../helpers/logError"
import { showFailureToast } from "../lib/toast"
import { useSession } from "./useSession"

interface FormDraft {
	/** Whether the form was filled from a saved draft. */
	isRestored: boolean
	/** Deletes the draft. The form's current values become the baseline for later edits. */
	clearDraft: () => void
	/** Deletes the draft and returns the form to its default values. */
	discardDraft: () => void
}

/**
 * Saves a form's values on the device as they change and restores them when the form opens again.
 * `draftSchema` checks types only, because a draft may be incomplete or over a limit.
 */
export function useFormDraft<Values extends FieldValues, Output>(
	form: UseFormReturn<Values, unknown, Output>,
	name: string,
	draftSchema: z.ZodType<Values>,
): FormDraft {
	const {
		userId,
		context: { storage },
	} = useSession()
	const key = getUserKey(userId, `drafts/${name}`)
	const baselineRef = useRef(JSON.stringify(form.getValues()))
	const [isRestored, setIsRestored] = useState(false)

	useEffect(() => {
		let canRestore = true
		const unsubscribe = form.subscribe({
			formState: { values: true },
			callback({ values }) {
				if (JSON.stringify(values) !== baselineRef.current) {
					canRestore = false
					writeStoredValue(storage, key, values).catch(showFailureToast)
				} else if (!canRestore) {
					storage.removeItem(key).catch(logError)
				}
			},
		})
		readStoredValue(storage, key, draftSchema).then((draft) => {
			if (draft && canRestore) {
				form.reset(draft, { keepDefaultValues: true })
				setIsRestored(true)
			}
			canRestore = false
		}, logError)
		return () => {
			canRestore = false
			unsubscribe()
		}
	}, [form, storage, key, draftSchema])

	function clearDraft(): void {
		baselineRef.current = JSON.stringify(form.getValues())
		setIsRestored(false)
		storage.removeItem(key).catch(logError)
	}

	function discardDraft(): void {
		form.reset()
		clearDraft()
	}

	return { isRestored, clearDraft, discardDraft }
}
