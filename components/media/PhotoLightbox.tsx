import { StatusBar } from "expo-status-bar"
import { useRef, useState, type ReactElement, type ReactNode } from "react"
import { Modal, StyleSheet, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { scheduleOnRN } from "react-native-worklets"
import { Gallery, type GalleryRefType, type VerticalPullOptions } from "react-native-zoom-toolkit"
import type { Attachment } from "../../domain/media/attachment"
import { theme } from "../../helpers/theme"
import { IconButton, layoutStyles, Row, Text } from "../ui"
import { SheetProvider } from "../ui/SheetProvider"
import { ToastHost } from "../ui/ToastHost"
import { LightboxFooter } from "./LightboxFooter"
import { LightboxPage } from "./LightboxPage"

const MAX_ZOOM_SCALE = 3
const DISMISS_DISTANCE_PT = 110
const FADE_DISTANCE_PT = 500

interface PhotoLightboxProps {
	photos: Attachment[]
	initialIndex: number
	/** A control for the shown photo, at the top right. The sheets that it opens appear over the viewer. */
	renderAction?: (index: number) => ReactNode
	onClose: () => void
}

function renderPage(photo: Attachment): ReactElement {
	return <LightboxPage photo={photo} />
}

/** The full-screen photo viewer. */
export function PhotoLightbox({
	photos,
	initialIndex,
	renderAction,
	onClose,
}: PhotoLightboxProps): ReactNode {
	const { top } = useSafeAreaInsets()
	const galleryRef = useRef<GalleryRefType>(null)
	const [galleryIndex, setGalleryIndex] = useState(initialIndex)
	// A new key remounts the gallery, which repeats failed downloads and applies `initialIndex` again.
	const [galleryKey, setGalleryKey] = useState(0)
	const index = Math.max(0, Math.min(galleryIndex, photos.length - 1))
	const photo = photos[index]
	const pullDistance = useSharedValue(0)
	const isDismissed = useSharedValue(false)
	const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - pullDistance.get() / FADE_DISTANCE_PT }))

	// The last photo was removed while it was shown.
	if (index !== galleryIndex) {
		setGalleryIndex(index)
		setGalleryKey(galleryKey + 1)
	}

	function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
		"worklet"
		if (isDismissed.get()) return
		pullDistance.set(Math.abs(translateY))
		if (released && Math.abs(translateY) > DISMISS_DISTANCE_PT) {
			isDismissed.set(true)
			scheduleOnRN(onClose)
		}
	}

	function showPhoto(nextIndex: number): void {
		galleryRef.current?.setIndex(nextIndex)
		setGalleryIndex(nextIndex)
	}

	// A modal is a separate native window: the root's gesture handler, sheets and toasts do not reach it.
	return (
		<Modal
			aria-label="Photo viewer"
			transparent
			animationType="fade"
			statusBarTranslucent
			navigationBarTranslucent
			onRequestClose={onClose}
		>
			<GestureHandlerRootView>
				<StatusBar style="light" />
				<Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
				<SheetProvider>
					<View key={galleryKey} onAccessibilityEscape={onClose} style={layoutStyles.fill}>
						<Row style={[styles.header, { paddingTop: top + theme.spacing.sm }]}>
							<IconButton icon="close" label="Close" color="inverseText" onPress={onClose} />
							<Text
								variant="strong"
								color="inverseText"
								isCentered
								aria-live="polite"
								style={layoutStyles.fill}
							>
								{photos.length > 1 && `${index + 1} of ${photos.length}`}
							</Text>
							<View style={styles.action}>{renderAction?.(index)}</View>
						</Row>
						<Gallery
							ref={galleryRef}
							data={photos}
							keyExtractor={({ fileId }) => fileId}
							renderItem={renderPage}
							initialIndex={index}
							windowSize={3}
							gap={theme.spacing.lg}
							maxScale={MAX_ZOOM_SCALE}
							tapOnEdgeToItem={false}
							onIndexChange={setGalleryIndex}
							onVerticalPull={handleVerticalPull}
						/>
						{photo && (
							<LightboxFooter
								photo={photo}
								index={index}
								photoCount={photos.length}
								onIndexChange={showPhoto}
								onReload={() => setGalleryKey(galleryKey + 1)}
							/>
						)}
					</View>
				</SheetProvider>
				<ToastHost />
			</GestureHandlerRootView>
		</Modal>
	)
}

const styles = StyleSheet.create({
	backdrop: { backgroundColor: theme.colors.viewerBackground },
	header: {
		position: "absolute",
		top: 0,
		left: 0,
		right: 0,
		zIndex: 1,
		padding: theme.spacing.sm,
		backgroundColor: theme.colors.viewerBackground,
		opacity: 0.8,
	},
	action: { minWidth: theme.touchTargetSize },
})
