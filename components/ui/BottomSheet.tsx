import { useEffect, useEffectEvent, type ReactNode } from "react"
import {
	Keyboard,
	Modal,
	Platform,
	Pressable,
	ScrollView,
	StyleSheet,
	useWindowDimensions,
	View,
} from "react-native"
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { IconButton } from "./IconButton"
import { layoutStyles } from "./layoutStyles"
import { Column, Row } from "./Stack"
import { Text } from "./Text"

interface BottomSheetProps {
	isVisible: boolean
	title: string
	/** Stays in view while the content scrolls. */
	footer?: ReactNode
	/** The user asks to close the sheet: by the scrim, the close button, Android back or Escape. */
	onClose: () => void
	onShown?: () => void
	/** The sheet has left the screen. iOS cannot present another sheet or a picker before then. */
	onHidden?: () => void
	children: ReactNode
}

/**
 * A centered dialog on a wide window. A toast is drawn under an open sheet, so a sheet shows its own
 * failures inline.
 */
export function BottomSheet({
	isVisible,
	title,
	footer,
	onClose,
	onShown,
	onHidden,
	children,
}: BottomSheetProps): ReactNode {
	const { top, bottom } = useSafeAreaInsets()
	const isDialog = useWindowDimensions().width > theme.maxColumnWidth
	const handleHidden = useEffectEvent(() => onHidden?.())

	// Modal does not call onDismiss on Android.
	useEffect(() => {
		if (isVisible && Platform.OS === "android") return () => handleHidden()
	}, [isVisible])

	// A tap outside a field is the usual way to hide the keyboard, and closing would discard the typed text.
	function handleScrimPress(): void {
		if (KeyboardController.isVisible()) Keyboard.dismiss()
		else onClose()
	}

	return (
		<View style={styles.modalHost}>
			<Modal
				visible={isVisible}
				aria-label={title}
				transparent
				animationType="fade"
				statusBarTranslucent
				navigationBarTranslucent
				onRequestClose={onClose}
				onShow={onShown}
				onDismiss={onHidden}
			>
				<KeyboardAvoidingView
					behavior="padding"
					keyboardVerticalOffset={-bottom}
					style={[styles.scrim, isDialog && styles.dialogScrim]}
				>
					<Pressable
						aria-hidden
						testID="sheet-scrim"
						tabIndex={-1}
						onPress={handleScrimPress}
						style={StyleSheet.absoluteFill}
					/>
					<View
						onAccessibilityEscape={onClose}
						style={[
							layoutStyles.column,
							styles.sheet,
							isDialog && styles.dialog,
							{ marginTop: top + theme.spacing.xl, paddingBottom: bottom + theme.spacing.lg },
						]}
					>
						<Row align="flex-start" justify="space-between" style={styles.header}>
							<Text
								role="heading"
								variant="heading"
								maxFontSizeMultiplier={theme.maxFontScale.header}
								style={styles.title}
							>
								{title}
							</Text>
							<IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
						</Row>
						<ScrollView
							keyboardShouldPersistTaps="handled"
							alwaysBounceVertical={false}
							contentContainerStyle={styles.content}
						>
							{children}
						</ScrollView>
						{footer ? (
							<Column gap="sm" style={styles.footer}>
								{footer}
							</Column>
						) : null}
					</View>
				</KeyboardAvoidingView>
			</Modal>
		</View>
	)
}

const styles = StyleSheet.create({
	// If iOS rejects the presentation, Modal's empty screen-sized view would otherwise take every touch.
	modalHost: { position: "absolute", width: 0, height: 0, overflow: "hidden" },
	scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: theme.colors.scrim },
	dialogScrim: { justifyContent: "center" },
	sheet: {
		flexShrink: 1,
		borderTopLeftRadius: theme.radius.lg,
		borderTopRightRadius: theme.radius.lg,
		backgroundColor: theme.colors.surface,
	},
	dialog: { maxWidth: 520, marginBottom: theme.spacing.xl, borderRadius: theme.radius.lg },
	header: { paddingTop: theme.spacing.md, paddingLeft: theme.spacing.lg, paddingRight: theme.spacing.sm },
	// Centers the first line on the close button.
	title: { paddingVertical: (theme.touchTargetSize - theme.typography.heading.lineHeight) / 2 },
	content: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.xs },
	footer: { paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.lg },
})
