import type { ReactNode } from "react"
import type { IconName } from "../../helpers/iconName"
import type { Tone } from "../../helpers/theme"
import { LinkCard } from "../LinkCard"
import { IconBadge } from "../ui"

interface RoleCardProps {
	icon: IconName
	tone: Tone
	title: string
	description: string
	onPress: () => void
}

export function RoleCard({ icon, tone, ...card }: RoleCardProps): ReactNode {
	return <LinkCard {...card} leading={<IconBadge icon={icon} tone={tone} size={56} />} />
}
