import type { ConnectionState } from "../../adapters/callTransport"
import { getCallScope, type CallLog } from "../../domain/calls/callLog"
import type { IceServer } from "../../domain/calls/callRequests"
import { logError } from "../../helpers/logError"
import type { CallProgress } from "../../store/callSlice"
import type { ServiceContext } from "../context"

/** How long the audio may take to connect or to reconnect. */
const CONNECT_TIMEOUT_MS = 20_000

interface MediaObserver {
	onProgress: (changes: Partial<CallProgress>) => void
	onDrop: () => void
	onRecordingFull: () => void
}

/** The audio of one call: its connection, mute and speaker. */
export class CallMedia {
	private timer: ReturnType<typeof setTimeout> | undefined
	private connectedAtMs: number | null = null
	private isStarted = false
	private isSpeakerOn = false

	constructor(
		private readonly context: ServiceContext,
		private readonly observer: MediaObserver,
	) {}

	/** Does nothing after the first call. */
	async connect(call: CallLog, iceServers: IceServer[]): Promise<void> {
		if (this.isStarted) return
		this.isStarted = true
		this.observer.onProgress({ phase: "connecting" })
		this.timer = setTimeout(this.observer.onDrop, CONNECT_TIMEOUT_MS)
		const { callTransport, userId } = this.context
		const isCaller = call.callerId === userId
		const connection = {
			...getCallScope(call),
			userId,
			peerId: isCaller ? call.calleeId : call.callerId,
			iceServers,
			onStateChange: (state: ConnectionState) => this.handleStateChange(state),
			onRecordingFull: this.observer.onRecordingFull,
		}
		await (isCaller ? callTransport.start(connection) : callTransport.answer(connection))
	}

	setMuted(isMuted: boolean): void {
		this.context.callTransport.mute(isMuted)
		this.observer.onProgress({ isMuted })
	}

	setSpeaker(isSpeakerOn: boolean): void {
		this.isSpeakerOn = isSpeakerOn
		this.observer.onProgress({ isSpeakerOn })
		// A phone accepts an audio route only while the call's audio is running.
		if (this.connectedAtMs !== null) this.context.callTransport.setSpeaker?.(isSpeakerOn).catch(logError)
	}

	close(): void {
		clearTimeout(this.timer)
		this.context.callTransport.end()
	}

	private handleStateChange(state: ConnectionState): void {
		clearTimeout(this.timer)
		if (state === "failed") return this.observer.onDrop()
		if (state === "reconnecting") {
			this.timer = setTimeout(this.observer.onDrop, CONNECT_TIMEOUT_MS)
		} else {
			this.connectedAtMs ??= Date.now()
			this.setSpeaker(this.isSpeakerOn)
		}
		this.observer.onProgress({ phase: state, connectedAtMs: this.connectedAtMs })
	}
}
