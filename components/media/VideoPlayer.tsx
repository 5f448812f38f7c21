import { useVideoPlayer, VideoView } from "expo-video"
import { useEffect, type ReactNode } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { getFailureMessage } from "../../domain/failures"
import { formatDuration } from "../../helpers/formatDate"
import { theme } from "../../helpers/theme"
import { useMediaUri } from "../../hooks/useMediaUri"
import { Button, Column, IconBadge, Text, Touchable } from "../ui"
import { usePlayerActivation } from "./usePlayerActivation"

interface VideoPlayerProps {
	fileId: string
	durationSec: number | null
}

function LocalVideo({ uri }: { uri: string }): ReactNode {
	const player = useVideoPlayer(uri)
	// In a browser the player has no effect until its view is mounted.
	useEffect(() => player.play(), [player])
	return (
		<VideoView player={player} aria-label="Video" nativeControls contentFit="contain" style={styles.video} />
	)
}

function DownloadedVideo({ fileId }: { fileId: string }): ReactNode {
	const { uri, failure, retry } = useMediaUri(fileId)
	if (uri) return <LocalVideo uri={uri} />
	return (
		<Column style={styles.poster}>
			{!failure && <ActivityIndicator aria-hidden color={theme.colors.inverseText} />}
			<Text variant="detail" color="inverseText" isCentered aria-live="polite">
				{failure ? getFailureMessage(failure) : "Loading video"}
			</Text>
			{failure && <Button label="Try again" variant="secondary" isCompact onPress={retry} />}
		</Column>
	)
}

function VideoFrame({ fileId, durationSec }: VideoPlayerProps): ReactNode {
	const { isActive, activatePlayer } = usePlayerActivation()
	return (
		<View style={styles.frame}>
			{isActive ? (
				<DownloadedVideo fileId={fileId} />
			) : (
				<Touchable
					aria-label={durationSec === null ? "Play video" : `Play video, ${formatDuration(durationSec)}`}
					onPress={activatePlayer}
					style={styles.poster}
				>
					<IconBadge icon="play" tone="primary" size={56} />
					{durationSec !== null && (
						<Text variant="label" color="inverseText">
							{formatDuration(durationSec)}
						</Text>
					)}
				</Touchable>
			)}
		</View>
	)
}

/** Downloads the video when it is played. The key ends the playback when a recycled list row gets another file. */
export function VideoPlayer(props: VideoPlayerProps): ReactNode {
	return <VideoFrame key={props.fileId} {...props} />
}

const styles = StyleSheet.create({
	frame: {
		aspectRatio: 16 / 9,
		overflow: "hidden",
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.text,
	},
	poster: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing.sm,
		padding: theme.spacing.sm,
	},
	video: { width: "100%", height: "100%" },
})
