import {
	AudioOutputManager,
	mediaDevices,
	RTCPeerConnection,
	startAudioExtraction,
	type AudioExtractionOptions,
} from "@fishjam-cloud/react-native-webrtc"
import { invariant } from "es-toolkit/util/invariant"
import { Platform } from "react-native"
import type { IceServer } from "../../domain/calls/callRequests"
import { TRACK_SAMPLE_RATE_HZ } from "../../domain/calls/recordingTrack"
import type { MediaSession, WebRtcPlatform } from "../webrtc/webRtcPlatform"
import { AndroidCallService } from "./AndroidCallService"
import { acquireProximityLock } from "./proximityLock"

const EXTRACTION_OPTIONS: AudioExtractionOptions = {
	sampleRate: TRACK_SAMPLE_RATE_HZ,
	channels: 1,
	format: "s16",
	resampleQuality: "high",
	batchDurationMs: 250,
}

/** Where a call plays while the speaker is off, in order of preference. */
const PRIVATE_OUTPUT_TYPES = ["hearingAid", "bluetooth", "wiredHeadset", "usb", "earpiece"]

async function openMediaSession(iceServers: IceServer[]): Promise<MediaSession> {
	const peerConnection = new RTCPeerConnection({ iceServers })
	const microphone = await mediaDevices.getUserMedia({ audio: true }).catch((error: unknown) => {
		peerConnection.close()
		throw error
	})
	const microphoneTracks = microphone.getAudioTracks()
	for (const track of microphoneTracks) peerConnection.addTrack(track, microphone)

	return {
		peerConnection,
		microphoneTracks,
		// Extracting the local track would open a second audio input on iOS.
		captureRemoteAudio(onSamples) {
			const remoteTrack = peerConnection.getReceivers()[0]?.track
			invariant(remoteTrack, "the peer connection has no remote track")
			return startAudioExtraction(remoteTrack, EXTRACTION_OPTIONS, ({ data }) =>
				onSamples(new Int16Array(data)),
			)
		},
		close() {
			peerConnection.close()
			// In this library, track.stop() only disables the track.
			microphone.release()
		},
	}
}

async function setSpeaker(isOn: boolean): Promise<void> {
	if (Platform.OS === "ios") return AudioOutputManager.ios.overrideAudioOutput(isOn ? "speaker" : "none")
	const outputs = await AudioOutputManager.getAvailableAudioOutputs()
	const types = isOn ? ["speaker"] : PRIVATE_OUTPUT_TYPES
	const [output] = types.flatMap((type) => outputs.filter((candidate) => candidate.type === type))
	if (output) await AudioOutputManager.android.selectAudioOutput(output.id)
}

export const phoneWebRtcPlatform: WebRtcPlatform = {
	openMediaSession,
	setSpeaker,
	acquireProximityLock,
	BackgroundService: Platform.OS === "android" ? AndroidCallService : null,
}
