import type { LocalFile } from "../domain/media/localFile"

export interface AudioRecording {
	/** Releases the microphone and writes the remaining audio. */
	stop: () => Promise<unknown>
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
	/** Writes the audio to the original `fileId` as it is captured. Needs the microphone permission. */
	startRecording: (fileId: string, onProgress: (durationSec: number) => void) => Promise<AudioRecording>
	/** A stopped or interrupted recording, in a format that every platform plays. Null if nothing was written. */
	readRecording: (fileId: string) => Promise<LocalFile | null>
	startPlayback: (uri: string, observer: PlaybackObserver) => Promise<AudioPlayback>
}
