import type { ReactNode } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { formatDuration } from "../../helpers/formatDate"
import { theme } from "../../helpers/theme"
import { Icon, Row, Text, Touchable } from "../ui"
import { SeekBar } from "./SeekBar"
import { useAudioPlayback } from "./useAudioPlayback"

interface AudioPlayerProps {
	fileId: string
	durationSec: number
}

function AudioControls({ fileId, durationSec }: AudioPlayerProps): ReactNode {
	const { isLoading, isPlaying, positionSec, togglePlayback, setPosition } = useAudioPlayback(fileId)
	return (
		<Row gap="md" style={styles.player}>
			<Touchable
				aria-label={isPlaying ? "Pause recording" : "Play recording"}
				aria-busy={isLoading}
				onPress={togglePlayback}
				style={styles.button}
			>
				{isLoading ? (
					<ActivityIndicator aria-hidden color={theme.colors.primary} />
				) : (
					<Icon name={isPlaying ? "pause" : "play"} color="primary" />
				)}
			</Touchable>
			<SeekBar positionSec={positionSec} durationSec={durationSec} onSeek={setPosition} />
			<Text variant="label" color="secondaryText" style={styles.time}>
				{formatDuration(setPosition ? positionSec : durationSec)}
			</Text>
		</Row>
	)
}

/** The key ends the playback when a recycled list row gets another file. */
export function AudioPlayer(props: AudioPlayerProps): ReactNode {
	return <AudioControls key={props.fileId} {...props} />
}

const styles = StyleSheet.create({
	player: {
		padding: theme.spacing.xs,
		paddingRight: theme.spacing.lg,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.inset,
	},
	button: {
		width: theme.touchTargetSize,
		height: theme.touchTargetSize,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.primaryTint,
	},
	time: { flexShrink: 0, fontVariant: ["tabular-nums"] },
})
