import type { ReactNode } from "react"
import { useDependencies } from "../../hooks/useDependencies"
import type { CallController } from "../../services/calls/callController"
import type { CurrentCall } from "../../store/callSlice"
import { Card, Column, Row } from "../ui"
import { CallControlButton } from "./CallControlButton"

interface CallControlsProps {
	call: CurrentCall
	controller: CallController
}

export function CallControls({ call, controller }: CallControlsProps): ReactNode {
	const { callTransport } = useDependencies()
	const { isMuted, isSpeakerOn } = call
	const isRecording = call.recordingRequest !== null
	return (
		<Column gap="xl">
			<Card>
				<Row justify="space-around" align="flex-start">
					<CallControlButton
						icon="mic-off"
						label="Mute"
						color="text"
						isOn={isMuted}
						onPress={() => controller.media.setMuted(!isMuted)}
					/>
					{callTransport.setSpeaker && (
						<CallControlButton
							icon="volume-high"
							label="Speaker"
							color="text"
							isOn={isSpeakerOn}
							onPress={() => controller.media.setSpeaker(!isSpeakerOn)}
						/>
					)}
					<CallControlButton
						icon={isRecording ? "stop" : "radio-button-on"}
						label="Record"
						color="danger"
						isOn={isRecording}
						isDisabled={call.phase !== "connected" && !isRecording}
						onPress={() => controller.recording.toggleRecording()}
					/>
				</Row>
			</Card>
			<Row justify="center">
				<CallControlButton
					icon="hang-up"
					label="End call"
					color="danger"
					onPress={() => controller.hangUp()}
				/>
			</Row>
		</Column>
	)
}
