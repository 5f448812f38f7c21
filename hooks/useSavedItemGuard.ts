import { useEffect, useEffectEvent } from "react"
import type { FieldValues, UseFormReturn } from "react-hook-form"
import type { Subscription } from "../services/subscriptions/subscription"
import { useSubscription } from "./useSubscription"

interface SavedItemGuardOptions<Values, Parameters, Item> {
	subscription: Subscription<Parameters, Item | null>
	/** Holds the ID from the restored draft of a new item. Null for any other form. */
	parameters: Parameters | null
	/** Resets the form to its default values, which hold an unused ID. */
	discardChanges: () => void
	/** The values to keep, without files, which name `savedItem`. Null if `savedItem` has the same content. */
	getUnsavedValues: (values: Values, savedItem: Item) => Partial<Values> | null
}

/**
 * A save that timed out can be committed after the user has left. The restored draft of a new item then holds
 * the ID of an existing one, which the next save would overwrite. This moves the form to an unused ID.
 */
export function useSavedItemGuard<Values extends FieldValues, Output, Parameters, Item>(
	form: UseFormReturn<Values, unknown, Output>,
	{
		subscription,
		parameters,
		discardChanges,
		getUnsavedValues,
	}: SavedItemGuardOptions<NoInfer<Values>, Parameters, Item>,
): void {
	const savedItem = useSubscription(subscription, form.formState.isSubmitted ? null : parameters).data

	const resetForm = useEffectEvent((item: Item) => {
		const unsavedValues = getUnsavedValues(form.getValues(), item)
		discardChanges()
		if (unsavedValues) form.reset({ ...form.getValues(), ...unsavedValues }, { keepDefaultValues: true })
	})

	useEffect(() => {
		if (savedItem) resetForm(savedItem)
	}, [savedItem])
}
