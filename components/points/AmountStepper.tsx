import type { ReactNode } from "react"
import { MAX_POINT_AMOUNT, stepAmount } from "../../domain/points/pointEntry"
import { formatAmount } from "../../helpers/formatPoints"
import { layoutStyles, Row, Stepper, Text } from "../ui"

interface AmountStepperProps {
	title: string
	amount: number
	onChange: (amount: number) => void
}

export function AmountStepper({ title, amount, onChange }: AmountStepperProps): ReactNode {
	return (
		<Row gap="md">
			<Text variant="strong" numberOfLines={2} style={layoutStyles.fill}>
				{title}
			</Text>
			<Stepper
				label="points"
				valueText={formatAmount(amount)}
				canDecrease={amount > -MAX_POINT_AMOUNT}
				canIncrease={amount < MAX_POINT_AMOUNT}
				onStep={(direction) => onChange(stepAmount(amount, direction))}
			/>
		</Row>
	)
}
