import { useNavigation } from "@react-navigation/native"
import { showToast, type ToastAction } from "../lib/toast"

/** Returns a function that confirms a finished task with a toast and leaves the screen. */
export function useCloseScreen(): (message: string, action?: ToastAction) => void {
	const navigation = useNavigation()
	return (message, action) => {
		showToast(message, action)
		// The user may have left while the request was pending.
		if (navigation.isFocused()) navigation.goBack()
	}
}
