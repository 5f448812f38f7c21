import { without } from "es-toolkit/array/without"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { useRef, useState } from "react"
import { AppError, getFailureMessage, isTransientFailure, type Failure } from "../domain/failures"
import { applyRequestTimeout } from "../helpers/timeout"
import { toLoggedFailure } from "../helpers/toLoggedFailure"
import { showErrorToast } from "../lib/toast"
import { reconnectFirestore } from "../services/connectivity"
import type { Operation } from "../services/context"
import { selectIsOnline } from "../store/connectivitySlice"
import { useSession } from "./useSession"
import { useAppStore } from "./useStore"

interface OperationOptions<Input, Output> {
	onSuccess?: (output: Output, input: Input) => void
	onFailure?: (failure: Failure) => void
	/** Set when the screen shows `failure` itself, as a form does. Otherwise a toast shows it, with a retry. */
	isFailureInline?: boolean
	/** Set when one hook serves many rows: only an input equal to a pending one is then ignored. */
	isConcurrent?: boolean
}

export interface OperationState<Input> {
	run: (input: Input) => void
	isPending: boolean
	failure: Failure | null
}

/** Runs an online-only request: rejected offline, limited by the request timeout, and ignored while pending. */
export function useOperation<Input, Output>(
	operation: Operation<Input, Output>,
	{
		onSuccess,
		onFailure,
		isFailureInline = false,
		isConcurrent = false,
	}: OperationOptions<Input, Output> = {},
): OperationState<Input> {
	const { context } = useSession()
	const store = useAppStore()
	// State updates are asynchronous, so only a ref stops the second tap of a double tap.
	const pendingInputsRef = useRef<Input[]>([])
	const [isPending, setIsPending] = useState(false)
	const [failure, setFailure] = useState<Failure | null>(null)

	function handleError(error: unknown, input: Input): void {
		const nextFailure = toLoggedFailure(error)
		if (nextFailure.reason === "timeout") store.dispatch(reconnectFirestore())
		setFailure(nextFailure)
		onFailure?.(nextFailure)
		if (isFailureInline) return
		const retryAction = { label: "Retry", onPress: () => void runOperation(input) }
		showErrorToast(getFailureMessage(nextFailure), isTransientFailure(nextFailure) ? retryAction : undefined)
	}

	async function runOperation(input: Input): Promise<void> {
		if (pendingInputsRef.current.some((pendingInput) => !isConcurrent || isEqual(pendingInput, input))) return
		pendingInputsRef.current.push(input)
		setIsPending(true)
		setFailure(null)
		try {
			if (!selectIsOnline(store.getState())) throw new AppError("offline", "the device is offline")
			const output = await applyRequestTimeout(operation(context, input))
			onSuccess?.(output, input)
		} catch (error) {
			handleError(error, input)
		} finally {
			pendingInputsRef.current = without(pendingInputsRef.current, input)
			setIsPending(pendingInputsRef.current.length > 0)
		}
	}

	return { run: (input) => void runOperation(input), isPending, failure }
}
