import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler"

type Job = (nowMs: number) => Promise<unknown>

const JOB_TIMEOUT_SEC = 540

/** Every job defined so far, for hosts that run no schedules, such as the emulator. */
export const scheduledJobs: Job[] = []

/** `runJob` must be idempotent: the scheduler can run it twice, and retries it after a failure. */
export function defineScheduledJob(schedule: string, runJob: Job): ScheduleFunction {
	scheduledJobs.push(runJob)
	return onSchedule({ schedule, timeoutSeconds: JOB_TIMEOUT_SEC, retryCount: 1 }, async () => {
		await runJob(Date.now())
	})
}
