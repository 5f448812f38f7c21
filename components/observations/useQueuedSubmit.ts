import { useRef, useState } from "react"
import type { FieldValues, UseFormReturn } from "react-hook-form"
import type { Failure } from "../../domain/failures"
import { toLoggedFailure } from "../../helpers/toLoggedFailure"

interface QueuedSubmit<Values> {
	submitForm: (enqueueValues: (values: Values) => Promise<void>) => void
	failure: Failure | null
}

/** Submits a form to the outbox, ignoring a second submission while the first is being saved. */
export function useQueuedSubmit<Values extends FieldValues>(
	form: UseFormReturn<Values>,
): QueuedSubmit<Values> {
	const isSubmittingRef = useRef(false)
	const [failure, setFailure] = useState<Failure | null>(null)

	async function submitForm(enqueueValues: (values: Values) => Promise<void>): Promise<void> {
		if (isSubmittingRef.current) return
		isSubmittingRef.current = true
		try {
			await form.handleSubmit(enqueueValues)()
			setFailure(null)
		} catch (error) {
			setFailure(toLoggedFailure(error))
		}
		isSubmittingRef.current = false
	}

	return { submitForm: (enqueueValues) => void submitForm(enqueueValues), failure }
}
