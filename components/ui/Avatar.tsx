import { Image } from "expo-image"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { getTintColor, getToneForId, theme } from "../../helpers/theme"
import { useMediaUri } from "../../hooks/useMediaUri"
import { Text } from "./Text"

interface AvatarProps {
	id: string
	name: string
	photoFileId?: string | null
	size?: number
}

function getInitials(name: string): string {
	return [...name.replace(/^(Mr|Mrs|Ms|Mx|Dr)\.? /, "")].slice(0, 2).join("")
}

export function Avatar({ id, name, photoFileId = null, size = 44 }: AvatarProps): ReactNode {
	const tone = getToneForId(id)
	const { uri } = useMediaUri(photoFileId)
	return (
		<View
			aria-hidden
			style={[styles.circle, { width: size, height: size, backgroundColor: getTintColor(tone) }]}
		>
			{uri ? (
				<Image source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
			) : (
				<Text
					variant="strong"
					color={tone}
					allowFontScaling={false}
					style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
				>
					{getInitials(name)}
				</Text>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	circle: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: theme.radius.pill,
	},
})
