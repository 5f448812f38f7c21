import { noop } from "es-toolkit/function/noop"
import type { Firestore } from "firebase/firestore"
import { AppError } from "../../domain/failures"
import type { Attachment } from "../../domain/media/attachment"
import type { CallConnection, CallTransport, ConnectionState } from "../callTransport"
import type { DeviceFiles } from "../deviceFiles"
import { TrackRecorder } from "../universal/trackRecorder"
import { startSignaling } from "./signaling"
import type { MediaSession, WebRtcPlatform } from "./webRtcPlatform"

const REPORTED_STATES: Partial<Record<RTCPeerConnectionState, ConnectionState>> = {
	connected: "connected",
	disconnected: "reconnecting",
	failed: "failed",
}

/** Peer-to-peer audio, signaled through Firestore. */
export class WebRtcCallTransport implements CallTransport {
	readonly setSpeaker: CallTransport["setSpeaker"]
	readonly acquireProximityLock: CallTransport["acquireProximityLock"]
	readonly BackgroundService: CallTransport["BackgroundService"]
	private readonly recorder: TrackRecorder
	private connection: CallConnection | null = null
	private media: MediaSession | null = null
	private stopSignaling = noop
	private isMuted = false

	constructor(
		private readonly firestore: Firestore,
		deviceFiles: DeviceFiles,
		private readonly platform: WebRtcPlatform,
	) {
		this.setSpeaker = platform.setSpeaker
		this.acquireProximityLock = platform.acquireProximityLock
		this.BackgroundService = platform.BackgroundService
		this.recorder = new TrackRecorder(deviceFiles)
	}

	start(connection: CallConnection): Promise<void> {
		return this.openConnection(connection, true)
	}

	answer(connection: CallConnection): Promise<void> {
		return this.openConnection(connection, false)
	}

	/** A disabled track sends silence, so the other side neither hears nor records what is said. */
	mute(isMuted: boolean): void {
		this.isMuted = isMuted
		for (const track of this.media?.microphoneTracks ?? []) track.enabled = !isMuted
	}

	async setRecording(isRecording: boolean): Promise<Attachment | null> {
		if (!isRecording) return this.recorder.finishTrack()
		if (!this.media || !this.connection) return null
		return this.recorder.startTrack(this.media.captureRemoteAudio, this.connection.onRecordingFull)
	}

	end(): void {
		this.connection = null
		this.recorder.discardTrack()
		this.stopSignaling()
		this.media?.close()
		this.media = null
		this.isMuted = false
	}

	private async openConnection(connection: CallConnection, isCaller: boolean): Promise<void> {
		this.connection = connection
		const media = await this.platform.openMediaSession(connection.iceServers).catch((error: unknown) => {
			throw new AppError(
				"microphone-unavailable",
				`media session of call ${connection.callId} failed: ${String(error)}`,
			)
		})
		// The call ended while the microphone was opening.
		if (this.connection !== connection) return media.close()

		this.media = media
		this.mute(this.isMuted)
		const { peerConnection } = media
		peerConnection.onconnectionstatechange = () => {
			const state = REPORTED_STATES[peerConnection.connectionState]
			if (state && this.connection === connection) connection.onStateChange(state)
		}
		this.stopSignaling = startSignaling({ firestore: this.firestore, peerConnection, connection, isCaller })
	}
}
