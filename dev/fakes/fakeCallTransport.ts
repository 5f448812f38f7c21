import type { CallConnection, CallTransport, ConnectionState } from "../../adapters/callTransport"
import type { DeviceFiles } from "../../adapters/deviceFiles"
import { TrackRecorder } from "../../adapters/universal/trackRecorder"
import type { Attachment } from "../../domain/media/attachment"
import { createTone } from "./tone"

/** Connects at once and carries no audio. Each recording starts with a second of a tone as the other's voice. */
export class FakeCallTransport implements CallTransport {
	readonly BackgroundService = null
	connection: CallConnection | null = null
	isMuted = false
	isSpeakerOn = false
	hasProximityLock = false
	private readonly recorder: TrackRecorder
	private handleSamples: ((samples: Int16Array) => void) | null = null

	constructor(
		deviceFiles: DeviceFiles,
		private readonly scriptedVoice = createTone(440, 1),
	) {
		this.recorder = new TrackRecorder(deviceFiles)
	}

	get isRecording(): boolean {
		return this.handleSamples !== null
	}

	async start(connection: CallConnection): Promise<void> {
		this.connection = connection
		this.reportState("connected")
	}

	answer(connection: CallConnection): Promise<void> {
		return this.start(connection)
	}

	mute(isMuted: boolean): void {
		this.isMuted = isMuted
	}

	setSpeaker = async (isOn: boolean): Promise<void> => {
		this.isSpeakerOn = isOn
	}

	acquireProximityLock = (): (() => void) => {
		this.hasProximityLock = true
		return () => {
			this.hasProximityLock = false
		}
	}

	async setRecording(isRecording: boolean): Promise<Attachment | null> {
		if (!isRecording) return this.recorder.finishTrack()
		if (!this.connection) return null
		const track = this.recorder.startTrack((handleSamples) => {
			this.handleSamples = handleSamples
			return () => (this.handleSamples = null)
		}, this.connection.onRecordingFull)
		this.receiveSamples(this.scriptedVoice)
		return track
	}

	end(): void {
		this.recorder.discardTrack()
		this.connection = null
		this.isMuted = false
	}

	reportState(state: ConnectionState): void {
		this.connection?.onStateChange(state)
	}

	receiveSamples(samples: Int16Array): void {
		this.handleSamples?.(samples)
	}
}
