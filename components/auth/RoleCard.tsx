import type { ReactNode } from "react"
import type { IconName } from "../../helpers/iconName"
import type { Tone } from "../../helpers/theme"
import { Card, Column, Icon, IconBadge, Row, Text } from "../ui"

interface RoleCardProps {
	icon: IconName
	tone: Tone
	title: string
	description: string
	onPress: () => void
}

export function RoleCard({ icon, tone, title, description, onPress }: RoleCardProps): ReactNode {
	return (
		<Card onPress={onPress}>
			<Row gap="md">
				<IconBadge icon={icon} tone={tone} size={56} />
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
