import { uniq } from "es-toolkit"
import { randomUUID } from "node:crypto"
import { toNullableDate } from "../../../domain/documents"
import type { Observation, ObservationKey } from "../../../domain/observations/observation"
import { toCalendarDate } from "../../../domain/time"
import { getClassCollection } from "../../../functions/src/admin"
import { refreshObservationSummaries } from "../../../functions/src/observations/observationSummaries"
import { writeDocuments } from "./writeDocuments"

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
	await writeDocuments(
		observations.map(({ id, createdAt, sharedAt, ...fields }) => [
			getClassCollection(classId, itemCollection).doc(id),
			{ ...fields, createdAt: new Date(createdAt), sharedAt: toNullableDate(sharedAt) },
		]),
	)
	await Promise.all(uniq(studentIds).map((studentId) => refreshObservationSummaries(classId, studentId)))
}
