import { union } from "es-toolkit/array/union"
import { isCallActive, isRecordingStarted, type CallLog, type CallScope, type EndReason } from "./callLog"
import type { CallAction } from "./callRequests"

export const RING_TIMEOUT_MS = 45_000
const HEARTBEAT_TIMEOUT_MS = 45_000

const STATUS_BY_END_REASON: Record<EndReason, CallLog["status"]> = {
	hungUp: "ended",
	declined: "ended",
	cancelled: "missed",
	unanswered: "missed",
	busy: "missed",
	outsideOfficeHours: "missed",
	dropped: "failed",
}

export function createRingingCall(
	{ classId, threadId, callId }: CallScope,
	participants: Pick<CallLog, "callerId" | "calleeId">,
	nowMs: number,
): CallLog {
	return {
		id: callId,
		classId,
		threadId,
		...participants,
		status: "ringing",
		endReason: null,
		startedAt: nowMs,
		connectedAt: null,
		endedAt: null,
		expiresAt: nowMs + RING_TIMEOUT_MS,
		answerId: null,
		recordingRequest: null,
		recordings: [],
	}
}

function requestRecording(call: CallLog, id: string, requesterId: string): CallLog {
	const isReplay = call.recordings.some((recording) => recording.id === id)
	if (call.status !== "connected" || call.recordingRequest || isReplay) return call
	return { ...call, recordingRequest: { id, requesterId, acknowledgedIds: [] } }
}

function acknowledgeRecording(call: CallLog, id: string, userId: string, nowMs: number): CallLog {
	const request = call.recordingRequest
	if (request?.id !== id || isRecordingStarted(request)) return call
	const recordingRequest = { ...request, acknowledgedIds: union(request.acknowledgedIds, [userId]) }
	if (!isRecordingStarted(recordingRequest)) return { ...call, recordingRequest }
	const recording = { id, startedAt: nowMs, endedAt: null, fileId: null, durationSec: 0, trackCount: 0 }
	return { ...call, recordingRequest, recordings: [...call.recordings, recording] }
}

function stopRecording(call: CallLog, nowMs: number): CallLog {
	const recordings = call.recordings.map((recording) => ({
		...recording,
		endedAt: recording.endedAt ?? nowMs,
	}))
	return { ...call, recordingRequest: null, recordings }
}

export function finishCall(call: CallLog, endReason: EndReason, endedAt: number): CallLog {
	return {
		...stopRecording(call, endedAt),
		status: STATUS_BY_END_REASON[endReason],
		endReason,
		endedAt,
		expiresAt: null,
	}
}

/** Finishes a call whose `expiresAt` has passed. */
export function applyExpiry(call: CallLog, nowMs: number): CallLog {
	if (call.expiresAt === null || nowMs < call.expiresAt) return call
	return finishCall(call, call.status === "ringing" ? "unanswered" : "dropped", call.expiresAt)
}

/** The server requests each heartbeat, because Android pauses an app's timers in the background. */
export function requestHeartbeat(call: CallLog, nowMs: number): CallLog {
	if (call.status !== "connected" || call.expiresAt !== null) return call
	return { ...call, expiresAt: nowMs + HEARTBEAT_TIMEOUT_MS }
}

function getEndReason(call: CallLog, userId: string, isDropped: boolean): EndReason {
	if (call.status === "connected") return isDropped ? "dropped" : "hungUp"
	if (userId === call.callerId) return "cancelled"
	return isDropped ? "unanswered" : "declined"
}

/** Applies a participant's action. An action that is repeated or no longer applies changes nothing. */
export function applyCallAction(
	storedCall: CallLog,
	userId: string,
	action: CallAction,
	nowMs: number,
): CallLog {
	const call = applyExpiry(storedCall, nowMs)
	if (!isCallActive(call)) return call
	switch (action.kind) {
		case "answer":
			if (call.status !== "ringing" || userId !== call.calleeId) return call
			return { ...call, status: "connected", connectedAt: nowMs, expiresAt: null, answerId: action.answerId }
		case "decline":
			return call.status === "ringing" && userId === call.calleeId
				? finishCall(call, "declined", nowMs)
				: call
		case "hangUp":
		case "reportDrop":
			return finishCall(call, getEndReason(call, userId, action.kind === "reportDrop"), nowMs)
		case "heartbeat":
			return call.status === "connected" ? { ...call, expiresAt: null } : call
		case "requestRecording":
			return requestRecording(call, action.recordingId, userId)
		case "acknowledgeRecording":
			return acknowledgeRecording(call, action.recordingId, userId, nowMs)
		case "stopRecording":
			return call.recordingRequest?.id === action.recordingId ? stopRecording(call, nowMs) : call
	}
}
