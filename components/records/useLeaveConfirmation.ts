import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useSheets } from "../../hooks/useSheets"

/** Asks before the screen closes while a capture is unfinished, because the draft does not hold it yet. */
export function useLeaveConfirmation(isCapturing: boolean): void {
	const navigation = useNavigation()
	const { showConfirmation } = useSheets()
	usePreventRemove(isCapturing, ({ data }) =>
		showConfirmation({
			title: "Leave before it's finished?",
			message: "What you are recording or adding isn't saved yet, and will be lost.",
			confirmLabel: "Leave",
			cancelLabel: "Stay",
			isDestructive: true,
			onConfirm: () => navigation.dispatch(data.action),
		}),
	)
}
