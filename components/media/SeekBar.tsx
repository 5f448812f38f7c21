import { clamp } from "es-toolkit/math/clamp"
import { useState, type ReactNode } from "react"
import { StyleSheet, View, type GestureResponderEvent } from "react-native"
import { formatDuration } from "../../helpers/formatDate"
import { theme } from "../../helpers/theme"

const STEP_SEC = 10
const THUMB_SIZE = 14
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }]
const KEY_STEPS_SEC: Record<string, number> = { ArrowLeft: -STEP_SEC, ArrowRight: STEP_SEC }

interface SeekBarProps {
	positionSec: number
	durationSec: number
	/** Null disables the bar. */
	onSeek: ((positionSec: number) => void) | null
}

export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps): ReactNode {
	const [width, setWidth] = useState(1)
	const fraction = clamp(positionSec / durationSec || 0, 0, 1)
	const setPosition = (nextPositionSec: number): void => onSeek?.(clamp(nextPositionSec, 0, durationSec))
	const handleTouch = ({ nativeEvent }: GestureResponderEvent): void =>
		setPosition((nativeEvent.locationX / width) * durationSec)

	return (
		<View
			accessible
			role="slider"
			aria-label="Playback position"
			aria-disabled={!onSeek}
			aria-valuemin={0}
			aria-valuemax={Math.floor(durationSec)}
			aria-valuenow={Math.floor(positionSec)}
			aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
			accessibilityActions={ACCESSIBILITY_ACTIONS}
			onAccessibilityAction={({ nativeEvent }) =>
				setPosition(positionSec + (nativeEvent.actionName === "increment" ? STEP_SEC : -STEP_SEC))
			}
			tabIndex={onSeek ? 0 : -1}
			onKeyDown={({ nativeEvent }) => {
				const stepSec = KEY_STEPS_SEC[nativeEvent.key]
				if (stepSec) setPosition(positionSec + stepSec)
			}}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			onStartShouldSetResponder={() => onSeek !== null}
			onResponderMove={handleTouch}
			onResponderRelease={handleTouch}
			style={styles.touchArea}
		>
			<View style={styles.track}>
				<View style={[styles.fill, { width: `${fraction * 100}%` }]} />
				{onSeek && <View style={styles.thumb} />}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	// With "box-only", locationX is relative to this view and never to the thumb.
	touchArea: {
		flex: 1,
		minWidth: 60,
		height: theme.touchTargetSize,
		justifyContent: "center",
		pointerEvents: "box-only",
	},
	track: {
		flexDirection: "row",
		alignItems: "center",
		height: 6,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.track,
	},
	fill: { height: "100%", borderRadius: theme.radius.pill, backgroundColor: theme.colors.primary },
	thumb: {
		width: THUMB_SIZE,
		height: THUMB_SIZE,
		marginHorizontal: -THUMB_SIZE / 2,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.primary,
	},
})
