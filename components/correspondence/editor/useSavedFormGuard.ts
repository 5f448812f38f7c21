import { useEffect, useEffectEvent } from "react"
import type { UseFormReturn } from "react-hook-form"
import type { Correspondence } from "../../../domain/correspondence/correspondence"
import { hasSameContent } from "../../../domain/correspondence/correspondenceInput"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useSubscription } from "../../../hooks/useSubscription"
import { formSubscription } from "../../../services/correspondence/correspondenceSubscriptions"
import type { EditorValues } from "./editorValues"

/**
 * A save that timed out can be committed after the teacher has left. The restored values then hold the ID of
 * an existing form. This discards them, and keeps those that differ from that form under the editor's new ID.
 */
export function useSavedFormGuard(
	form: UseFormReturn<EditorValues>,
	isRestoredNewForm: boolean,
	discardChanges: () => void,
): void {
	const { classId } = useCurrentClass()
	const isGuarded = !form.formState.isSubmitted && isRestoredNewForm
	const scope = isGuarded ? { classId, correspondenceId: form.getValues("correspondenceId") } : null
	const savedForm = useSubscription(formSubscription, scope).data

	const resetForm = useEffectEvent((saved: Correspondence) => {
		const values = form.getValues()
		discardChanges()
		if (hasSameContent(values, saved)) return
		// The uploaded files name the existing form.
		const newValues = { ...values, correspondenceId: form.getValues("correspondenceId"), attachments: [] }
		form.reset(newValues, { keepDefaultValues: true })
	})

	useEffect(() => {
		if (savedForm) resetForm(savedForm)
	}, [savedForm])
}
