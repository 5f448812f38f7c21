import type { ReactNode } from "react"
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from "react-native"
import { theme } from "../../helpers/theme"
import { Column, Row } from "./Stack"

const MAX_SHORT_TEXT_LENGTH = 30
const LONG_TEXT_WIDTH_FACTOR = 1.5

interface TrailingRowProps {
	/** A tag or a button. */
	trailing: ReactNode
	/** In points at the default text size. */
	minTextWidth?: number
	/** The character count of user-entered text in `children`. Long text raises `minTextWidth`. */
	textLength?: number
	style?: StyleProp<ViewStyle>
	children: ReactNode
}

/** Text with `trailing` at its right, or under it when that would leave the text less than `minTextWidth`. */
export function TrailingRow({
	trailing,
	minTextWidth = 80,
	textLength = 0,
	style,
	children,
}: TrailingRowProps): ReactNode {
	const { fontScale } = useWindowDimensions()
	const widthFactor = textLength > MAX_SHORT_TEXT_LENGTH ? LONG_TEXT_WIDTH_FACTOR : 1
	const flexBasis = minTextWidth * widthFactor * Math.min(fontScale, theme.maxFontScale.content)
	return (
		<Row canWrap style={[styles.row, style]}>
			<Column style={[styles.text, { flexBasis }]}>{children}</Column>
			{trailing}
		</Row>
	)
}

const styles = StyleSheet.create({
	row: { alignContent: "center", columnGap: theme.spacing.sm, rowGap: theme.spacing.xs },
	text: { flexGrow: 1, flexShrink: 1 },
})
