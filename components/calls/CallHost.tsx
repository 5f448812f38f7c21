import { useEffect, useState, type ReactNode } from "react"
import { Keyboard, Modal, Platform } from "react-native"
import { FullWindowOverlay } from "react-native-screens"
import { useSession } from "../../hooks/useSession"
import { useAppStore } from "../../hooks/useStore"
import { CallController } from "../../services/calls/callController"
import { closeCall, type CurrentCall } from "../../store/callSlice"
import { CallView } from "./CallView"
import { MinimizedCallBar } from "./MinimizedCallBar"

const AUTO_CLOSE_DELAY_MS = 2000

/** Owns one call's controller, and shows the call full screen or as a bar under the app. */
export function CallHost({ call }: { call: CurrentCall }): ReactNode {
	const { context, outbox } = useSession()
	const store = useAppStore()
	const [controller] = useState(() => new CallController(context, store, outbox, call))
	const { callId, phase } = call
	// A recording request or the end of the call restores the full screen.
	const stateKey = phase === "ended" ? phase : (call.recordingRequest?.id ?? "")
	const [minimizedStateKey, setMinimizedStateKey] = useState<string | null>(null)
	const isJoined = phase !== "ended" && !(phase === "ringing" && call.isIncoming)
	const canAutoClose = call.endReason === "hungUp" && !call.failure
	const canBeAtEar = isJoined && !call.isSpeakerOn
	const { acquireProximityLock, BackgroundService } = context.callTransport

	useEffect(() => {
		if (canBeAtEar) return acquireProximityLock?.()
	}, [acquireProximityLock, canBeAtEar])

	useEffect(() => {
		Keyboard.dismiss()
		return controller.start()
	}, [controller])

	useEffect(() => {
		if (!canAutoClose) return
		const timer = setTimeout(() => store.dispatch(closeCall(callId)), AUTO_CLOSE_DELAY_MS)
		return () => clearTimeout(timer)
	}, [store, callId, canAutoClose])

	function handleLeave(): void {
		if (phase === "ended") store.dispatch(closeCall(callId))
		else if (isJoined) setMinimizedStateKey(stateKey)
	}

	function renderCall(): ReactNode {
		if (minimizedStateKey === stateKey)
			return (
				<MinimizedCallBar
					call={call}
					onExpand={() => setMinimizedStateKey(null)}
					onHangUp={() => controller.hangUp()}
				/>
			)
		const view = <CallView call={call} controller={controller} canMinimize={isJoined} onLeave={handleLeave} />
		// iOS cannot present a Modal while a sheet or the photo viewer is open.
		if (Platform.OS === "ios") return <FullWindowOverlay>{view}</FullWindowOverlay>
		return (
			<Modal
				aria-label="Voice call"
				animationType="fade"
				statusBarTranslucent
				navigationBarTranslucent
				onRequestClose={handleLeave}
			>
				{view}
			</Modal>
		)
	}

	if (minimizedStateKey !== null && minimizedStateKey !== stateKey) setMinimizedStateKey(null)
	return (
		<>
			{isJoined && BackgroundService && <BackgroundService />}
			{renderCall()}
		</>
	)
}
