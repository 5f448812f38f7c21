import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useIsOnline } from "../../hooks/useStore"
import { Icon } from "./Icon"
import { Row } from "./Stack"
import { Text } from "./Text"

export function OfflineBar(): ReactNode {
	const isOnline = useIsOnline()
	if (isOnline) return null
	return (
		<Row gap="sm" justify="center" role="status" aria-live="polite" style={styles.bar}>
			<Icon name="cloud-offline" size={16} color="inverseText" />
			<Text variant="label" maxFontSizeMultiplier={theme.maxFontScale.header} color="inverseText">
				Offline
			</Text>
		</Row>
	)
}

const styles = StyleSheet.create({
	bar: { paddingVertical: theme.spacing.xs, backgroundColor: theme.colors.text },
})
