import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { IconButton } from "./IconButton"
import { Row } from "./Stack"
import { Text } from "./Text"

interface StepperProps {
	/** Names the quantity for screen readers: "Increase <label>". */
	label: string
	valueText: string
	canDecrease: boolean
	canIncrease: boolean
	onStep: (direction: 1 | -1) => void
}

export function Stepper({ label, valueText, canDecrease, canIncrease, onStep }: StepperProps): ReactNode {
	return (
		<Row style={styles.stepper}>
			<IconButton
				icon="remove"
				label={`Decrease ${label}`}
				isDisabled={!canDecrease}
				onPress={() => onStep(-1)}
			/>
			<Text variant="heading" isCentered aria-live="polite" style={styles.value}>
				{valueText}
			</Text>
			<IconButton
				icon="add"
				label={`Increase ${label}`}
				isDisabled={!canIncrease}
				onPress={() => onStep(1)}
			/>
		</Row>
	)
}

const styles = StyleSheet.create({
	stepper: { borderRadius: theme.radius.pill, backgroundColor: theme.colors.background },
	value: { minWidth: 40 },
})
