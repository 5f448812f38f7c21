import { Image, type ImageLoadEventData } from "expo-image"
import { useState, type ReactNode } from "react"
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native"
import { fitContainer } from "react-native-zoom-toolkit"
import type { Attachment } from "../../domain/media/attachment"
import { theme } from "../../helpers/theme"
import { useMediaUri } from "../../hooks/useMediaUri"

/** Shows the thumbnail, then the full photo over it. Its size is the photo's, which bounds zoomed panning. */
export function LightboxPage({ photo }: { photo: Attachment }): ReactNode {
	const { width, height } = useWindowDimensions()
	const [aspectRatio, setAspectRatio] = useState(width / height)
	const thumbnail = useMediaUri(photo.thumbnailFileId)
	const fullSize = useMediaUri(photo.fileId)
	const imageProps = {
		accessibilityLabel: "",
		cachePolicy: "memory",
		contentFit: "contain",
		// A bitmap downscaled to the view would blur when zoomed.
		allowDownscaling: false,
		style: StyleSheet.absoluteFill,
		onLoad: ({ source }: ImageLoadEventData) => setAspectRatio(source.width / source.height),
	} as const

	return (
		<View style={[styles.page, fitContainer(aspectRatio, { width, height })]}>
			{thumbnail.uri !== null && <Image source={{ uri: thumbnail.uri }} {...imageProps} />}
			{fullSize.uri !== null && <Image source={{ uri: fullSize.uri }} {...imageProps} />}
			{!fullSize.uri && !fullSize.failure && (
				<ActivityIndicator aria-label="Loading" color={theme.colors.inverseText} />
			)}
		</View>
	)
}

const styles = StyleSheet.create({ page: { alignItems: "center", justifyContent: "center" } })
