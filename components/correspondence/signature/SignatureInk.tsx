import type { ReactNode } from "react"
import Svg, { Path } from "react-native-svg"
import {
	buildSignaturePath,
	SIGNATURE_HEIGHT,
	SIGNATURE_STROKE_WIDTH,
	SIGNATURE_WIDTH,
} from "../../../domain/correspondence/signature"
import { theme } from "../../../helpers/theme"

export const SIGNATURE_ASPECT_RATIO = SIGNATURE_WIDTH / SIGNATURE_HEIGHT

/** Fills its parent, which must have SIGNATURE_ASPECT_RATIO. */
export function SignatureInk({ strokes }: { strokes: string[] }): ReactNode {
	return (
		<Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
			<Path
				d={buildSignaturePath(strokes)}
				fill="none"
				stroke={theme.colors.text}
				strokeWidth={SIGNATURE_STROKE_WIDTH}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		</Svg>
	)
}
