import { randomUUID } from "node:crypto"
import {
	getCallDocumentPath,
	type CallLog,
	type CallScope,
	type EndReason,
	type Recording,
} from "../../../domain/calls/callLog"
import { createRingingCall, finishCall } from "../../../domain/calls/callTransitions"
import { TRACK_SAMPLE_RATE_HZ } from "../../../domain/calls/recordingTrack"
import type { ThreadScope } from "../../../domain/chat/thread"
import { firestore } from "../../../functions/src/admin"
import { toCallDocument } from "../../../functions/src/calls/callStore"
import { getMixFileId, writeMixFile } from "../../../functions/src/calls/recordingFiles"
import { refreshThreadSummary } from "../../../functions/src/chat/threadSummary"

interface CallSeed extends Pick<CallLog, "callerId" | "calleeId"> {
	id?: string
	startedAt?: number
	endReason?: EndReason
	/** 0 for a call that was not answered. */
	durationSec?: number
	/** The audio of the call's recording, if it has one. */
	samples?: Int16Array
}

async function seedRecording(
	scope: CallScope,
	{ callerId, startedAt }: CallLog,
	samples: Int16Array,
): Promise<Recording> {
	const id = "recording-1"
	const fileId = getMixFileId(scope, id, 2)
	await writeMixFile(scope, { id: fileId, ownerId: callerId }, samples)
	return {
		id,
		startedAt,
		endedAt: null,
		fileId,
		durationSec: samples.length / TRACK_SAMPLE_RATE_HZ,
		trackCount: 2,
	}
}

/** Writes a finished call and the thread's summary. */
export async function seedFinishedCall(
	threadScope: ThreadScope,
	{
		id = randomUUID(),
		startedAt = Date.now(),
		endReason = "hungUp",
		durationSec = 0,
		samples,
		...participants
	}: CallSeed,
): Promise<CallLog> {
	const scope = { ...threadScope, callId: id }
	const ringingCall = createRingingCall(scope, participants, startedAt)
	const recordings = samples ? [await seedRecording(scope, ringingCall, samples)] : []
	const connectedAt = durationSec > 0 ? startedAt : null
	const call = finishCall(
		{ ...ringingCall, connectedAt, recordings },
		endReason,
		startedAt + durationSec * 1000,
	)
	await firestore.doc(getCallDocumentPath(scope)).set(toCallDocument(call))
	await refreshThreadSummary(scope)
	return call
}
