import type { ReactNode } from "react"
import type { Tone } from "../../helpers/theme"
import { layoutStyles } from "./layoutStyles"
import { ProgressBar } from "./ProgressBar"
import { Column, Row } from "./Stack"
import { Text } from "./Text"

interface LabeledBarProps {
	label: string
	valueText: string
	fraction: number
	tone?: Tone
}

/** One row of a horizontal bar chart. */
export function LabeledBar({ label, valueText, fraction, tone = "violet" }: LabeledBarProps): ReactNode {
	return (
		<Column gap="xs">
			<Row gap="md">
				<Text variant="detail" color="secondaryText" style={layoutStyles.fill}>
					{label}
				</Text>
				<Text variant="strong">{valueText}</Text>
			</Row>
			<ProgressBar fraction={fraction} label={`${label}: ${valueText}`} tone={tone} />
		</Column>
	)
}
