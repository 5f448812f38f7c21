import { renderHook } from "@testing-library/react-native"
import { noop } from "es-toolkit"
import { Provider } from "react-redux"
import { useOperation } from "../../../hooks/useOperation"
import { SessionContext } from "../../../hooks/useSession"
import { submitResponse } from "../../../services/correspondence/correspondenceOperations"
import { selectOutboxItems } from "../../../store/outboxSlice"
import { startServices } from "../../support/device/testDevice"

/**
 * Runs the outbox and the hook behind a form's Submit button. `onFailure` receives an operation's ID and
 * each failure that a screen would show for it; `onAcknowledged` receives the ID of a finished operation.
 */
export function startAppProcess(device, { onFailure, onAcknowledged }) {
	const { store, outbox, stopServices } = startServices(device)
	const failuresById = new Map()
	const unsubscribe = store.subscribe(() => {
		for (const { id, status, failure } of selectOutboxItems(store.getState())) {
			if (status === "sent") onAcknowledged(id)
			if (failure && failure !== failuresById.get(id)) onFailure(id, failure)
			failuresById.set(id, failure)
		}
	})

	let isStopped = false
	let activeRevisionId = null
	function settleSubmission(failure) {
		if (failure) onFailure(activeRevisionId, failure)
		else onAcknowledged(activeRevisionId)
		activeRevisionId = null
	}
	const options = { isFailureInline: true, onSuccess: () => settleSubmission(), onFailure: settleSubmission }
	const wrapper = ({ children }) => (
		<Provider store={store}>
			<SessionContext value={{ context: device }}>{children}</SessionContext>
		</Provider>
	)
	// A restart cancels the SDK's pending requests, which a stopped process would never observe.
	const submitWhileRunning = (context, request) =>
		submitResponse(context, request).finally(() => isStopped && new Promise(noop))
	const { result, unmount } = renderHook(() => useOperation(submitWhileRunning, options), { wrapper })

	return {
		outbox,
		/** Does nothing while a submission is pending. */
		pressSubmit(request) {
			if (activeRevisionId) return
			activeRevisionId = request.revisionId
			result.current.run(request)
		},
		stopProcess() {
			isStopped = true
			unsubscribe()
			stopServices()
			unmount()
			jest.clearAllTimers()
		},
	}
}
