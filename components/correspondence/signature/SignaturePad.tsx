import { clamp } from "es-toolkit/math/clamp"
import { useMemo, useRef, useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import {
	serializeStroke,
	SIGNATURE_HEIGHT,
	SIGNATURE_WIDTH,
	type Point,
} from "../../../domain/correspondence/signature"
import { theme } from "../../../helpers/theme"
import { Text } from "../../ui"
import { SIGNATURE_ASPECT_RATIO, SignatureInk } from "./SignatureInk"

/** Closer points add nothing visible and count toward the limit. */
const MIN_POINT_DISTANCE = 3

interface SignaturePadProps {
	strokes: string[]
	/** Printed under the line. */
	signerName: string
	isInvalid: boolean
	onStrokeEnd: (stroke: string) => void
}

export function SignaturePad({ strokes, signerName, isInvalid, onStrokeEnd }: SignaturePadProps): ReactNode {
	const [padWidth, setPadWidth] = useState(SIGNATURE_WIDTH)
	const [activeStroke, setActiveStroke] = useState<string | null>(null)
	const pointsRef = useRef<Point[]>([])

	const gesture = useMemo(() => {
		function addPoint(position: Point): void {
			const scale = SIGNATURE_WIDTH / padWidth
			const x = clamp(Math.round(position.x * scale), 0, SIGNATURE_WIDTH)
			const y = clamp(Math.round(position.y * scale), 0, SIGNATURE_HEIGHT)
			const last = pointsRef.current.at(-1)
			if (last && Math.hypot(x - last.x, y - last.y) < MIN_POINT_DISTANCE) return
			pointsRef.current.push({ x, y })
			setActiveStroke(serializeStroke(pointsRef.current))
		}

		function endStroke(): void {
			const points = pointsRef.current.splice(0)
			setActiveStroke(null)
			if (points.length > 0) onStrokeEnd(serializeStroke(points))
		}

		// With no minimum distance the pan activates before the scroll view and swipe-back, which cancels both.
		return Gesture.Pan()
			.withTestId("signature")
			.runOnJS(true)
			.minDistance(0)
			.maxPointers(1)
			.onBegin(addPoint)
			.onUpdate(addPoint)
			.onFinalize(endStroke)
	}, [padWidth, onStrokeEnd])

	const shownStrokes = activeStroke ? [...strokes, activeStroke] : strokes
	return (
		<GestureDetector gesture={gesture}>
			<View
				accessible
				role="img"
				aria-label={strokes.length > 0 ? "Signature pad, signed" : "Signature pad, empty"}
				collapsable={false}
				onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
				style={[styles.pad, isInvalid && styles.invalid]}
			>
				<View style={styles.guide}>
					{shownStrokes.length === 0 && <Text color="secondaryText">Sign here</Text>}
					<View style={styles.line} />
					<Text
						variant="caption"
						color="secondaryText"
						numberOfLines={1}
						maxFontSizeMultiplier={theme.maxFontScale.compact}
					>
						{signerName}
					</Text>
				</View>
				<SignatureInk strokes={shownStrokes} />
			</View>
		</GestureDetector>
	)
}

const styles = StyleSheet.create({
	pad: {
		aspectRatio: SIGNATURE_ASPECT_RATIO,
		pointerEvents: "box-only",
		borderRadius: theme.radius.md,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: theme.colors.inputBorder,
		backgroundColor: theme.colors.inset,
	},
	invalid: { borderColor: theme.colors.danger },
	guide: {
		position: "absolute",
		left: theme.spacing.lg,
		right: theme.spacing.lg,
		bottom: theme.spacing.sm,
		gap: 2,
	},
	line: { height: 1, backgroundColor: theme.colors.inputBorder },
})
