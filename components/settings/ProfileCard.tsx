import type { ReactNode } from "react"
import type { Role, User } from "../../domain/auth/user"
import { PROVIDER_BRANDS } from "../auth/providerBrands"
import { Avatar, Card, Column, Icon, Row, Text } from "../ui"

const ROLE_LABELS: Record<Role, string> = { teacher: "Teacher", parent: "Parent" }

interface ProfileCardProps {
	profile: User
	onPress: () => void
}

export function ProfileCard({ profile, onPress }: ProfileCardProps): ReactNode {
	const description = `${ROLE_LABELS[profile.role]} · ${PROVIDER_BRANDS[profile.authProvider].accountLabel}`
	return (
		<Card onPress={onPress}>
			<Row role="group" aria-label={`Edit profile: ${profile.displayName}, ${description}`} gap="md">
				<Avatar id={profile.id} name={profile.displayName} photoFileId={profile.photoFileId} size={60} />
				<Column isFlexible>
					<Text variant="heading">{profile.displayName}</Text>
					<Text variant="detail" color="secondaryText">
						{description}
					</Text>
				</Column>
				<Icon name="chevron-forward" />
			</Row>
		</Card>
	)
}
