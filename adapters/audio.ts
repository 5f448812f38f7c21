import type { LocalFile } from "../domain/media/localFile"

export interface AudioRecording {
	/** Releases the microphone and resolves with a temporary file. */
	stop: () => Promise<LocalFile>
}

export interface AudioPlayback {
	pause: () => Promise<unknown>
	resume: () => Promise<unknown>
	seekTo: (positionSec: number) => Promise<unknown>
	/** Releases the player. It must also be called after the playback has ended. */
	stop: () => Promise<unknown>
}

export interface PlaybackObserver {
	onProgress: (positionSec: number) => void
	onEnd: () => void
}

/** The microphone and speaker outside calls. Starting either during a call takes over the call's audio session. */
export interface DeviceAudio {
	/** Needs the microphone permission. */
	startRecording: (onProgress: (durationSec: number) => void) => Promise<AudioRecording>
	startPlayback: (uri: string, observer: PlaybackObserver) => Promise<AudioPlayback>
}
