/** Stands in for @fishjam-cloud/react-native-webrtc. It lists what was opened in `nativeState`. */
export const nativeState = { peerConnections: [], microphones: [] }

/** Connects once it has both descriptions and a remote candidate, and rejects steps that are out of order. */
export class RTCPeerConnection {
	connectionState = "new"
	localDescription = null
	remoteDescription = null
	remoteCandidates = []
	remoteTrack = { onData: null }

	constructor(configuration) {
		this.configuration = configuration
		nativeState.peerConnections.push(this)
	}

	addTrack(track) {
		this.localTrack = track
	}

	getReceivers() {
		return this.remoteDescription ? [{ track: this.remoteTrack }] : []
	}

	async setLocalDescription() {
		const type = this.remoteDescription ? "answer" : "offer"
		this.localDescription = { type, sdp: `sdp of the ${type}` }
		setTimeout(() => {
			for (const name of ["first", "second"])
				this.onicecandidate({
					candidate: { candidate: `${name} of the ${type}`, sdpMid: "0", sdpMLineIndex: 0 },
				})
			this.onicecandidate({ candidate: null })
		})
	}

	async setRemoteDescription(description) {
		const expectedType = this.localDescription ? "answer" : "offer"
		if (this.remoteDescription || description.type !== expectedType)
			throw new Error(`unexpected remote ${description.type}`)
		this.remoteDescription = description
	}

	async addIceCandidate({ candidate }) {
		if (!this.remoteDescription) throw new Error("remoteDescription is null")
		this.remoteCandidates.push(candidate)
		if (this.connectionState === "new") this.setConnectionState("connected")
	}

	setConnectionState(state) {
		this.connectionState = state
		this.onconnectionstatechange?.()
	}

	close() {
		this.setConnectionState("closed")
	}
}

export const mediaDevices = {
	async getUserMedia() {
		const track = { enabled: true }
		const microphone = {
			isReleased: false,
			getAudioTracks: () => [track],
			release: () => (microphone.isReleased = true),
		}
		nativeState.microphones.push(microphone)
		return microphone
	},
}

export function startAudioExtraction(track, _options, onData) {
	track.onData = onData
	return () => (track.onData = null)
}

export const AudioOutputManager = {
	getAvailableAudioOutputs: async () =>
		["earpiece", "speaker", "wiredHeadset"].map((type) => ({ type, id: `${type}-id` })),
	android: { selectAudioOutput: jest.fn(async () => {}) },
}
