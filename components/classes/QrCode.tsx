import { useMemo, type ReactNode } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { buildQrPath } from "../../helpers/qrPath"
import { theme } from "../../helpers/theme"

const SIDE_LENGTH = 220

export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
	const { path, size } = useMemo(() => buildQrPath(text), [text])
	return (
		<View accessible role="img" aria-label={label}>
			<Svg width={SIDE_LENGTH} height={SIDE_LENGTH} viewBox={`0 0 ${size} ${size}`}>
				<Path d={path} fill={theme.colors.text} />
			</Svg>
		</View>
	)
}
