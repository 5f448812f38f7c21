import { noop } from "es-toolkit/function/noop"
import {
	callScopeSchema,
	getCallScope,
	type CallLog,
	type CallScope,
	type EndReason,
} from "../../domain/calls/callLog"
import type { CallAction, IceServer } from "../../domain/calls/callRequests"
import { RING_TIMEOUT_MS } from "../../domain/calls/callTransitions"
import type { Failure } from "../../domain/failures"
import { logError } from "../../helpers/logError"
import { applyRequestTimeout, REQUEST_TIMEOUT_MS } from "../../helpers/timeout"
import { toLoggedFailure } from "../../helpers/toLoggedFailure"
import { createId } from "../../lib/createId"
import {
	closeCall,
	selectCurrentCall,
	updateCallProgress,
	type CallIdentity,
	type CallProgress,
} from "../../store/callSlice"
import type { AppStore } from "../../store/createAppStore"
import { selectSession } from "../../store/sessionSlice"
import type { ServiceContext } from "../context"
import type { Outbox } from "../outbox/outbox"
import { CallMedia } from "./callMedia"
import { startCall, subscribeToCallLog, updateCall } from "./callOperations"
import { CallRecording } from "./callRecording"
import { endCallWrite } from "./outboxWrites"

/** How often a ringing device asks the server to compare the call's deadline with the server's clock. */
const RING_CHECK_INTERVAL_MS = 5000

/** Runs one call on this device. It follows the call log and reports the call's progress to the store. */
export class CallController {
	readonly media: CallMedia
	readonly recording: CallRecording
	/** When both call at once, the server uses the second call's ID as the first one's `answerId`. */
	private readonly answerId: string
	private scope: CallScope
	private log: CallLog | null = null
	/** Null until the server has accepted this device's call or answer. */
	private iceServers: IceServer[] | null = null
	private hasJoined: boolean
	private isFinished = false
	private unsubscribe = noop
	private ringTimer: ReturnType<typeof setInterval> | undefined

	constructor(
		private readonly context: ServiceContext,
		private readonly store: AppStore,
		private readonly outbox: Outbox,
		private readonly identity: CallIdentity,
	) {
		this.scope = callScopeSchema.parse(identity)
		this.answerId = identity.isIncoming ? createId() : identity.callId
		this.hasJoined = !identity.isIncoming
		this.recording = new CallRecording(context, outbox, (failure) => this.reportProgress({ failure }))
		this.media = new CallMedia(context, {
			onProgress: (changes) => this.reportProgress(changes),
			onDrop: () => this.dropCall(null),
			onRecordingFull: () => this.recording.stopAtLimit(),
		})
	}

	/** Places or follows the call. Returns the function that releases it. */
	start(): () => void {
		if (this.identity.isIncoming) this.followLog()
		else applyRequestTimeout(this.placeCall()).catch(this.handleError)
		return () => this.releaseResources()
	}

	answerCall(): void {
		if (this.hasJoined || this.isFinished) return
		this.hasJoined = true
		this.reportProgress({ phase: "connecting" })
		const action: CallAction = { kind: "answer", answerId: this.answerId }
		applyRequestTimeout(updateCall(this.context, { ...this.scope, action })).then(({ iceServers }) => {
			this.iceServers = iceServers
			this.applyLog()
		}, this.handleError)
	}

	hangUp(): void {
		if (this.isFinished) return
		this.enqueueEnd(this.hasJoined ? "hangUp" : "decline")
		const wasRinging = selectCurrentCall(this.store.getState())?.phase === "ringing"
		this.finishCall(wasRinging ? "cancelled" : "hungUp", null)
	}

	private async placeCall(): Promise<void> {
		const { call, iceServers } = await startCall(this.context, this.scope)
		if (call) this.scope = getCallScope(call)
		this.iceServers = iceServers
		// The end that a hang-up or the timeout sent may have reached the server before the call did.
		if (this.isFinished) this.enqueueEnd("hangUp")
		else this.followLog()
	}

	private followLog(): void {
		const handleChange = (log: CallLog): void => {
			this.log = log
			this.applyLog()
		}
		this.unsubscribe = subscribeToCallLog(this.context, this.scope, handleChange, () => this.dropCall(null))
		// The local deadline applies only when the server cannot be reached.
		const deadlineMs = Date.now() + RING_TIMEOUT_MS + REQUEST_TIMEOUT_MS
		this.ringTimer = setInterval(() => {
			if (Date.now() >= deadlineMs) this.dropCall(null)
			else updateCall(this.context, { ...this.scope, action: { kind: "heartbeat" } }).catch(logError)
		}, RING_CHECK_INTERVAL_MS)
	}

	private applyLog(): void {
		const { log, context } = this
		if (!log || log.status === "ringing" || this.isFinished) return
		clearInterval(this.ringTimer)
		if (log.endReason) {
			// An answer can arrive too late. Why a call went unanswered is worded for the caller only.
			const isReasonShown = !this.identity.isIncoming || log.endReason === "dropped"
			return this.finishCall(isReasonShown ? log.endReason : "hungUp", null)
		}
		if (log.calleeId === context.userId && log.answerId !== this.answerId) {
			// Another of the user's devices answered.
			this.hasJoined = false
			return this.finishCall("hungUp", null)
		}
		if (this.iceServers) this.media.connect(log, this.iceServers).catch(this.handleError)
		if (log.expiresAt !== null)
			updateCall(context, { ...this.scope, action: { kind: "heartbeat" } }).catch(logError)
		this.reportProgress({ recordingRequest: log.recordingRequest })
		this.recording.applyRequest(this.scope, log.recordingRequest)
	}

	private readonly handleError = (error: unknown): void => this.dropCall(toLoggedFailure(error))

	private dropCall(failure: Failure | null): void {
		if (this.isFinished) return
		if (this.hasJoined) this.enqueueEnd("reportDrop")
		this.finishCall("dropped", failure)
	}

	/** A call that this device never joined closes without an ended screen. */
	private finishCall(endReason: EndReason, failure: Failure | null): void {
		this.releaseResources()
		if (this.hasJoined)
			this.reportProgress({
				phase: "ended",
				endReason,
				failure,
				endedAtMs: Date.now(),
				recordingRequest: null,
			})
		else this.store.dispatch(closeCall(this.identity.callId))
	}

	private releaseResources(): void {
		if (this.isFinished) return
		this.isFinished = true
		clearInterval(this.ringTimer)
		this.unsubscribe()
		if (this.isSignedIn()) this.recording.applyRequest(this.scope, null)
		else this.recording.abandonTrack()
		this.media.close()
	}

	private enqueueEnd(kind: "decline" | "hangUp" | "reportDrop"): void {
		if (this.isSignedIn())
			this.outbox.enqueueWrite(endCallWrite, createId(), { ...this.scope, action: { kind } }).catch(logError)
	}

	/** Nothing of an account may be saved on the device after its sign-out. */
	private isSignedIn(): boolean {
		return selectSession(this.store.getState())?.userId === this.context.userId
	}

	private reportProgress(changes: Partial<CallProgress>): void {
		this.store.dispatch(updateCallProgress({ callId: this.identity.callId, changes }))
	}
}
