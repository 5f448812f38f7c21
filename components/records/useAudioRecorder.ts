import { useEffect, useEffectEvent, useRef, useState } from "react"
import { AppState } from "react-native"
import type { AudioRecording } from "../../adapters/audio"
import { AppError } from "../../domain/failures"
import { MAX_DURATION_SEC, type PickedFile } from "../../domain/media/localFile"
import { useDependencies } from "../../hooks/useDependencies"
import { usePermissionRequest } from "../../hooks/usePermissionRequest"
import { useAppStore } from "../../hooks/useStore"
import { showErrorToast } from "../../lib/toast"
import { selectIsInCall } from "../../store/callSlice"
import { deactivateAllPlayers } from "../media/usePlayerActivation"

export interface AudioRecorder {
	/** Null while nothing is being recorded. */
	durationSec: number | null
	startRecording: () => void
	stopRecording: () => void
}

interface ActiveRecording {
	pendingStart: Promise<AudioRecording>
	durationSec: number
}

async function finishRecording({ pendingStart, durationSec }: ActiveRecording): Promise<PickedFile> {
	try {
		return { ...(await (await pendingStart).stop()), kind: "audio", durationSec }
	} catch (error) {
		throw new AppError("recording-failed", `audio recording failed: ${String(error)}`)
	}
}

/** A recording also stops, and is kept, at the duration limit, when a call starts and when the app leaves the screen. */
export function useAudioRecorder(onStopped: (file: Promise<PickedFile>) => void): AudioRecorder {
	const { audio } = useDependencies()
	const store = useAppStore()
	const requestPermission = usePermissionRequest()
	const recordingRef = useRef<ActiveRecording | null>(null)
	const [durationSec, setDurationSec] = useState<number | null>(null)
	const isRecording = durationSec !== null

	function stopRecording(): void {
		const recording = recordingRef.current
		if (!recording) return
		recordingRef.current = null
		setDurationSec(null)
		onStopped(finishRecording(recording))
	}

	function handleProgress(elapsedSec: number): void {
		if (!recordingRef.current) return
		recordingRef.current.durationSec = Math.min(elapsedSec, MAX_DURATION_SEC.audio)
		if (elapsedSec >= MAX_DURATION_SEC.audio) stopRecording()
		else setDurationSec(Math.floor(elapsedSec))
	}

	async function startRecording(): Promise<void> {
		deactivateAllPlayers()
		if (!(await requestPermission("microphone")) || recordingRef.current) return
		if (selectIsInCall(store.getState())) return showErrorToast("You can record after the call.")
		const pendingStart = audio.startRecording(handleProgress)
		recordingRef.current = { pendingStart, durationSec: 0 }
		setDurationSec(0)
		// stopRecording passes a failed start on to onStopped.
		await pendingStart.catch(stopRecording)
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
