import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { IconName } from "../../helpers/iconName"
import { theme, type Tone } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { Icon, Row, Text, Touchable } from "../ui"

interface ShortcutProps {
	label: string
	icon: IconName
	tone: Tone
	onPress: () => void
}

function Shortcut({ label, icon, tone, onPress }: ShortcutProps): ReactNode {
	return (
		<Touchable aria-label={label} onPress={onPress} style={styles.shortcut}>
			<Icon name={icon} color={tone} />
			<Text variant="tag" isCentered maxFontSizeMultiplier={theme.maxFontScale.compact}>
				{label}
			</Text>
		</Touchable>
	)
}

export function ParentShortcuts(): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	return (
		<Row gap="sm" align="stretch">
			<Shortcut
				label="My children"
				icon="people"
				tone="blue"
				onPress={() => navigation.navigate("MyChildren", { classId })}
			/>
			<Shortcut
				label="Education info"
				icon="library"
				tone="violet"
				onPress={() => navigation.navigate("EducationInfo")}
			/>
			<Shortcut
				label="Settings"
				icon="settings"
				tone="neutral"
				onPress={() => navigation.navigate("Settings")}
			/>
		</Row>
	)
}

const styles = StyleSheet.create({
	shortcut: {
		flex: 1,
		alignItems: "center",
		gap: 2,
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.surface,
	},
})
