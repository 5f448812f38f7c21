import type { ReactNode } from "react"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { formatEndExplanation } from "../../helpers/formatCall"
import { theme } from "../../helpers/theme"
import type { CallController } from "../../services/calls/callController"
import type { CurrentCall } from "../../store/callSlice"
import { Avatar, Button, Column, FailureBanner, Icon, IconButton, Row, Text } from "../ui"
import { CallControls } from "./CallControls"
import { CallStatus } from "./CallStatus"
import { IncomingCallControls } from "./IncomingCallControls"
import { RecordingIndicator } from "./RecordingIndicator"

/** In points at the default text size. */
const MIN_TALL_WINDOW_HEIGHT = 780

interface CallViewProps {
	call: CurrentCall
	controller: CallController
	canMinimize: boolean
	/** Minimizes a call in progress, or closes an ended one. */
	onLeave: () => void
}

export function CallView({ call, controller, canMinimize, onLeave }: CallViewProps): ReactNode {
	const { top, bottom } = useSafeAreaInsets()
	const { peer, phase, endReason, failure, recordingRequest } = call
	const { height, fontScale } = useWindowDimensions()
	const isTallWindow = height / fontScale >= MIN_TALL_WINDOW_HEIGHT
	const hasAvatar = isTallWindow || !recordingRequest
	const explanation = endReason && !failure && formatEndExplanation(endReason, peer.name)

	function renderControls(): ReactNode {
		if (phase === "ended") return <Button label="Close" onPress={onLeave} />
		if (phase === "ringing" && call.isIncoming)
			return <IncomingCallControls callId={call.callId} controller={controller} />
		return <CallControls call={call} controller={controller} />
	}

	// A browser focuses the first focusable element. Without tabIndex that is Decline, which a user who is
	// typing would press.
	return (
		<View
			tabIndex={-1}
			onAccessibilityEscape={onLeave}
			style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}
		>
			<Column isFlexible style={styles.column}>
				<Row gap="xs" justify="center" style={styles.header}>
					<Icon name="lock-closed" size={14} color="secondaryText" />
					<Text variant="caption" color="secondaryText" maxFontSizeMultiplier={theme.maxFontScale.header}>
						Phone numbers stay private
					</Text>
					{canMinimize && (
						<View style={styles.minimizeButton}>
							<IconButton icon="chevron-down" label="Minimize call" onPress={onLeave} />
						</View>
					)}
				</Row>
				{recordingRequest && (
					<RecordingIndicator call={call} request={recordingRequest} recording={controller.recording} />
				)}
				<ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.details}>
					{hasAvatar && (
						<View style={[styles.outerRing, phase !== "ended" && styles.activeRing]}>
							<View style={styles.innerRing}>
								<Avatar
									id={peer.id}
									name={peer.name}
									photoFileId={peer.photoFileId}
									size={isTallWindow ? 112 : 72}
								/>
							</View>
						</View>
					)}
					<Column>
						<Text
							role="heading"
							variant={isTallWindow ? "display" : "title"}
							isCentered
							numberOfLines={3}
							maxFontSizeMultiplier={theme.maxFontScale.header}
						>
							{peer.name}
						</Text>
						<Text
							color="secondaryText"
							isCentered
							numberOfLines={2}
							maxFontSizeMultiplier={theme.maxFontScale.header}
						>
							{peer.description}
						</Text>
					</Column>
					<CallStatus
						call={call}
						variant="heading"
						color={phase === "ended" ? "text" : "primary"}
						isCentered
					/>
					{explanation ? (
						<Text color="secondaryText" isCentered>
							{explanation}
						</Text>
					) : null}
				</ScrollView>
				<Column gap="md" style={styles.controls}>
					<FailureBanner failure={failure} />
					{renderControls()}
				</Column>
			</Column>
		</View>
	)
}

const styles = StyleSheet.create({
	screen: {
		flex: 1,
		outlineStyle: "solid",
		outlineWidth: 0,
		justifyContent: "center",
		backgroundColor: theme.colors.background,
	},
	column: {
		width: "100%",
		maxWidth: 420,
		maxHeight: 900,
		alignSelf: "center",
		paddingHorizontal: theme.spacing.lg,
	},
	header: { minHeight: 56, paddingHorizontal: theme.spacing.xxl },
	minimizeButton: { position: "absolute", left: -theme.spacing.sm },
	details: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing.md,
		padding: theme.spacing.md,
	},
	outerRing: {
		padding: theme.spacing.md,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.track,
	},
	activeRing: { backgroundColor: theme.colors.primaryHalo },
	innerRing: { padding: 6, borderRadius: theme.radius.pill, backgroundColor: theme.colors.surface },
	controls: { paddingBottom: theme.spacing.xl },
})
