import { activeCallSchema } from "../../../domain/calls/activeCall"
import { applyExpiry, requestHeartbeat } from "../../../domain/calls/callTransitions"
import { parseDocument } from "../../../domain/documents"
import { processJobItems } from "../scheduledJob"
import { activeCalls, modifyCall } from "./callStore"

/** Finishes the calls that no app finished, and asks each connected call for a heartbeat. */
export async function expireCalls(nowMs: number): Promise<void> {
	await processJobItems("active calls", (await activeCalls.get()).docs, async (snapshot) => {
		const call = await modifyCall(parseDocument(activeCallSchema, snapshot), (storedCall) =>
			requestHeartbeat(applyExpiry(storedCall, nowMs), nowMs),
		)
		// The call was deleted with its thread.
		if (!call) await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime })
	})
}
