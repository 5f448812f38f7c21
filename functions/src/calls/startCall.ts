import type { Transaction } from "firebase-admin/firestore"
import type { Peer } from "../../../domain/calls/activeCall"
import {
	callScopeSchema,
	getCallScope,
	isCallActive,
	type CallLog,
	type CallScope,
} from "../../../domain/calls/callLog"
import type { CallReply } from "../../../domain/calls/callRequests"
import {
	applyCallAction,
	applyExpiry,
	createRingingCall,
	finishCall,
} from "../../../domain/calls/callTransitions"
import { isWithinOfficeHours } from "../../../domain/chat/officeHours"
import { buildPeer } from "../../../domain/chat/peer"
import { getPeerId } from "../../../domain/chat/thread"
import { schoolClassSchema } from "../../../domain/classes/schoolClass"
import { AppError } from "../../../domain/failures"
import { studentSchema } from "../../../domain/roster/student"
import { getClassRef } from "../admin"
import { defineCallable } from "../callable"
import { assertThreadParticipant } from "../chat/threads"
import { readDocument } from "../documents"
import { runOrderedTransaction } from "../requestOrder/requestOrder"
import { getStudentRef } from "../roster/students"
import { activeCalls, findCall, findUserCall, insertCall, saveCall } from "./callStore"
import { readIceServers } from "./iceServers"

/** What placing `newCall` does to the call that its caller already has. */
function resolveOwnCall(storedCall: CallLog, { id, callerId, calleeId, startedAt }: CallLog): CallLog {
	const call = applyExpiry(storedCall, startedAt)
	if (!isCallActive(call) || call.answerId === id) return call
	if (call.callerId !== calleeId && call.calleeId !== calleeId)
		throw new AppError("already-in-call", `user ${callerId} is in call ${call.id}`)
	// When both call at once, the second call answers the first.
	if (call.status === "ringing" && call.calleeId === callerId)
		return applyCallAction(call, callerId, { kind: "answer", answerId: id }, startedAt)
	// The caller's app stopped during the earlier call and is calling the same person again.
	return applyCallAction(call, callerId, { kind: "reportDrop" }, startedAt)
}

async function commitCall(transaction: Transaction, newCall: CallLog, caller: Peer): Promise<CallLog> {
	const [replayedCall, storedOwnCall, storedCalleeCall] = await Promise.all([
		findCall(transaction, getCallScope(newCall)),
		findUserCall(transaction, newCall.callerId),
		findUserCall(transaction, newCall.calleeId),
	])
	if (replayedCall) return replayedCall

	if (storedOwnCall) {
		const ownCall = resolveOwnCall(storedOwnCall, newCall)
		saveCall(transaction, storedOwnCall, ownCall)
		if (isCallActive(ownCall)) return ownCall
	}
	let call = newCall
	if (isCallActive(newCall) && storedCalleeCall && storedCalleeCall.id !== storedOwnCall?.id) {
		const calleeCall = applyExpiry(storedCalleeCall, newCall.startedAt)
		saveCall(transaction, storedCalleeCall, calleeCall)
		if (isCallActive(calleeCall)) call = finishCall(newCall, "busy", newCall.startedAt)
	}
	insertCall(transaction, call, caller)
	return call
}

/** Resolves with the new call, or with the callee's call to the caller if that was already ringing. */
export async function placeCall(
	scope: CallScope,
	callerId: string,
	nowMs: number,
	requestedAt: number | null = null,
): Promise<CallLog> {
	const thread = await assertThreadParticipant(callerId, scope)
	const [schoolClass, student] = await Promise.all([
		readDocument(schoolClassSchema, getClassRef(scope.classId)),
		readDocument(studentSchema, getStudentRef(scope.classId, thread.studentId)),
	])
	const calleeId = getPeerId(thread, callerId)
	const ringingCall = createRingingCall(scope, { callerId, calleeId }, nowMs)
	const canRing = callerId === thread.teacherId || isWithinOfficeHours(schoolClass, nowMs)
	const call = canRing ? ringingCall : finishCall(ringingCall, "outsideOfficeHours", nowMs)
	const caller = buildPeer(thread, calleeId, schoolClass, student.name)
	return runOrderedTransaction(
		{ userId: callerId, requestedAt },
		[activeCalls.doc(callerId)],
		(transaction) => commitCall(transaction, call, caller),
	)
}

export const startCall = defineCallable(callScopeSchema, async (scope, user, origin): Promise<CallReply> => ({
	iceServers: readIceServers(),
	call: await placeCall(scope, user.id, Date.now(), origin.requestedAt),
}))
