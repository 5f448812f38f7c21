import { z } from "zod"
import { threadScopeSchema } from "../chat/thread"
import { idSchema, instantSchema } from "../schemas"

export const callScopeSchema = threadScopeSchema.extend({ callId: idSchema })
export type CallScope = z.infer<typeof callScopeSchema>

const endReasonSchema = z.enum([
	"hungUp",
	"declined",
	"cancelled",
	"unanswered",
	"busy",
	"outsideOfficeHours",
	"dropped",
])
export type EndReason = z.infer<typeof endReasonSchema>

/** Present from the press of Record until the recording stops. */
const recordingRequestSchema = z.object({
	id: idSchema,
	requesterId: idSchema,
	/** The participants whose screens show the recording indicator. */
	acknowledgedIds: z.array(idSchema),
})
export type RecordingRequest = z.infer<typeof recordingRequestSchema>

const recordingSchema = z.object({
	id: idSchema,
	startedAt: instantSchema,
	endedAt: instantSchema.nullable(),
	/** Null until a track has been uploaded. */
	fileId: idSchema.nullable(),
	durationSec: z.number(),
	/** How many of the two voices the file holds. */
	trackCount: z.int(),
})
export type Recording = z.infer<typeof recordingSchema>

export const callLogSchema = threadScopeSchema.extend({
	id: idSchema,
	callerId: idSchema,
	calleeId: idSchema,
	status: z.enum(["ringing", "connected", "ended", "missed", "failed"]),
	endReason: endReasonSchema.nullable(),
	startedAt: instantSchema,
	connectedAt: instantSchema.nullable(),
	endedAt: instantSchema.nullable(),
	/** The deadline for the answer while ringing, and for a requested heartbeat while connected. */
	expiresAt: instantSchema.nullable(),
	/** Chosen by the device that answered, so that the callee's other devices stay out of the call. */
	answerId: idSchema.nullable(),
	recordingRequest: recordingRequestSchema.nullable(),
	recordings: z.array(recordingSchema),
})
export type CallLog = z.infer<typeof callLogSchema>

export function getCallScope({ classId, threadId, id }: CallLog): CallScope {
	return { classId, threadId, callId: id }
}

export function getCallDocumentPath({ classId, threadId, callId }: CallScope): string {
	return `classes/${classId}/threads/${threadId}/callLogs/${callId}`
}

export function getCallNotificationId(callId: string, status: "ringing" | "missed"): string {
	return `call_${callId}_${status}`
}

export function isCallActive({ status }: CallLog): boolean {
	return status === "ringing" || status === "connected"
}

export function isRecordingStarted(request: RecordingRequest): boolean {
	return request.acknowledgedIds.length === 2
}
