import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { PointDetails } from "../../domain/points/pointEntry"
import { formatAmount } from "../../helpers/formatPoints"
import { getTintColor, theme } from "../../helpers/theme"
import { Column, Row, Text, Touchable, TrailingRow } from "../ui"

/** The amount badge and one word of the reason, in points. */
const MIN_CONTENT_WIDTH = 132

interface PointRowProps {
	details: PointDetails
	subtitle?: string
	/** Beside the pressable area, so it may be a control. */
	trailing?: ReactNode
	onEdit?: () => void
}

export function PointRow({ details, subtitle, trailing, onEdit }: PointRowProps): ReactNode {
	const tone = details.amount > 0 ? "success" : "danger"
	const content = (
		<Row gap="md" style={styles.content}>
			<View style={[styles.amount, { backgroundColor: getTintColor(tone) }]}>
				<Text variant="strong" color={tone} maxFontSizeMultiplier={theme.maxFontScale.badge}>
					{formatAmount(details.amount)}
				</Text>
			</View>
			<Column isFlexible>
				<Text variant="strong">{details.reason}</Text>
				{subtitle ? (
					<Text variant="detail" color="secondaryText">
						{subtitle}
					</Text>
				) : null}
			</Column>
		</Row>
	)
	return (
		<TrailingRow trailing={trailing} minTextWidth={MIN_CONTENT_WIDTH} textLength={subtitle?.length}>
			{onEdit ? (
				<Touchable accessibilityHint="Opens it for editing" onPress={() => onEdit()}>
					{content}
				</Touchable>
			) : (
				content
			)}
		</TrailingRow>
	)
}

const styles = StyleSheet.create({
	content: { minHeight: theme.touchTargetSize },
	amount: {
		minWidth: 40,
		minHeight: 40,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.pill,
	},
})
