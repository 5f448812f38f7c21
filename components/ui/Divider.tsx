import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"

export function Divider(): ReactNode {
	return <View style={styles.divider} />
}

const styles = StyleSheet.create({ divider: { height: 1, backgroundColor: theme.colors.divider } })
