import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme, type ColorName } from "../../helpers/theme"
import { Icon } from "./Icon"
import { layoutStyles } from "./layoutStyles"
import { Text } from "./Text"
import { Touchable } from "./Touchable"
import { TrailingRow } from "./TrailingRow"

interface ListRowProps {
	title: string
	titleColor?: ColorName
	subtitle?: string
	leading?: ReactNode
	/** Must not be a control when the row has `onPress`. */
	trailing?: ReactNode
	hasChevron?: boolean
	onPress?: () => void
}

export function ListRow({
	title,
	titleColor,
	subtitle,
	leading,
	trailing,
	onPress,
	hasChevron = onPress !== undefined,
}: ListRowProps): ReactNode {
	const content = (
		<>
			{leading}
			<TrailingRow trailing={trailing} textLength={title.length} style={layoutStyles.fill}>
				<Text variant="strong" color={titleColor}>
					{title}
				</Text>
				{subtitle ? (
					<Text variant="detail" color="secondaryText">
						{subtitle}
					</Text>
				) : null}
			</TrailingRow>
			{hasChevron && <Icon name="chevron-forward" />}
		</>
	)
	if (!onPress) return <View style={styles.row}>{content}</View>
	return (
		<Touchable onPress={() => onPress()} style={styles.row}>
			{content}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.md,
		minHeight: 52,
		paddingVertical: theme.spacing.md,
	},
})
