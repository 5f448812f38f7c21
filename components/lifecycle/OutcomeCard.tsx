import type { ReactNode } from "react"
import type { IconName } from "../../helpers/iconName"
import type { Tone } from "../../helpers/theme"
import { Card, Column, IconBadge, Row, Text } from "../ui"

export interface Outcome {
	icon: IconName
	tone: Tone
	title: string
	items: string[]
}

/** Lists one side of an action's result, such as what a deletion removes. */
export function OutcomeCard({ icon, tone, title, items }: Outcome): ReactNode {
	return (
		<Card>
			<Row gap="md">
				<IconBadge icon={icon} tone={tone} size={36} />
				<Text role="heading" variant="heading">
					{title}
				</Text>
			</Row>
			<Column role="list" gap="sm">
				{items.map((item) => (
					<Row key={item} role="listitem" gap="sm" align="flex-start">
						<Text aria-hidden variant="strong" color={tone}>
							•
						</Text>
						<Column isFlexible>
							<Text color="secondaryText">{item}</Text>
						</Column>
					</Row>
				))}
			</Column>
		</Card>
	)
}
