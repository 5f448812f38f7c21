import { onSchedule, type ScheduleFunction, type ScheduleOptions } from "firebase-functions/scheduler"

type Job = (nowMs: number) => Promise<unknown>

const JOB_TIMEOUT_SEC = 540

/** Every job defined so far, for hosts that run no schedules, such as the emulator. */
export const scheduledJobs: Job[] = []

/** `runJob` must be idempotent: the scheduler can run it twice, and retries it after a failure. */
export function defineScheduledJob(
	schedule: string,
	runJob: Job,
	options: Pick<ScheduleOptions, "secrets"> = {},
): ScheduleFunction {
	scheduledJobs.push(runJob)
	return onSchedule({ ...options, schedule, timeoutSeconds: JOB_TIMEOUT_SEC, retryCount: 1 }, async () => {
		await runJob(Date.now())
	})
}

/** Processes `items` in order. One that fails does not stop the others, and fails the job at the end. */
export async function processJobItems<Item>(
	pluralName: string,
	items: Item[],
	processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
	const errors: unknown[] = []
	for (const item of items) await processItem(item).catch((error: unknown) => errors.push(error))
	if (errors.length > 0)
		throw new AggregateError(errors, `${errors.length} of ${items.length} ${pluralName} failed`)
}
