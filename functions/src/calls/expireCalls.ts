import { activeCallSchema } from "../../../domain/calls/activeCall"
import { applyExpiry, requestHeartbeat } from "../../../domain/calls/callTransitions"
import { parseDocument } from "../../../domain/documents"
import { activeCalls, modifyCall } from "./callStore"

/** Finishes the calls that no app finished, and asks each connected call for a heartbeat. */
export async function expireCalls(nowMs: number): Promise<void> {
	for (const snapshot of (await activeCalls.get()).docs) {
		const call = await modifyCall(parseDocument(activeCallSchema, snapshot), (storedCall) =>
			requestHeartbeat(applyExpiry(storedCall, nowMs), nowMs),
		)
		// The call was deleted with its thread.
		if (!call) await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime })
	}
}
