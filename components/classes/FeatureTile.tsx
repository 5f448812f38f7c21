import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { IconName } from "../../helpers/iconName"
import { theme, type Tone } from "../../helpers/theme"
import { Card, IconBadge, Text } from "../ui"

interface FeatureTileProps {
	icon: IconName
	tone: Tone
	title: string
	summary: string
	onPress: () => void
}

export function FeatureTile({ icon, tone, title, summary, onPress }: FeatureTileProps): ReactNode {
	return (
		<Card accessibilityLabel={`${title}, ${summary}`} onPress={onPress} style={styles.tile}>
			<IconBadge icon={icon} tone={tone} size={48} />
			<View>
				<Text variant="strong">{title}</Text>
				<Text variant="detail" color="secondaryText">
					{summary}
				</Text>
			</View>
		</Card>
	)
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: theme.spacing.sm, padding: theme.spacing.lg } })
