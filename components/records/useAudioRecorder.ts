import { useEffect, useEffectEvent, useRef, useState } from "react"
import { AppState } from "react-native"
import { MAX_DURATION_SEC } from "../../domain/media/localFile"
import type { FormDraft } from "../../hooks/useFormDraft"
import { usePermissionRequest } from "../../hooks/usePermissionRequest"
import { useSession } from "../../hooks/useSession"
import { useAppStore } from "../../hooks/useStore"
import { showErrorToast } from "../../lib/toast"
import { recordOriginal, type OriginalRecording } from "../../services/media/recordOriginal"
import { selectIsInCall } from "../../store/callSlice"
import { deactivateAllPlayers } from "../media/usePlayerActivation"

export interface AudioRecorder {
	/** Null while nothing is being recorded. */
	durationSec: number | null
	startRecording: () => void
	stopRecording: () => void
}

/** A recording also stops, and is kept, at the duration limit, when a call starts and when the app leaves the screen. */
export function useAudioRecorder(
	draft: FormDraft,
	onStopped: (completion: Promise<void>) => void,
): AudioRecorder {
	const { context } = useSession()
	const store = useAppStore()
	const requestPermission = usePermissionRequest()
	const recordingRef = useRef<OriginalRecording | null>(null)
	const [durationSec, setDurationSec] = useState<number | null>(null)
	const isRecording = durationSec !== null

	function stopRecording(): void {
		const recording = recordingRef.current
		if (!recording) return
		recordingRef.current = null
		setDurationSec(null)
		recording.stop()
		onStopped(recording.completion)
	}

	function handleProgress(elapsedSec: number): void {
		if (!recordingRef.current) return
		if (elapsedSec >= MAX_DURATION_SEC.audio) stopRecording()
		else setDurationSec(elapsedSec)
	}

	async function startRecording(): Promise<void> {
		deactivateAllPlayers()
		if (!(await requestPermission("microphone")) || recordingRef.current) return
		if (selectIsInCall(store.getState())) return showErrorToast("You can record after the call.")
		draft.retainDraft()
		const recording = recordOriginal(context, { kind: "draft", name: draft.name }, handleProgress)
		recordingRef.current = recording
		setDurationSec(0)
		// stopRecording passes a failed start on to onStopped.
		await recording.completion.catch(stopRecording)
	}

	const handleInterruption = useEffectEvent(stopRecording)
	useEffect(() => {
		if (!isRecording) return
		const unsubscribe = store.subscribe(() => selectIsInCall(store.getState()) && handleInterruption())
		const appStateSubscription = AppState.addEventListener(
			"change",
			(state) => state === "background" && handleInterruption(),
		)
		return () => {
			unsubscribe()
			appStateSubscription.remove()
			handleInterruption()
		}
	}, [isRecording, store])

	return { durationSec, startRecording: () => void startRecording(), stopRecording }
}
