import { delay } from "es-toolkit"
import "../../functions/src"
import { scheduledJobs } from "../../functions/src/scheduledJob"

const JOB_INTERVAL_MS = 20_000

/** The emulator runs no schedules, so development runs every job on a timer. */
export async function runScheduledJobs(): Promise<never> {
	for (;;) {
		await delay(JOB_INTERVAL_MS)
		for (const runJob of scheduledJobs) await runJob(Date.now()).catch(console.error)
	}
}
