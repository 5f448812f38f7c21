import { MINUTE_MS } from "../../../domain/time"
import { demoAccounts } from "../../accounts/demoAccounts"
import { createTone } from "../../fakes/tone"
import { seedFinishedCall } from "../builders/calls"
import { getDemoInstant } from "../demoSchool"
import { getDemoThreadScope } from "./chat"

const { teacher, parent, twinsParent } = demoAccounts

/** The demo has no speech, so its recording is a melody. */
const MELODY_FREQUENCIES_HZ = [330, 262, 294, 196, 196, 294, 330, 262, 330, 294, 262, 196, 196, 294, 330, 262]

export async function seedDemoCalls(nowMs: number): Promise<void> {
	await Promise.all([
		seedFinishedCall(getDemoThreadScope(parent.id, "minjun"), {
			id: "reading-group",
			callerId: teacher.id,
			calleeId: parent.id,
			startedAt: getDemoInstant(nowMs, -1, "16:20"),
			durationSec: 247,
			samples: Int16Array.from(
				MELODY_FREQUENCIES_HZ.flatMap((frequencyHz) => [...createTone(frequencyHz, 1)]),
			),
		}),
		seedFinishedCall(getDemoThreadScope(twinsParent.id, "taiwo"), {
			id: "missed-pickup",
			callerId: twinsParent.id,
			calleeId: teacher.id,
			startedAt: nowMs - 95 * MINUTE_MS,
			endReason: "unanswered",
		}),
	])
}
