import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { Text } from "./Text"

/** The heading above a group of cards. */
export function GroupTitle({ title }: { title: string }): ReactNode {
	return (
		<Text role="heading" variant="label" color="secondaryText" style={styles.title}>
			{title}
		</Text>
	)
}

const styles = StyleSheet.create({
	title: { paddingHorizontal: theme.spacing.xs, paddingTop: theme.spacing.xs },
})
