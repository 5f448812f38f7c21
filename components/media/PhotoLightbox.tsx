import type { ReactNode } from "react"
import { Modal, StyleSheet } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import type { Attachment } from "../../domain/media/attachment"
import { theme } from "../../helpers/theme"
import { IconButton } from "../ui"
import { MediaImage } from "./MediaImage"

interface PhotoLightboxProps {
	photos: Attachment[]
	initialIndex: number
	onClose: () => void
}

/** The full-screen photo viewer. */
export function PhotoLightbox({ photos, initialIndex, onClose }: PhotoLightboxProps): ReactNode {
	const photo = photos[initialIndex]
	return (
		<Modal animationType="fade" onRequestClose={onClose}>
			<SafeAreaView style={styles.viewer}>
				<IconButton icon="close" label="Close" color="inverseText" onPress={onClose} />
				{photo && (
					<MediaImage fileId={photo.fileId} label={photo.name} contentFit="contain" style={styles.viewer} />
				)}
			</SafeAreaView>
		</Modal>
	)
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: theme.colors.viewerBackground } })
