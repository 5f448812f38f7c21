import { callUpdateSchema, type CallReply } from "../../../domain/calls/callRequests"
import { applyCallAction } from "../../../domain/calls/callTransitions"
import { AppError } from "../../../domain/failures"
import { defineCallable } from "../callable"
import { assertThreadParticipant } from "../chat/threads"
import { modifyCall } from "./callStore"
import { readIceServers } from "./iceServers"

/** One function serves every action, so that no action during a call waits for a cold start. */
export const updateCall = defineCallable(
	callUpdateSchema,
	async ({ action, ...scope }, user): Promise<CallReply> => {
		// A participant who lost the thread during the call can still end it.
		const isEnding = action.kind === "hangUp" || action.kind === "decline" || action.kind === "reportDrop"
		if (!isEnding) await assertThreadParticipant(user.id, scope)
		const call = await modifyCall(scope, (storedCall) => {
			if (user.id !== storedCall.callerId && user.id !== storedCall.calleeId)
				throw new AppError(
					"permission-denied",
					`user ${user.id} is not a participant of call ${scope.callId}`,
				)
			return applyCallAction(storedCall, user.id, action, Date.now())
		})
		return isEnding ? { call: null, iceServers: [] } : { call, iceServers: readIceServers() }
	},
)
