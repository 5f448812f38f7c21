import { noop } from "es-toolkit/function/noop"
import { isRecordingStarted, type CallScope, type RecordingRequest } from "../../domain/calls/callLog"
import type { Failure } from "../../domain/failures"
import type { Attachment } from "../../domain/media/attachment"
import { logError } from "../../helpers/logError"
import { applyRequestTimeout } from "../../helpers/timeout"
import { toLoggedFailure } from "../../helpers/toLoggedFailure"
import { createId } from "../../lib/createId"
import type { ServiceContext } from "../context"
import type { Outbox } from "../outbox/outbox"
import { updateCall } from "./callOperations"
import { enqueueTrackWhenFinished } from "./openTracks"

type RecordingActionKind = "requestRecording" | "acknowledgeRecording" | "stopRecording"

function getStartedId(request: RecordingRequest | null): string | null {
	return request && isRecordingStarted(request) ? request.id : null
}

/** The recordings of one call. The transport records exactly while both screens show the indicator. */
export class CallRecording {
	/** Null until the call is answered. */
	private scope: CallScope | null = null
	private request: RecordingRequest | null = null
	private resolveTrack: (track: Promise<Attachment | null> | null) => void = noop

	constructor(
		private readonly context: ServiceContext,
		private readonly outbox: Outbox,
		private readonly onFailure: (failure: Failure | null) => void,
	) {}

	toggleRecording(): void {
		this.onFailure(null)
		if (this.request) this.sendAction("stopRecording", this.request.id)
		else this.sendAction("requestRecording", createId())
	}

	/** Reports that this device's screen shows the indicator. */
	acknowledgeRequest(recordingId: string): void {
		this.sendAction("acknowledgeRecording", recordingId)
	}

	stopAtLimit(): void {
		this.abortRecording({ reason: "call-recording-full" })
	}

	/** Starts or stops the capture at once, and queues a finished track for upload. */
	applyRequest(scope: CallScope, request: RecordingRequest | null): void {
		const previousId = getStartedId(this.request)
		const nextId = getStartedId(request)
		this.scope = scope
		this.request = request
		if (nextId === previousId) return
		if (previousId) this.resolveTrack(this.stopCapture())
		if (nextId) this.recordTrack(scope, nextId).catch(this.handleError)
	}

	/** Leaves the open track unfinished. If the device keeps it, the account's next session uploads it. */
	abandonTrack(): void {
		this.resolveTrack(null)
	}

	private async recordTrack(scope: CallScope, recordingId: string): Promise<void> {
		const finishedTrack = new Promise<Attachment | null>((resolve) => (this.resolveTrack = resolve))
		const track = await this.context.callTransport.setRecording(true)
		if (track)
			await enqueueTrackWhenFinished(
				this.context,
				this.outbox,
				{ ...scope, recordingId, track },
				finishedTrack,
			)
	}

	private stopCapture(): Promise<Attachment | null> {
		return this.context.callTransport.setRecording(false).catch((error: unknown) => {
			this.handleError(error)
			return null
		})
	}

	private readonly handleError = (error: unknown): void => {
		logError(error)
		this.abortRecording({ reason: "call-recording-failed" })
	}

	private abortRecording(failure: Failure): void {
		this.onFailure(failure)
		if (this.request) this.sendAction("stopRecording", this.request.id)
	}

	private sendAction(kind: RecordingActionKind, recordingId: string): void {
		if (!this.scope) return
		applyRequestTimeout(updateCall(this.context, { ...this.scope, action: { kind, recordingId } })).catch(
			(error: unknown) => this.onFailure(toLoggedFailure(error)),
		)
	}
}
