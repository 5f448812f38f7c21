import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { formatClassName, type SchoolClass } from "../../domain/classes/schoolClass"
import { getTintColor, getToneForId, theme } from "../../helpers/theme"
import { Column, Row, Text } from "../ui"

const MAX_MONOGRAM_LENGTH = 4

interface ClassHeadingProps {
	schoolClass: Pick<SchoolClass, "id" | "name"> & { archived?: boolean }
	subtitle: string
	trailing?: ReactNode
}

/** "3-2" for "Class 3-2", and "Su" for "Sunflowers". */
function getMonogram(name: string): string {
	const numberedPart = /\d[\w-]*/.exec(name)?.[0]
	return numberedPart && numberedPart.length <= MAX_MONOGRAM_LENGTH
		? numberedPart
		: [...name].slice(0, 2).join("")
}

export function ClassHeading({ schoolClass, subtitle, trailing }: ClassHeadingProps): ReactNode {
	const tone = schoolClass.archived ? "neutral" : getToneForId(schoolClass.id)
	return (
		<Row gap="md">
			<View aria-hidden style={[styles.tile, { backgroundColor: getTintColor(tone) }]}>
				<Text variant="title" color={tone} allowFontScaling={false} numberOfLines={1}>
					{getMonogram(schoolClass.name)}
				</Text>
			</View>
			<Column isFlexible>
				<Text variant="heading" numberOfLines={3}>
					{formatClassName(schoolClass.name)}
				</Text>
				<Text variant="detail" color="secondaryText">
					{subtitle}
				</Text>
			</Column>
			{trailing}
		</Row>
	)
}

const styles = StyleSheet.create({
	tile: {
		width: 60,
		height: 60,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.md,
	},
})
