import { useKeepAwake } from "expo-keep-awake"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { formatDuration } from "../../helpers/formatDate"
import { theme } from "../../helpers/theme"
import { Button, Column, Row, Text } from "../ui"

export function RecordingPanel({
	durationSec,
	onStop,
}: {
	durationSec: number
	onStop: () => void
}): ReactNode {
	// The screen lock would end the recording.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true })
	return (
		<Column gap="sm" style={styles.panel}>
			<Row gap="sm" justify="center" role="status">
				<View style={styles.dot} />
				<Text variant="label" color="danger">
					Recording
				</Text>
			</Row>
			<Text role="timer" variant="display" isCentered style={styles.time}>
				{formatDuration(durationSec)}
			</Text>
			<Button label="Stop recording" icon="stop" variant="danger" onPress={onStop} />
		</Column>
	)
}

const styles = StyleSheet.create({
	panel: {
		padding: theme.spacing.lg,
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.dangerTint,
	},
	dot: { width: 10, height: 10, borderRadius: theme.radius.pill, backgroundColor: theme.colors.danger },
	time: { fontVariant: ["tabular-nums"] },
})
