import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import type { NewRecord, RecordKind } from "../../domain/records/classRecord"
import { CaptureControls } from "../observations/CaptureControls"
import type { Capture } from "../observations/useCapture"
import { Field } from "../ui"
import { RecordingPanel } from "./RecordingPanel"
import type { AudioRecorder } from "./useAudioRecorder"

const LIMIT_HINTS = {
	photo: "Up to 20 MB",
	video: "Up to 5 minutes and 300 MB",
	audio: "Up to 60 minutes. Keep Bellpost open while you record.",
}

interface RecordMediaFieldProps {
	kind: Exclude<RecordKind, "note">
	capture: Capture
	recorder: AudioRecorder
}

/** The `attachment` field of the enclosing record form. */
export function RecordMediaField({ kind, capture, recorder }: RecordMediaFieldProps): ReactNode {
	const { field, fieldState } = useController<NewRecord, "attachment">({ name: "attachment" })
	return (
		<Field
			hint={field.value ? undefined : LIMIT_HINTS[kind]}
			error={capture.errorMessage ?? fieldState.error?.message}
			focusRef={field.ref}
		>
			{recorder.durationSec === null ? (
				<CaptureControls
					noun={kind === "audio" ? "recording" : kind}
					attachment={field.value}
					isStaging={capture.isStaging}
					sources={
						kind === "audio"
							? [{ label: "Start recording", icon: "mic", onPress: recorder.startRecording }]
							: capture.getPickerSources(kind)
					}
					onRemove={() => field.onChange(null)}
				/>
			) : (
				<RecordingPanel durationSec={recorder.durationSec} onStop={recorder.stopRecording} />
			)}
		</Field>
	)
}
