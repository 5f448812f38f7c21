import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { isLinkUnconfirmed } from "../../domain/roster/linkChanges"
import { formatParentName } from "../../helpers/formatParentNames"
import { getTintColor, getToneForId, theme } from "../../helpers/theme"
import { Icon, ListRow, Text } from "../ui"
import type { RosterStudent } from "./useRoster"

interface RosterRowProps {
	student: RosterStudent
	onPress: () => void
}

export function RosterRow({ student: { id, name, number, links }, onPress }: RosterRowProps): ReactNode {
	const tone = links.length > 0 ? getToneForId(id) : "neutral"
	const parentLines = links.map((link) =>
		isLinkUnconfirmed(link) ? `${link.parentName}, to confirm` : formatParentName(link),
	)
	return (
		<ListRow
			title={name}
			subtitle={parentLines.join("\n") || "No parent linked"}
			leading={
				<View style={[styles.number, { backgroundColor: getTintColor(tone) }]}>
					<Text variant="strong" color={tone} maxFontSizeMultiplier={theme.maxFontScale.badge}>
						{number}
					</Text>
				</View>
			}
			trailing={links.some(isLinkUnconfirmed) && <Icon name="time" color="warning" />}
			onPress={onPress}
		/>
	)
}

const styles = StyleSheet.create({
	number: {
		width: 40,
		height: 40,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.pill,
	},
})
