import type { ReactNode } from "react"
import { usePermissionRequest } from "../../hooks/usePermissionRequest"
import type { CallController } from "../../services/calls/callController"
import { Row } from "../ui"
import { CallControlButton } from "./CallControlButton"
import { useRingtone } from "./useRingtone"

interface IncomingCallControlsProps {
	callId: string
	controller: CallController
}

export function IncomingCallControls({ callId, controller }: IncomingCallControlsProps): ReactNode {
	const requestPermission = usePermissionRequest()
	useRingtone(callId)

	async function handleAccept(): Promise<void> {
		if (await requestPermission("microphone")) controller.answerCall()
		else controller.hangUp()
	}

	return (
		<Row justify="space-around">
			<CallControlButton icon="hang-up" label="Decline" color="danger" onPress={() => controller.hangUp()} />
			<CallControlButton icon="call" label="Accept" color="success" onPress={handleAccept} />
		</Row>
	)
}
