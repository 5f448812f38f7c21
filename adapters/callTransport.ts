import type { ComponentType } from "react"
import type { CallScope } from "../domain/calls/callLog"
import type { IceServer } from "../domain/calls/callRequests"
import type { Attachment } from "../domain/media/attachment"

export type ConnectionState = "connected" | "reconnecting" | "failed"

export interface CallConnection extends CallScope {
	userId: string
	peerId: string
	iceServers: IceServer[]
	onStateChange: (state: ConnectionState) => void
	/** The recording takes no more audio: it reached its length limit, or the device is out of space. */
	onRecordingFull: () => void
}

/** Carries the audio of one call at a time. Ringing and the call's status belong to the server. */
export interface CallTransport {
	/** Opens the microphone and connects as the caller, once the call has been answered. */
	start: (connection: CallConnection) => Promise<void>
	/** Opens the microphone and connects as the callee. */
	answer: (connection: CallConnection) => Promise<void>
	/** May be called before `start` or `answer`, and lasts until `end`. */
	mute: (isMuted: boolean) => void
	/**
	 * Records the other participant's voice. Turning it on resolves with the empty track. Turning it off
	 * stops the capture at once and resolves with the staged track. Null means that nothing is recorded.
	 */
	setRecording: (isRecording: boolean) => Promise<Attachment | null>
	/** Releases the microphone. Turn a recording off first to keep it. */
	end: () => void
	/** Null where the device has no earpiece, as on a PC. */
	setSpeaker: ((isOn: boolean) => Promise<void>) | null
	/** Turns the screen off whenever the phone is at the ear. Returns the release function. Null on a PC. */
	acquireProximityLock: (() => () => void) | null
	/** Keeps the call running in the background while it is mounted. Null where nothing is needed. */
	BackgroundService: ComponentType | null
}
