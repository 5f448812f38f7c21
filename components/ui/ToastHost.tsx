import { useEffect, type ReactNode } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message"
import { theme } from "../../helpers/theme"
import type { ToastAction } from "../../lib/toast"
import { Icon } from "./Icon"
import { Row } from "./Stack"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

/** Clears a footer or the tab bar. */
const BOTTOM_OFFSET = 88

function ToastCard({
	type,
	text1,
	isVisible,
	props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
	useEffect(() => {
		if (isVisible && text1) AccessibilityInfo.announceForAccessibility(text1)
	}, [isVisible, text1])

	function handleActionPress(): void {
		Toast.hide()
		action?.onPress()
	}

	// The library keeps a hidden toast mounted, where screen readers and the keyboard would still reach it.
	if (!isVisible) return null
	return (
		<Row gap="md" role="alert" style={styles.card}>
			<Icon
				name={type === "error" ? "alert-circle" : "checkmark-circle"}
				color={type === "error" ? "chartCoral" : "chartMint"}
			/>
			<Text variant="label" color="inverseText" style={styles.message}>
				{text1}
			</Text>
			{action && (
				<Touchable onPress={handleActionPress} style={styles.action}>
					<Text variant="strong" color="primaryHalo">
						{action.label}
					</Text>
				</Touchable>
			)}
		</Row>
	)
}

const TOAST_CONFIG: ToastConfig = {
	success: (parameters) => <ToastCard {...parameters} />,
	error: (parameters) => <ToastCard {...parameters} />,
}

/** Draws the toasts of lib/toast.ts. A full-screen modal needs its own host. */
export function ToastHost(): ReactNode {
	const { bottom } = useSafeAreaInsets()
	// The library avoids the keyboard only on iOS, and an edge-to-edge Android window is not resized for it.
	const keyboardHeight = useKeyboardState((state) => state.height)
	return (
		<View testID="toast-host" style={[styles.host, { bottom: Math.max(bottom, keyboardHeight) }]}>
			<Toast config={TOAST_CONFIG} position="bottom" bottomOffset={BOTTOM_OFFSET} avoidKeyboard={false} />
		</View>
	)
}

const styles = StyleSheet.create({
	host: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
	card: {
		width: "92%",
		maxWidth: 480,
		paddingHorizontal: theme.spacing.lg,
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.text,
		boxShadow: theme.shadows.overlay,
	},
	message: { flex: 1, paddingVertical: theme.spacing.lg },
	action: { minHeight: theme.touchTargetSize, minWidth: theme.touchTargetSize, justifyContent: "center" },
})
