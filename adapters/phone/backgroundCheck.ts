import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task"
import { defineTask } from "expo-task-manager"
import { logError } from "../../helpers/logError"

const TASK_NAME = "check-notifications"
/** The shortest interval that the system allows. iOS often runs the task only overnight. */
const INTERVAL_MINUTES = 15

/** Call it at the top level of an entry point, because the system starts the task without rendering the app. */
export function registerBackgroundCheck(runCheck: () => Promise<void>): void {
	defineTask(TASK_NAME, async () => {
		try {
			await runCheck()
			return BackgroundTaskResult.Success
		} catch (error) {
			logError(error)
			return BackgroundTaskResult.Failed
		}
	})
	registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(logError)
}
