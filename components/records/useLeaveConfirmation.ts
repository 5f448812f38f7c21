import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useSheets } from "../../hooks/useSheets"

/** Asks before the screen closes during a recording, which closing would stop. */
export function useLeaveConfirmation(isRecording: boolean): void {
	const navigation = useNavigation()
	const { showConfirmation } = useSheets()
	usePreventRemove(isRecording, ({ data }) =>
		showConfirmation({
			title: "Leave before it's finished?",
			message: "Recording stops. What you have so far stays in your unfinished record.",
			confirmLabel: "Leave",
			cancelLabel: "Stay",
			onConfirm: () => navigation.dispatch(data.action),
		}),
	)
}
