import { useEffect, type ReactNode } from "react"
import { AccessibilityInfo, Vibration } from "react-native"
import { isRecordingStarted, type RecordingRequest } from "../../domain/calls/callLog"
import { useIsAppActive } from "../../hooks/useIsScreenActive"
import { useSession } from "../../hooks/useSession"
import type { CallRecording } from "../../services/calls/callRecording"
import type { CurrentCall } from "../../store/callSlice"
import { Banner } from "../ui"

interface RecordingIndicatorProps {
	call: CurrentCall
	request: RecordingRequest
	recording: CallRecording
}

/** The recording starts only after this component has been shown in the foreground on both sides. */
export function RecordingIndicator({
	call: { peer, phase },
	request,
	recording,
}: RecordingIndicatorProps): ReactNode {
	const { userId } = useSession()
	const isAppActive = useIsAppActive()
	const canAcknowledge = isAppActive && phase === "connected" && !request.acknowledgedIds.includes(userId)

	// A user who holds the phone to their ear does not see the screen.
	useEffect(() => {
		Vibration.vibrate()
		AccessibilityInfo.announceForAccessibility("Recording is starting")
	}, [request.id])

	useEffect(() => {
		if (canAcknowledge) recording.acknowledgeRequest(request.id)
	}, [recording, request.id, canAcknowledge])

	if (!isRecordingStarted(request))
		return (
			<Banner
				icon="radio-button-on"
				title="Recording is starting"
				message={`It starts once ${peer.name}'s screen shows this too.`}
			/>
		)
	return (
		<Banner
			tone="danger"
			icon="radio-button-on"
			title="This call is being recorded"
			message={`${request.requesterId === userId ? "You" : peer.name} started it. Only the two of you can play it.`}
		/>
	)
}
