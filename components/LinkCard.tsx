import type { ReactNode } from "react"
import { Card, Column, Icon, Row, Text } from "./ui"

interface LinkCardProps {
	leading: ReactNode
	title: string
	description: string
	/** Replaces the visible text as the accessible name. */
	accessibilityLabel?: string
	onPress: () => void
}

/** A card that opens another screen. */
export function LinkCard({
	leading,
	title,
	description,
	accessibilityLabel,
	onPress,
}: LinkCardProps): ReactNode {
	return (
		<Card onPress={onPress}>
			<Row role={accessibilityLabel ? "group" : undefined} aria-label={accessibilityLabel} gap="md">
				{leading}
				<Column isFlexible>
					<Text variant="heading">{title}</Text>
					<Text variant="detail" color="secondaryText">
						{description}
					</Text>
				</Column>
				<Icon name="chevron-forward" />
			</Row>
		</Card>
	)
}
