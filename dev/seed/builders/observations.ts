import { chunk, uniq } from "es-toolkit"
import { randomUUID } from "node:crypto"
import type { Observation, ObservationKey } from "../../../domain/observations/observation"
import { toCalendarDate } from "../../../domain/time"
import { firestore, getClassCollection } from "../../../functions/src/admin"
import { refreshObservationSummaries } from "../../../functions/src/observations/observationSummaries"

const BATCH_SIZE = 400
/** The time zone that `seedClass` gives a class by default. */
const DEFAULT_TIME_ZONE = "Asia/Seoul"

/** Defaults to a private observation written now. */
export function buildObservationFields({
	id = randomUUID(),
	createdAt = Date.now(),
	date = toCalendarDate(createdAt, DEFAULT_TIME_ZONE),
	shared = false,
	sharedAt = shared ? createdAt : null,
}: Partial<Observation>): Omit<Observation, "text"> {
	return { id, createdAt, date, shared, sharedAt }
}

/** Writes observations in batches, then the summaries of `studentIds`. */
export async function writeObservations(
	{ classId, itemCollection }: Omit<ObservationKey, "itemId">,
	observations: Observation[],
	studentIds: string[],
): Promise<void> {
	for (const batchItems of chunk(observations, BATCH_SIZE)) {
		const batch = firestore.batch()
		for (const { id, createdAt, sharedAt, ...fields } of batchItems) {
			batch.set(getClassCollection(classId, itemCollection).doc(id), {
				...fields,
				createdAt: new Date(createdAt),
				sharedAt: sharedAt === null ? null : new Date(sharedAt),
			})
		}
		await batch.commit()
	}
	await Promise.all(uniq(studentIds).map((studentId) => refreshObservationSummaries(classId, studentId)))
}
