import { isRecordingStarted, type CallScope, type RecordingRequest } from "../../domain/calls/callLog"
import { toFailure, type Failure } from "../../domain/failures"
import { logError } from "../../helpers/logError"
import { applyRequestTimeout } from "../../helpers/timeout"
import { createId } from "../../lib/createId"
import type { ServiceContext } from "../context"
import type { Outbox } from "../outbox/outbox"
import { updateCall } from "./callOperations"
import { uploadTrackWrite } from "./outboxWrites"

type RecordingActionKind = "requestRecording" | "acknowledgeRecording" | "stopRecording"

function getStartedId(request: RecordingRequest | null): string | null {
	return request && isRecordingStarted(request) ? request.id : null
}

/** The recordings of one call. The transport records exactly while both screens show the indicator. */
export class CallRecording {
	/** Null until the call is answered. */
	private scope: CallScope | null = null
	private request: RecordingRequest | null = null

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
		if (previousId) this.saveTrack(scope, previousId).catch(this.handleError)
		if (nextId) this.context.callTransport.setRecording(true).catch(this.handleError)
	}

	private async saveTrack(scope: CallScope, recordingId: string): Promise<void> {
		const track = await this.context.callTransport.setRecording(false)
		if (track)
			await this.outbox.enqueueWrite(uploadTrackWrite, track.fileId, { ...scope, recordingId, track })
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
			(error: unknown) => this.onFailure(toFailure(error)),
		)
	}
}
