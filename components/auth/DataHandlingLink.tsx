import { useLinkProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { Text, Touchable } from "../ui"

export function DataHandlingLink(): ReactNode {
	const linkProps = useLinkProps({ screen: "DataHandling" })
	return (
		<Touchable {...linkProps} style={styles.link}>
			<Text variant="detail" color="secondaryText" isCentered style={styles.label}>
				How we handle your data
			</Text>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	link: { alignSelf: "center", justifyContent: "center", minHeight: theme.touchTargetSize },
	label: { textDecorationLine: "underline" },
})
