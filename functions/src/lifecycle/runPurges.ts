import { logger } from "firebase-functions"
import { DAY_MS } from "../../../domain/time"
import { processJobItems } from "../scheduledJob"

/** Leaves the operator three weeks before the 30-day deadline. */
const OVERDUE_AFTER_DAYS = 7

interface PendingPurge {
	/** Names the subject in logs, by ID only. */
	label: string
	requestedAt: number
	run: () => Promise<void>
}

/** Runs each purge, and logs those that fail or are overdue. */
export async function runPurges(purges: PendingPurge[], nowMs: number): Promise<void> {
	// Logged first, because a purge that exceeds the job's timeout would suppress a later log.
	for (const { label, requestedAt } of purges) {
		const pendingDays = Math.floor((nowMs - requestedAt) / DAY_MS)
		if (pendingDays >= OVERDUE_AFTER_DAYS)
			logger.error(`purge of ${label} is overdue: pending for ${pendingDays} days`)
	}

	await processJobItems("purges", purges, async ({ label, run }) => {
		try {
			await run()
		} catch (error) {
			logger.error(`purge of ${label} failed`, error)
			throw error
		}
	})
}
