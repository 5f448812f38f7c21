import type { ReactNode } from "react"
import type { IconName } from "../../helpers/iconName"
import { theme, type ColorName } from "../../helpers/theme"
import { Ionicons } from "../../lib/ionicons"

interface IconProps {
	name: IconName
	size?: number
	color?: ColorName
}

/** Decorative: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
	return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} />
}
