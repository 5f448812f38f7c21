import type { IceServer } from "../../domain/calls/callRequests"
import type { CallTransport } from "../callTransport"

/** The part of RTCPeerConnection that browsers and the phone library have in common. */
export interface PeerConnection extends Pick<
	RTCPeerConnection,
	"connectionState" | "onconnectionstatechange" | "onicecandidate"
> {
	localDescription: { sdp: string } | null
	/** Creates the offer or the answer, whichever is due, and applies it. */
	setLocalDescription: () => Promise<void>
	setRemoteDescription: (description: { type: "offer" | "answer"; sdp: string }) => Promise<void>
	addIceCandidate: (candidate: RTCIceCandidateInit) => Promise<void>
}

/** A peer connection that sends the microphone and plays what it receives. */
export interface MediaSession {
	peerConnection: PeerConnection
	microphoneTracks: { enabled: boolean }[]
	/** Delivers the received audio as mono samples at TRACK_SAMPLE_RATE_HZ. Returns the stop function. */
	captureRemoteAudio: (onSamples: (samples: Int16Array) => void) => () => void
	close: () => void
}

export interface WebRtcPlatform extends Pick<
	CallTransport,
	"setSpeaker" | "acquireProximityLock" | "BackgroundService"
> {
	openMediaSession: (iceServers: IceServer[]) => Promise<MediaSession>
}
