import { classRecordSchema, type NewRecord } from "../../domain/records/classRecord"
import type { ClassScope } from "../../domain/schemas"
import { createId } from "../../lib/createId"
import { defineObservationWrite } from "../observations/observationWrites"
import type { Outbox } from "../outbox/outbox"
import type { OutboxWrite } from "../outbox/outboxWrite"

export const recordWrite = defineObservationWrite(
	"classRecords",
	classRecordSchema,
	(record) => record.attachment,
)

export const recordOutboxWrites: OutboxWrite[] = [recordWrite]

export function enqueueRecord(outbox: Outbox, { classId, ...fields }: ClassScope & NewRecord): Promise<void> {
	const observation = { ...fields, id: createId(), sharedAt: null, createdAt: Date.now() }
	return outbox.enqueueWrite(recordWrite, observation.id, { classId, observation })
}
