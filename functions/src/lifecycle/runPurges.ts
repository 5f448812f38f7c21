import { logger } from "firebase-functions"
import { DAY_MS } from "../../../domain/time"

/** Leaves the operator three weeks before the 30-day deadline. */
const OVERDUE_AFTER_DAYS = 7

interface PendingPurge {
	/** Names the subject in logs, by ID only. */
	label: string
	requestedAt: number
	run: () => Promise<void>
}

/** Runs each purge. One that fails does not stop the others, and fails the job at the end. */
export async function runPurges(purges: PendingPurge[], nowMs: number): Promise<void> {
	// Logged first, because a purge that exceeds the job's timeout would suppress a later log.
	for (const { label, requestedAt } of purges) {
		const pendingDays = Math.floor((nowMs - requestedAt) / DAY_MS)
		if (pendingDays >= OVERDUE_AFTER_DAYS)
			logger.error(`purge of ${label} is overdue: pending for ${pendingDays} days`)
	}

	const errors: unknown[] = []
	for (const { label, run } of purges) {
		try {
			await run()
		} catch (error) {
			logger.error(`purge of ${label} failed`, error)
			errors.push(error)
		}
	}
	if (errors.length > 0)
		throw new AggregateError(errors, `${errors.length} of ${purges.length} purges failed`)
}
