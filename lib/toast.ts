import Toast from "react-native-toast-message"
import { formatFailures, getFailureMessage, type Failure } from "../domain/failures"
import { toLoggedFailure } from "../helpers/toLoggedFailure"

export interface ToastAction {
	label: string
	onPress: () => void
}

const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 8000

function showTypedToast(type: "success" | "error", message: string, action?: ToastAction): void {
	Toast.show({
		type,
		text1: message,
		props: { action },
		visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
	})
}

export function showToast(message: string, action?: ToastAction): void {
	showTypedToast("success", message, action)
}

export function showErrorToast(message: string, action?: ToastAction): void {
	showTypedToast("error", message, action)
}

export function showSkippedFilesToast(failures: Failure[]): void {
	showErrorToast(formatFailures(failures))
}

/** Shows the user-facing text for a caught error. */
export function showFailureToast(error: unknown): void {
	showErrorToast(getFailureMessage(toLoggedFailure(error)))
}
