import { awardRequestSchema, awardScopeSchema, type AwardRequest } from "../../domain/points/pointAward"
import { formatAward } from "../../helpers/formatPoints"
import { defineCommand } from "../callables"
import type { Outbox } from "../outbox/outbox"
import type { OutboxWrite } from "../outbox/outboxWrite"

export const awardPointsWrite: OutboxWrite<AwardRequest> = {
	kind: "awardPoints",
	noun: "point award",
	partition: "points",
	schema: awardRequestSchema,
	getContent: (award) => ({ text: formatAward(award) }),
	send: defineCommand("awardPoints", awardRequestSchema),
}

/** The payload is the whole award, so that the totals can subtract it while the undo is queued. */
export const revokeAwardWrite: OutboxWrite<AwardRequest> = {
	kind: "revokeAward",
	noun: "award undo",
	partition: "points",
	schema: awardRequestSchema,
	getContent: (award) => ({ text: formatAward(award) }),
	send: defineCommand("revokeAward", awardScopeSchema),
}

export const pointOutboxWrites: OutboxWrite[] = [awardPointsWrite, revokeAwardWrite]

export async function undoAward(outbox: Outbox, award: AwardRequest): Promise<void> {
	// A queued award may already be committed, so it is always revoked.
	await outbox.enqueueWrite(revokeAwardWrite, `revoke-${award.awardId}`, award)
	// An award that was never sent must not reach the parents before its revocation does.
	await outbox.discardItem(award.awardId)
}
