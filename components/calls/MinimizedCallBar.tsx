import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import type { CurrentCall } from "../../store/callSlice"
import { Button, Column, Icon, layoutStyles, Row, Tag, Text, Touchable } from "../ui"
import { CallStatus } from "./CallStatus"

interface MinimizedCallBarProps {
	call: CurrentCall
	onExpand: () => void
	onHangUp: () => void
}

/** Takes its own space under the navigator, so that it covers nothing. */
export function MinimizedCallBar({ call, onExpand, onHangUp }: MinimizedCallBarProps): ReactNode {
	const { bottom } = useSafeAreaInsets()
	return (
		<View style={[styles.bar, { paddingBottom: bottom }]}>
			<Row gap="sm" style={[layoutStyles.column, styles.content]}>
				<Touchable accessibilityHint="Returns to the call" onPress={onExpand} style={styles.summary}>
					<Icon name={call.isMuted ? "mic-off" : "call"} color="chartMint" />
					<Column isFlexible>
						<Text variant="label" color="inverseText" numberOfLines={1}>
							{call.peer.name}
						</Text>
						<CallStatus call={call} variant="caption" color="inverseText" numberOfLines={1} />
					</Column>
				</Touchable>
				{call.recordingRequest && <Tag label="Recording" tone="danger" />}
				<Button label="End" accessibilityLabel="End call" variant="danger" isCompact onPress={onHangUp} />
			</Row>
		</View>
	)
}

const styles = StyleSheet.create({
	bar: { backgroundColor: theme.colors.text },
	content: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
	summary: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		minHeight: theme.touchTargetSize,
	},
})
