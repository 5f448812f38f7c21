import { noop } from "es-toolkit/function/noop"
import { useEffect } from "react"
import BackgroundActions, { type BackgroundTaskOptions } from "react-native-background-actions"
import { logError } from "../../helpers/logError"
import { theme } from "../../helpers/theme"

const TASK_OPTIONS: BackgroundTaskOptions = {
	taskName: "voice-call",
	taskTitle: "Bellpost call in progress",
	taskDesc: "Tap to return to the call.",
	// The config plugin of expo-notifications generates this resource.
	taskIcon: { name: "notification_icon", type: "drawable" },
	color: theme.colors.primary,
	foregroundServiceType: ["microphone"],
}

/**
 * Runs a foreground service with a headless task while it is mounted. In the background, the microphone
 * needs the service, and JavaScript timers, on which Firestore listeners depend, need the task.
 */
export function AndroidCallService(): null {
	useEffect(() => {
		// The service stops when its task resolves. BackgroundActions.stop could stop it before it has
		// entered the foreground, for which Android terminates the app.
		let resolveTask = noop
		const task = new Promise<void>((resolve) => {
			resolveTask = resolve
		})
		BackgroundActions.start(() => task, TASK_OPTIONS).catch(logError)
		return resolveTask
	}, [])
	return null
}
