import { onDocumentCreated, onDocumentWritten } from "firebase-functions/firestore"
import { callLogSchema, getCallNotificationId, isCallActive } from "../../../domain/calls/callLog"
import { recordingTrackSchema } from "../../../domain/calls/recordingTrack"
import { parseDocument } from "../../../domain/documents"
import { notifyPeer } from "../chat/notifyPeer"
import { refreshThreadSummary } from "../chat/threadSummary"
import { getNotificationRef } from "../notifications/sendNotifications"
import { mixRecording } from "./mixRecording"

export const handleCallLogWritten = onDocumentWritten(
	{ document: "classes/{classId}/threads/{threadId}/callLogs/{callId}", retry: true },
	async ({ data, params }) => {
		if (!data?.after.exists) return
		const call = parseDocument(callLogSchema, data.after)
		if (call.status === data.before.get("status")) return
		if (call.status === "ringing" || call.status === "missed") {
			await notifyPeer(params, {
				id: getCallNotificationId(call.id, call.status),
				senderId: call.callerId,
				channel: "calls",
				body: call.status === "ringing" ? "Incoming call" : "Missed call",
				sentAt: call.startedAt,
				// The channel's sound is a ring, which would suggest a call that can still be answered.
				isSilent: call.status === "missed",
			})
		}
		// A closed app would ring when it next checks. The status is reread because events arrive in any order.
		if ((await data.after.ref.get()).get("status") !== "ringing")
			await getNotificationRef(call.calleeId, getCallNotificationId(call.id, "ringing")).delete()
		if (!isCallActive(call)) await refreshThreadSummary(params)
	},
)

export const handleRecordingTrackCreated = onDocumentCreated(
	{
		document: "classes/{classId}/threads/{threadId}/callLogs/{callId}/recordingTracks/{trackId}",
		retry: true,
		// A 60-minute recording is two tracks and a mix of 58 MB each.
		memory: "2GiB",
		concurrency: 1,
		timeoutSeconds: 300,
	},
	async ({ data, params }) => {
		if (data) await mixRecording(params, parseDocument(recordingTrackSchema, data).recordingId)
	},
)
