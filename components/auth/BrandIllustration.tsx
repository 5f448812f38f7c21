import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { BELL_PATH } from "../../helpers/bellPath"
import { theme } from "../../helpers/theme"
import { IconBadge } from "../ui"
import { Emblem } from "./Emblem"

const BADGES = [
	{ icon: "create", tone: "violet", size: 54, position: { top: 20, left: 0 } },
	{ icon: "star", tone: "warning", size: 52, position: { top: 0, right: 0 } },
	{ icon: "images", tone: "success", size: 48, position: { bottom: 2, left: 16 } },
	{ icon: "chatbubbles", tone: "blue", size: 58, position: { bottom: 0, right: 4 } },
] as const

/** The Bellpost mark, surrounded by the icons of its main features. */
export function BrandIllustration(): ReactNode {
	return (
		<View aria-hidden style={styles.frame}>
			<Emblem size={176} tileColor="primary" haloColor="primaryHalo">
				<Svg width={68} height={68} viewBox="0 0 100 100">
					<Path d={BELL_PATH} fill={theme.colors.inverseText} />
				</Svg>
			</Emblem>
			{BADGES.map(({ position, ...badge }) => (
				<View key={badge.icon} style={[styles.badge, position]}>
					<IconBadge {...badge} />
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	frame: { width: 284, height: 196, alignSelf: "center", alignItems: "center", justifyContent: "center" },
	badge: { position: "absolute" },
})
