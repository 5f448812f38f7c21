import type { ReactNode } from "react"
import type { Role, User } from "../../domain/auth/user"
import { PROVIDER_BRANDS } from "../auth/providerBrands"
import { LinkCard } from "../LinkCard"
import { Avatar } from "../ui"

const ROLE_LABELS: Record<Role, string> = { teacher: "Teacher", parent: "Parent" }

interface ProfileCardProps {
	profile: User
	onPress: () => void
}

export function ProfileCard({ profile, onPress }: ProfileCardProps): ReactNode {
	const description = `${ROLE_LABELS[profile.role]} · ${PROVIDER_BRANDS[profile.authProvider].accountLabel}`
	return (
		<LinkCard
			leading={
				<Avatar id={profile.id} name={profile.displayName} photoFileId={profile.photoFileId} size={60} />
			}
			title={profile.displayName}
			description={description}
			accessibilityLabel={`Edit profile: ${profile.displayName}, ${description}`}
			onPress={onPress}
		/>
	)
}
