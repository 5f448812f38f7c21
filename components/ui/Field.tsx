import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useVoiceOverAnnouncement } from "../../hooks/useVoiceOverAnnouncement"
import { ScrollToViewContext } from "./FormBody"
import { Icon } from "./Icon"
import { Row } from "./Stack"
import { Text } from "./Text"

export interface FieldProps {
	label?: string
	isOptional?: boolean
	hint?: string
	error?: string
	/** Takes react-hook-form's `field.ref`, so that a failed submit scrolls to a field that is not a text input. */
	focusRef?: Ref<{ focus: () => void }>
	children: ReactNode
}

/** A control with its label above and its hint or error below. */
export function Field({ label, isOptional = false, hint, error, focusRef, children }: FieldProps): ReactNode {
	const viewRef = useRef<View>(null)
	const scrollToView = use(ScrollToViewContext)
	useVoiceOverAnnouncement(error)
	useImperativeHandle(focusRef, () => ({ focus: () => viewRef.current && scrollToView?.(viewRef.current) }), [
		scrollToView,
	])

	return (
		<View ref={viewRef} collapsable={false} style={styles.field}>
			{label ? (
				<Text variant="strong">
					{label}
					{isOptional && (
						<Text variant="caption" color="secondaryText">
							{"  Optional"}
						</Text>
					)}
				</Text>
			) : null}
			{children}
			{error ? (
				<Row gap="xs" role="alert" aria-live="polite">
					<Icon name="alert-circle" size={16} color="danger" />
					<Text variant="detail" color="danger">
						{error}
					</Text>
				</Row>
			) : null}
			{hint && !error ? (
				<Text variant="caption" color="secondaryText">
					{hint}
				</Text>
			) : null}
		</View>
	)
}

const styles = StyleSheet.create({ field: { gap: theme.spacing.sm } })
