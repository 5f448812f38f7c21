import { useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useIsOnline } from "../hooks/useStore"
import { Button, OnlineButton, Row, type ButtonProps } from "./ui"

type SubmitAction = Pick<ButtonProps, "label" | "onPress">

interface SubmitButtonsProps {
	primaryAction: SubmitAction
	secondaryAction?: SubmitAction
	/** Completes the sentence "Connect to the internet to …". */
	offlineAction?: string
	isPending: boolean
}

/** A form's footer with up to two ways to save. The pressed one shows the spinner. */
export function SubmitButtons({
	primaryAction,
	secondaryAction,
	offlineAction = "save",
	isPending,
}: SubmitButtonsProps): ReactNode {
	const isOnline = useIsOnline()
	const [pressedLabel, setPressedLabel] = useState<string>()
	if (!secondaryAction || !isOnline)
		return <OnlineButton {...primaryAction} offlineAction={offlineAction} isLoading={isPending} />

	function handlePress({ label, onPress }: SubmitAction): void {
		setPressedLabel(label)
		onPress()
	}

	return (
		<Row gap="sm" canWrap>
			{[secondaryAction, primaryAction].map((action) => (
				<View key={action.label} style={styles.button}>
					<Button
						label={action.label}
						variant={action === primaryAction ? "primary" : "neutral"}
						isLoading={isPending && action.label === pressedLabel}
						isDisabled={isPending && action.label !== pressedLabel}
						onPress={() => handlePress(action)}
					/>
				</View>
			))}
		</Row>
	)
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })
