import { useEffect, useState } from "react"
import type { AudioPlayback } from "../../adapters/audio"
import { AppError } from "../../domain/failures"
import { logError } from "../../helpers/logError"
import { useSession } from "../../hooks/useSession"
import { showFailureToast } from "../../lib/toast"
import { getMediaUri } from "../../services/media/mediaFiles"
import { usePlayerActivation } from "./usePlayerActivation"

interface AudioPlaybackControls {
	isLoading: boolean
	isPlaying: boolean
	positionSec: number
	togglePlayback: () => void
	/** Null until the playback has started. */
	setPosition: ((positionSec: number) => void) | null
}

/** Downloads the file when it is first played. */
export function useAudioPlayback(fileId: string): AudioPlaybackControls {
	const { context } = useSession()
	const { isActive, activatePlayer, deactivatePlayer } = usePlayerActivation()
	const [playback, setPlayback] = useState<AudioPlayback | null>(null)
	const [isPaused, setIsPaused] = useState(false)
	const [positionSec, setPositionSec] = useState(0)

	useEffect(() => {
		if (!isActive) return
		let isCurrent = true

		async function startPlayback(): Promise<AudioPlayback | null> {
			const uri = await getMediaUri(context, fileId)
			// A call may have started during the download.
			if (!isCurrent) return null
			const observer = { onProgress: setPositionSec, onEnd: deactivatePlayer }
			const started = await context.audio.startPlayback(uri, observer).catch((error: unknown) => {
				throw new AppError("playback-failed", `playback of file ${fileId} failed: ${String(error)}`)
			})
			if (isCurrent) setPlayback(started)
			return started
		}

		const pendingPlayback = startPlayback().catch((error: unknown) => {
			if (isCurrent) {
				showFailureToast(error)
				deactivatePlayer()
			}
			return null
		})
		return () => {
			isCurrent = false
			setPlayback(null)
			setIsPaused(false)
			setPositionSec(0)
			pendingPlayback.then((started) => started?.stop()).catch(logError)
		}
	}, [isActive, context, fileId, deactivatePlayer])

	function togglePlayback(): void {
		if (!playback) return isActive ? deactivatePlayer() : activatePlayer()
		setIsPaused(!isPaused)
		const request = isPaused ? playback.resume() : playback.pause()
		request.catch(showFailureToast)
	}

	function setPosition(nextPositionSec: number): void {
		setPositionSec(nextPositionSec)
		playback?.seekTo(nextPositionSec).catch(showFailureToast)
	}

	return {
		isLoading: isActive && !playback,
		isPlaying: playback !== null && !isPaused,
		positionSec,
		togglePlayback,
		setPosition: playback && setPosition,
	}
}
