import { Image } from "expo-image"
import type { ReactNode } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { theme } from "../../helpers/theme"
import { useMediaUri } from "../../hooks/useMediaUri"
import { THUMBNAIL_DESCRIPTION } from "../../services/media/mediaFiles"
import { Icon } from "../ui"

interface MediaImageProps {
	fileId: string
	label: string
	style: StyleProp<ViewStyle>
}

export function MediaImage({ fileId, label, style }: MediaImageProps): ReactNode {
	const { uri, failure } = useMediaUri(fileId, THUMBNAIL_DESCRIPTION)
	return (
		<View aria-busy={!uri && !failure} style={[styles.frame, style]}>
			{uri ? (
				// A disk cache entry would outlive the eviction of the downloaded file.
				<Image
					source={{ uri }}
					accessibilityLabel={label}
					recyclingKey={fileId}
					cachePolicy="memory"
					contentFit="cover"
					style={StyleSheet.absoluteFill}
				/>
			) : (
				<Icon name={failure ? "cloud-offline-outline" : "image-outline"} color="inputBorder" />
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		backgroundColor: theme.colors.neutralTint,
	},
})
