import { useState } from "react"
import { createId } from "../lib/createId"
import type { Operation } from "../services/context"
import { useOperation } from "./useOperation"

interface Reminder {
	sendReminder: () => void
	isPending: boolean
}

/** Runs `operation` on `scope`. Only a success renews `reminderId`, so a retry notifies no parent twice. */
export function useReminder<Scope, Output>(
	operation: Operation<NoInfer<Scope> & { reminderId: string }, Output>,
	scope: Scope,
	onSuccess: (output: Output) => void,
): Reminder {
	const [reminderId, setReminderId] = useState(createId)
	const { run, isPending } = useOperation(operation, {
		onSuccess(output) {
			setReminderId(createId())
			onSuccess(output)
		},
	})
	return { sendReminder: () => run({ ...scope, reminderId }), isPending }
}
