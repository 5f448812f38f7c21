import type { IceServer } from "../../domain/calls/callRequests"
import { logError } from "../../helpers/logError"
import type { CallTransport } from "../callTransport"
import type { Backend } from "../dependencies"
import { WebRtcCallTransport } from "../webrtc/webRtcCallTransport"
import type { MediaSession } from "../webrtc/webRtcPlatform"
import { captureStreamAudio } from "./captureStreamAudio"
import { browserDeviceFiles } from "./deviceFiles"

/** Makes the browser ask before it closes the tab, which would end the call and lose its recording. */
function handleBeforeUnload(event: BeforeUnloadEvent): void {
	event.preventDefault()
}

async function openMediaSession(iceServers: IceServer[]): Promise<MediaSession> {
	const peerConnection = new RTCPeerConnection({ iceServers })
	const microphone = await navigator.mediaDevices.getUserMedia({ audio: true })
	const microphoneTracks = microphone.getAudioTracks()
	for (const track of microphoneTracks) peerConnection.addTrack(track, microphone)

	const remoteStream = new MediaStream()
	const player = new Audio()
	peerConnection.ontrack = ({ track }) => {
		remoteStream.addTrack(track)
		player.srcObject = remoteStream
		player.play().catch(logError)
	}
	addEventListener("beforeunload", handleBeforeUnload)

	return {
		peerConnection,
		microphoneTracks,
		captureRemoteAudio: (onSamples) => captureStreamAudio(remoteStream, onSamples),
		close() {
			removeEventListener("beforeunload", handleBeforeUnload)
			peerConnection.close()
			for (const track of microphoneTracks) track.stop()
			player.srcObject = null
		},
	}
}

export function createBrowserCallTransport({ firestore }: Backend): CallTransport {
	return new WebRtcCallTransport(firestore, browserDeviceFiles, {
		openMediaSession,
		setSpeaker: null,
		acquireProximityLock: null,
		BackgroundService: null,
	})
}
