import { doc, onSnapshot } from "firebase/firestore"
import { activeCallSchema } from "../../domain/calls/activeCall"
import {
	callLogSchema,
	callScopeSchema,
	getCallDocumentPath,
	type CallLog,
	type CallScope,
} from "../../domain/calls/callLog"
import { callReplySchema, callUpdateSchema } from "../../domain/calls/callRequests"
import { parseDocument } from "../../domain/documents"
import { logError } from "../../helpers/logError"
import type { CallIdentity } from "../../store/callSlice"
import { defineRequest } from "../callables"
import type { ServiceContext } from "../context"
import { addRequestTime } from "../requestOrder"

export const startCall = addRequestTime(defineRequest("startCall", callScopeSchema, callReplySchema))
export const updateCall = defineRequest("updateCall", callUpdateSchema, callReplySchema)

// These two listeners bypass the query cache, because a call restored from disk must not ring.

export function subscribeToIncomingCalls(
	{ firestore, userId }: ServiceContext,
	onCall: (call: CallIdentity) => void,
): () => void {
	return onSnapshot(
		doc(firestore, "activeCalls", userId),
		(snapshot) => {
			if (!snapshot.exists()) return
			const { incomingCaller, ...scope } = parseDocument(activeCallSchema, snapshot)
			if (incomingCaller) onCall({ ...scope, isIncoming: true, peer: incomingCaller })
		},
		logError,
	)
}

/** Calls `onLost` when the log is deleted or the user loses access to its thread. */
export function subscribeToCallLog(
	{ firestore }: ServiceContext,
	scope: CallScope,
	onChange: (call: CallLog) => void,
	onLost: () => void,
): () => void {
	return onSnapshot(
		doc(firestore, getCallDocumentPath(scope)),
		(snapshot) => {
			if (snapshot.exists()) onChange(parseDocument(callLogSchema, snapshot))
			else if (!snapshot.metadata.fromCache) onLost()
		},
		onLost,
	)
}
