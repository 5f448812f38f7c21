import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { IconName } from "../../helpers/iconName"
import { getTintColor, theme, type Tone } from "../../helpers/theme"
import { Icon } from "./Icon"

interface IconBadgeProps {
	icon: IconName
	tone: Tone
	size?: number
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, tone, size = 44 }: IconBadgeProps): ReactNode {
	return (
		<View style={[styles.circle, { width: size, height: size, backgroundColor: getTintColor(tone) }]}>
			<Icon name={icon} size={Math.round(size / 2)} color={tone} />
		</View>
	)
}

const styles = StyleSheet.create({
	circle: { alignItems: "center", justifyContent: "center", borderRadius: theme.radius.pill },
})
